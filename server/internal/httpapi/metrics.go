package httpapi

import (
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/prometheus/client_golang/prometheus"
)

func newRequestDurations() *prometheus.HistogramVec {
	return prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "rallyline_request_duration_seconds",
		Help: "Time from a request's header to the start of its response.",
	}, []string{"operation", "status"})
}

// ListMetrics returns the API's collectors.
func (s *Server) ListMetrics() []prometheus.Collector {
	return []prometheus.Collector{s.requestDurations}
}

// recordRequest labels a request by its operation, since paths carry tokens and are unbounded in number.
func (s *Server) recordRequest(c *fiber.Ctx, status int, duration time.Duration) {
	operationID := "unknown"
	if operation := getOperation(c); operation != nil {
		operationID = operation.ID
	}
	s.requestDurations.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}
