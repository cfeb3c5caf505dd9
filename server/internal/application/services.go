package application

import (
	"rallyline/server/internal/account"
	"rallyline/server/internal/club"
	"rallyline/server/internal/team"
)

// Services holds every service, and the infrastructure that they share.
type Services struct {
	*Infrastructure

	Accounts *account.Service
	Teams    *team.Service
	Clubs    *club.Service
}

func newServices(shared *Infrastructure) (*Services, error) {
	settings := shared.Config
	services := &Services{Infrastructure: shared}
	services.Accounts = &account.Service{
		DB: shared.DB, Clock: shared.Clock, Mail: shared.Mail, Limiter: shared.Limiter,
		PublicURL: settings.PublicURL, JWTSecret: []byte(settings.JWTSecret), BcryptCost: settings.BcryptCost,
	}
	services.Teams = &team.Service{
		DB: shared.DB, Clock: shared.Clock, Mail: shared.Mail, Limiter: shared.Limiter, PublicURL: settings.PublicURL,
	}
	services.Clubs = &club.Service{
		DB: shared.DB, Clock: shared.Clock, Mail: shared.Mail, Limiter: shared.Limiter, PublicURL: settings.PublicURL,
	}
	return services, nil
}
