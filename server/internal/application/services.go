package application

import (
	"runtime"

	"golang.org/x/sync/semaphore"

	"rallyline/server/internal/account"
	"rallyline/server/internal/analytics"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/club"
	"rallyline/server/internal/comment"
	"rallyline/server/internal/match"
	"rallyline/server/internal/mediatoken"
	"rallyline/server/internal/playlist"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/review"
	"rallyline/server/internal/score"
	"rallyline/server/internal/share"
	"rallyline/server/internal/still"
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
	Stills    *still.Service
	Reels     *reel.Service
	Shares    *share.Service
	Playlists *playlist.Service
	Review    *review.Service
	Comments  *comment.Service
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
	mediaTokens := mediatoken.Signer{Clock: shared.Clock, Secret: []byte(settings.JWTSecret)}
	services.Matches = &match.Service{DB: shared.DB, Clock: shared.Clock, PublicURL: settings.PublicURL, Tokens: mediaTokens}
	services.Capture = &capture.Service{DB: shared.DB, Clock: shared.Clock, Storage: store}
	services.Analytics = &analytics.Service{DB: shared.DB}
	services.Scores = &score.Service{DB: shared.DB, Clock: shared.Clock}
	services.Streams = &stream.Service{
		DB: shared.DB, Clock: shared.Clock, Mail: shared.Mail, Limiter: shared.Limiter, PublicURL: settings.PublicURL,
	}
	services.Stills = &still.Service{
		DB: shared.DB, Storage: store, Tokens: mediaTokens, PublicURL: settings.PublicURL,
		Decoders: semaphore.NewWeighted(int64(max(2, runtime.GOMAXPROCS(0)/2))),
	}
	services.Reels = &reel.Service{DB: shared.DB, Limiter: shared.Limiter, Tokens: mediaTokens, PublicURL: settings.PublicURL}
	services.Shares = &share.Service{
		DB: shared.DB, Clock: shared.Clock, Limiter: shared.Limiter, Tokens: mediaTokens, PublicURL: settings.PublicURL,
		Analytics: services.Analytics, Capture: services.Capture, Matches: services.Matches, Reels: services.Reels, Scores: services.Scores,
	}
	services.Playlists = &playlist.Service{DB: shared.DB}
	services.Comments = &comment.Service{DB: shared.DB}
	services.Review = &review.Service{DB: shared.DB, Clock: shared.Clock, Stills: services.Stills}
	return services, nil
}
