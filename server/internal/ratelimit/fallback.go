package ratelimit

import (
	"maps"
	"sync"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"golang.org/x/time/rate"
)

// fallbackDuration is how long Redis is left alone after a failure.
const fallbackDuration = 10 * time.Second

// fallback counts attempts in memory.
type fallback struct {
	mutex       sync.Mutex
	activeUntil time.Time
	buckets     map[string]*rate.Limiter
}

func (f *fallback) isActive() bool {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return time.Now().Before(f.activeUntil)
}

// activate also drops the buckets that have refilled, which bounds the memory of a long outage.
func (f *fallback) activate() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.activeUntil = time.Now().Add(fallbackDuration)
	if f.buckets == nil {
		f.buckets = map[string]*rate.Limiter{}
	}
	maps.DeleteFunc(f.buckets, func(_ string, bucket *rate.Limiter) bool { return bucket.Tokens() >= float64(bucket.Burst()) })
}

func (f *fallback) consume(key string, limit Limit, attemptCount int) *redis_rate.Result {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	refillInterval := limit.Period / time.Duration(limit.Count)
	if f.buckets[key] == nil {
		f.buckets[key] = rate.NewLimiter(rate.Every(refillInterval), limit.Count)
	}
	if !f.buckets[key].AllowN(time.Now(), attemptCount) {
		return &redis_rate.Result{RetryAfter: refillInterval * time.Duration(attemptCount)}
	}
	return &redis_rate.Result{Allowed: attemptCount}
}

func (f *fallback) reset(key string) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	delete(f.buckets, key)
}
