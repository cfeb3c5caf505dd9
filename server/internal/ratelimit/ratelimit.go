// Package ratelimit counts attempts in Redis, so that every API process shares the same limits.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"rallyline/server/internal/apperror"
)

const redisTimeout = 3 * time.Second

// Limit allows Count attempts at once, and restores them evenly over Period.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter enforces limits. While Redis is unreachable, each process counts in its own memory.
type Limiter struct {
	limiter   *redis_rate.Limiter
	fallback  fallback
	keyPrefix string
}

// NewLimiter returns a Limiter whose keys contain keyPrefix.
func NewLimiter(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// Consume counts attemptCount attempts by subject, or fails with rate_limited.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string, attemptCount int) error {
	key := l.buildKey(limit, subject)
	var result *redis_rate.Result
	isCounted := l.tryRedis(ctx, func(ctx context.Context) (err error) {
		result, err = l.limiter.AllowN(ctx, key, redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}, attemptCount)
		return err
	})
	if !isCounted {
		result = l.fallback.consume(key, limit, attemptCount)
	}
	if result.Allowed == 0 {
		return apperror.New(apperror.RateLimited, "rate_limited", "Too many tries. Try again in "+formatDelay(result.RetryAfter)+".")
	}
	return nil
}

// Reset forgets the attempts by subject.
func (l *Limiter) Reset(ctx context.Context, limit Limit, subject string) {
	key := l.buildKey(limit, subject)
	l.fallback.reset(key)
	l.tryRedis(ctx, func(ctx context.Context) error { return l.limiter.Reset(ctx, key) })
}

// tryRedis reports whether command succeeded. It is skipped for a while after a failure, so few requests wait for it.
func (l *Limiter) tryRedis(ctx context.Context, command func(context.Context) error) bool {
	if l.fallback.isActive() {
		return false
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	if err := command(ctx); err != nil {
		slog.Warn("count rate limits in Redis", "error", err)
		l.fallback.activate()
		return false
	}
	return true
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
