// Package ratelimit counts attempts in Redis, so that every API process shares the same limits.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"rallyline/server/internal/apperror"
)

// Limit allows Count attempts at once, and restores them evenly over Period.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter enforces limits. When Redis is unreachable it refuses the attempt.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// NewLimiter returns a Limiter whose keys contain keyPrefix.
func NewLimiter(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// Consume counts attemptCount attempts by subject, or fails with rate_limited.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string, attemptCount int) error {
	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.limiter.AllowN(ctx, l.buildKey(limit, subject), rate, attemptCount)
	if err != nil {
		return fmt.Errorf("check rate limit %s: %w", limit.Name, err)
	}
	if result.Allowed == 0 {
		return apperror.New(apperror.RateLimited, "rate_limited", "Too many tries. Try again in "+formatDelay(result.RetryAfter)+".")
	}
	return nil
}

// Reset forgets the attempts by subject.
func (l *Limiter) Reset(ctx context.Context, limit Limit, subject string) error {
	if err := l.limiter.Reset(ctx, l.buildKey(limit, subject)); err != nil {
		return fmt.Errorf("reset rate limit %s: %w", limit.Name, err)
	}
	return nil
}

// buildKey hashes subject to keep email and IP addresses out of Redis.
func (l *Limiter) buildKey(limit Limit, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.keyPrefix, limit.Name, sha256.Sum256([]byte(subject)))
}

func formatDelay(delay time.Duration) string {
	if delay <= time.Minute {
		return "a minute"
	}
	return fmt.Sprintf("%.0f minutes", math.Ceil(delay.Minutes()))
}
