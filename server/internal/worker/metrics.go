package worker

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
)

const queueQueryTimeout = 5 * time.Second

var (
	queueDepthMetric = prometheus.NewDesc("rallyline_queue_depth",
		"Jobs that are due and have not started, on all workers.", []string{"kind"}, nil)
	queueWaitMetric = prometheus.NewDesc("rallyline_queue_wait_seconds",
		"Time for which the oldest of those jobs has been due.", []string{"kind"}, nil)
)

func newJobDurations() *prometheus.HistogramVec {
	return prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "rallyline_job_duration_seconds",
		Help:    "Running time of this worker's job attempts.",
		Buckets: prometheus.ExponentialBuckets(0.125, 2, 16),
	}, []string{"kind", "outcome"})
}

// ListMetrics returns the worker's collectors.
func (w *Worker) ListMetrics() []prometheus.Collector {
	return []prometheus.Collector{w.jobDurations, queueCollector{w}}
}

func (w *Worker) recordAttempt(kind job.Kind, duration time.Duration, err error) {
	outcome := "success"
	if err != nil {
		outcome = "error"
	}
	w.jobDurations.WithLabelValues(string(kind), outcome).Observe(duration.Seconds())
}

// queueCollector reads PostgreSQL at each scrape, since Redis holds only the head of each queue.
type queueCollector struct{ worker *Worker }

func (c queueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queueDepthMetric
	descriptions <- queueWaitMetric
}

func (c queueCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queueQueryTimeout)
	defer cancel()
	backlogs, err := database.Query(ctx, c.worker.services.DB, job.MeasureBacklogs)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(queueDepthMetric, err)
		return
	}
	for kind := range c.worker.handlers {
		backlog := backlogs[kind]
		samples <- prometheus.MustNewConstMetric(queueDepthMetric, prometheus.GaugeValue, float64(backlog.JobCount), string(kind))
		samples <- prometheus.MustNewConstMetric(queueWaitMetric, prometheus.GaugeValue, backlog.WaitSeconds, string(kind))
	}
}
