package match

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mediatoken"
	"rallyline/server/internal/volleyball"
)

var (
	errNoVideo     = apperror.New(apperror.Conflict, "no_video", "This match has no video to analyze yet")
	errLowPointCap = apperror.NewInvalidField("format.pointCap", "The cap can't be lower than the points needed to win a set")
)

// Service runs the operations on matches as the user in each context.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	PublicURL string
	Tokens    mediatoken.Signer
}

// Details is a match with what screens show of its team and session.
type Details struct {
	Match
	TeamName string
	Season   string
	// Session is nil until a session starts.
	Session *SessionSummary `gorm:"serializer:json"`
}

// SessionSummary is the part of a capture.Session that every member sees with the match.
type SessionSummary struct {
	ID                uuid.UUID `json:"id"`
	State             string    `json:"state"`
	ByteCount         int64     `json:"byte_count"`
	ExpectedByteCount *int64    `json:"expected_byte_count"`
	DurationMs        int       `json:"duration_ms"`
	Rotation          int       `json:"rotation"`
	LastActivityAt    time.Time `json:"last_activity_at"`
	CreatedAt         time.Time `json:"created_at"`
}

// Update holds the fields to change.
type Update struct {
	Opponent   *string
	Date       *time.Time
	Discipline *volleyball.Discipline
	Location   *string
	// Format defaults to that of Discipline when the discipline changes.
	Format *volleyball.Format
}

// Create stores a scheduled match, unless its id exists. It requires permission to film.
func (s *Service) Create(ctx context.Context, match Match) (Details, error) {
	match.CreatedAt, match.IsBestOfAssumed = s.Clock.Now(), hasDefaultBestOf(match.Format, match.Discipline)
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		columns := tx.Select("id", "team_id", "opponent", "date", "discipline", "location",
			"best_of", "is_best_of_assumed", "set_target", "deciding_set_target", "point_cap", "created_at")
		if _, err := database.InsertOnce(columns, &match); err != nil {
			return Details{}, translateFormatError(err)
		}
		return findDetails(tx, match.ID)
	})
}

// Get returns a match of one of the user's teams.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) { return findDetails(tx, id) })
}

// Update edits a match. It requires a staff role.
func (s *Service) Update(ctx context.Context, id uuid.UUID, update Update) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		if err := Lock(tx, id); err != nil {
			return Details{}, err
		}
		current, err := Find(tx, id)
		if err != nil {
			return Details{}, err
		}
		if err := database.UpdateRow[Match](tx, update.getColumns(current), "id = ?", id); err != nil {
			return Details{}, translateFormatError(err)
		}
		return findDetails(tx, id)
	})
}

func (u Update) getColumns(current Match) map[string]any {
	columns := map[string]any{}
	database.SetIfPresent(columns, "opponent", u.Opponent)
	database.SetIfPresent(columns, "date", u.Date)
	database.SetIfPresent(columns, "discipline", u.Discipline)
	database.SetIfPresent(columns, "location", u.Location)
	format := u.Format
	if u.Discipline != nil && *u.Discipline != current.Discipline {
		format = cmp.Or(format, new(volleyball.DefaultFormat(*u.Discipline)))
		columns["is_best_of_assumed"] = hasDefaultBestOf(*format, *u.Discipline)
	} else if format != nil && format.BestOf != current.Format.BestOf {
		columns["is_best_of_assumed"] = false
	}
	if format != nil {
		columns["best_of"] = format.BestOf
		columns["set_target"] = format.SetTarget
		columns["deciding_set_target"] = format.DecidingSetTarget
		columns["point_cap"] = format.PointCap
	}
	return columns
}

func hasDefaultBestOf(format volleyball.Format, discipline volleyball.Discipline) bool {
	return format.BestOf == volleyball.DefaultFormat(discipline).BestOf
}

// Delete removes a match and everything that refers to it; a job then removes its files. It requires a staff role,
// except that a member who films may delete a match of their own that has no video.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := Lock(tx, id); err != nil {
			return err
		}
		return database.DeleteRow[Match](tx, "id = ?", id)
	})
}

// RestartAnalysis retries a failed match or analyses a ready one again. It requires a staff role, and fails with
// no_video until the video has arrived.
func (s *Service) RestartAnalysis(ctx context.Context, id uuid.UUID) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		if err := Lock(tx, id); err != nil {
			return Details{}, err
		}
		var isProcessing bool
		if err := tx.Raw("SELECT restart_analysis(?)", id).Scan(&isProcessing).Error; err != nil {
			return Details{}, err
		}
		if !isProcessing {
			return Details{}, errNoVideo
		}
		return findDetails(tx, id)
	})
}

func findDetails(tx *gorm.DB, id uuid.UUID) (Details, error) {
	var details Details
	err := selectDetails(joinTeams(tx)).Where("matches.id = ?", id).Take(&details).Error
	return details, err
}

func joinTeams(tx *gorm.DB) *gorm.DB {
	return tx.Table("matches").Joins("JOIN teams ON teams.id = matches.team_id")
}

func selectDetails(query *gorm.DB) *gorm.DB {
	return query.Select(`matches.*, teams.name AS team_name, teams.season,
		(SELECT to_jsonb(summary) FROM (
			SELECT id, state, byte_count, expected_byte_count, duration_ms, rotation, last_activity_at, created_at
			FROM sessions WHERE match_id = matches.id) AS summary) AS session`)
}

func translateFormatError(err error) error {
	if database.IsViolation(err, "point_cap_reaches_targets") {
		return errLowPointCap
	}
	return err
}
