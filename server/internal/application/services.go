package application

import (
	"rallyline/server/internal/account"
	"rallyline/server/internal/analytics"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/club"
	"rallyline/server/internal/match"
	"rallyline/server/internal/score"
	"rallyline/server/internal/storage"
	"rallyline/server/internal/stream"
	"rallyline/server/internal/team"
)

// Services holds every service, and the infrastructure that they share.
type Services struct {
	*Infrastructure

	Accounts  *account.Service
	Teams     *team.Service
	Clubs     *club.Service
	Storage   *storage.Store
	Matches   *match.Service
	Capture   *capture.Service
	Analytics *analytics.Service
	Scores    *score.Service
	Streams   *stream.Service
}

func newServices(shared *Infrastructure) (*Services, error) {
	settings := shared.Config
	store, err := storage.Open(settings.MediaDirectory)
	if err != nil {
		return nil, err
	}
	services := &Services{Infrastructure: shared, Storage: store}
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
	services.Matches = &match.Service{
		DB: shared.DB, Clock: shared.Clock, PublicURL: settings.PublicURL, Secret: []byte(settings.JWTSecret),
	}
	services.Capture = &capture.Service{DB: shared.DB, Clock: shared.Clock, Storage: store}
	services.Analytics = &analytics.Service{DB: shared.DB}
	services.Scores = &score.Service{DB: shared.DB, Clock: shared.Clock}
	services.Streams = &stream.Service{
		DB: shared.DB, Clock: shared.Clock, Mail: shared.Mail, Limiter: shared.Limiter, PublicURL: settings.PublicURL,
	}
	return services, nil
}
