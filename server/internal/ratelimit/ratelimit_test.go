package ratelimit_test

import (
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/ratelimit"
)

var limit = ratelimit.Limit{Name: "test", Count: 2, Period: time.Hour}

// newExhaustedLimiter returns a Limiter without Redis, on which "riley" has used up limit.
func newExhaustedLimiter(t *testing.T) *ratelimit.Limiter {
	client := redis.NewClient(&redis.Options{})
	require.NoError(t, client.Close())
	limiter := ratelimit.NewLimiter(client, "test")
	require.NoError(t, limiter.Consume(t.Context(), limit, "riley", limit.Count))
	return limiter
}

func TestLimitHoldsWithoutRedis(t *testing.T) {
	assert.EqualError(t, newExhaustedLimiter(t).Consume(t.Context(), limit, "riley", 1), "rate_limited")
}

func TestSubjectsAreCountedApartWithoutRedis(t *testing.T) {
	assert.NoError(t, newExhaustedLimiter(t).Consume(t.Context(), limit, "morgan", 1))
}

func TestResetWorksWithoutRedis(t *testing.T) {
	limiter := newExhaustedLimiter(t)

	limiter.Reset(t.Context(), limit, "riley")

	assert.NoError(t, limiter.Consume(t.Context(), limit, "riley", 1))
}
