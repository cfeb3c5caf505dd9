// Package application builds the services from the settings, for commands and tests alike.
package application

import (
	"context"
	"errors"
	"fmt"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
)

// Infrastructure holds the settings and connections that services depend on.
type Infrastructure struct {
	Config  config.Config
	Clock   clockwork.Clock
	DB      *database.DB
	Redis   *redis.Client
	Mail    *mail.Sender
	Limiter *ratelimit.Limiter
}

// Open connects to PostgreSQL as role and to Redis, and builds the services.
func Open(ctx context.Context, settings config.Config, role database.Role, clock clockwork.Clock) (*Services, error) {
	shared, err := openInfrastructure(ctx, settings, role, clock)
	if err != nil {
		return nil, err
	}
	services, err := newServices(shared)
	if err != nil {
		return nil, errors.Join(err, shared.Close())
	}
	return services, nil
}

// Close closes the connections.
func (i *Infrastructure) Close() error {
	return errors.Join(i.Redis.Close(), i.DB.Close())
}

func openInfrastructure(
	ctx context.Context, settings config.Config, role database.Role, clock clockwork.Clock,
) (*Infrastructure, error) {
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a redis:// or rediss:// URL")
	}
	db, err := database.Open(ctx, settings.DatabaseURL, role, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}

	redisClient := redis.NewClient(redisOptions)
	shared := &Infrastructure{
		Config: settings, Clock: clock, DB: db, Redis: redisClient, Mail: sender,
		Limiter: ratelimit.NewLimiter(redisClient, settings.RedisPrefix),
	}
	if err := redisClient.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to Redis: %w", err), shared.Close())
	}
	return shared, nil
}
