package reel

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/montage"
)

const (
	// maxDuration admits five long sets without their downtime.
	maxDuration = 90 * time.Minute
	// maxOwnedReelCount applies to each user in each team.
	maxOwnedReelCount = 200
)

var (
	errEmpty        = apperror.NewInvalidField("clips", "Pick at least one moment")
	errSeveralTeams = apperror.NewInvalidField("clips", "A reel’s clips must all be from one team")
	errTooLong      = apperror.NewInvalidField("clips", fmt.Sprintf("A reel can be up to %.0f minutes long", maxDuration.Minutes()))
	errTooMany      = apperror.New(apperror.Conflict, "too_many_reels",
		fmt.Sprintf("You have %d reels in this team. Delete one to make room.", maxOwnedReelCount))
	errSeveralPlayers = apperror.New(apperror.Forbidden, apperror.ErrForbidden.Code,
		"Only a coach can put several players in one reel. Keep the clips of one athlete.")
)

// Clip names a touch or a whole rally. A nil bound keeps that of its moment.
type Clip struct {
	ID             uuid.UUID
	StartMs, EndMs *int
}

func (c Clip) trim(moment highlight.Moment) (trimmed highlight.Moment, isValid bool) {
	return moment.Trim(*cmp.Or(c.StartMs, &moment.StartMs), *cmp.Or(c.EndMs, &moment.EndMs))
}

// Input is everything that a user chooses about a reel. Its team and athlete follow from the clips.
type Input struct {
	ID    uuid.UUID
	Title string
	Style montage.Style
	Clips []Clip
}

// Create stores a draft, unless its id exists.
func (s *Service) Create(ctx context.Context, input Input) (Details, error) {
	return s.store(ctx, input, func(*gorm.DB, Reel, []highlight.Moment) error { return nil })
}

// Save stores a draft, in place of the reel with its id if there is one.
func (s *Service) Save(ctx context.Context, input Input) (Details, error) {
	return s.store(ctx, input, replaceReel)
}

// store inserts the reel that input describes, or calls onConflict if its id exists.
func (s *Service) store(ctx context.Context, input Input, onConflict func(*gorm.DB, Reel, []highlight.Moment) error) (Details, error) {
	var reel Reel
	details, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		teamID, moments, err := resolveClips(tx, input.Clips)
		if err != nil {
			return Details{}, err
		}
		reel = Reel{ID: input.ID, TeamID: teamID, PlayerID: findAthlete(moments), Title: input.Title, Style: input.Style}
		columns := tx.Select("id", "team_id", "player_id", "title", "orientation", "has_title_card", "has_marker")
		isInserted, err := database.InsertOnce(columns, &reel)
		switch {
		case err != nil:
		case isInserted:
			err = completeNewReel(tx, reel, moments)
		default:
			err = onConflict(tx, reel, moments)
		}
		if err != nil {
			return Details{}, err
		}
		return findDetails(tx, reel.ID)
	})
	if errors.Is(err, apperror.ErrForbidden) && reel.PlayerID == nil {
		return Details{}, errSeveralPlayers
	}
	return details, err
}

func completeNewReel(tx *gorm.DB, reel Reel, moments []highlight.Moment) error {
	var ownedCount int64
	if err := tx.Model(&Reel{}).Where("team_id = ? AND owner_id = get_user_id()", reel.TeamID).Count(&ownedCount).Error; err != nil {
		return err
	}
	if ownedCount > maxOwnedReelCount {
		return errTooMany
	}
	return replaceClips(tx, reel, moments)
}

func replaceReel(tx *gorm.DB, reel Reel, moments []highlight.Moment) error {
	columns := map[string]any{
		"player_id": reel.PlayerID, "title": reel.Title,
		"orientation": reel.Orientation, "has_title_card": reel.HasTitleCard, "has_marker": reel.HasMarker,
	}
	if err := database.UpdateRow[Reel](tx, columns, "id = ? AND team_id = ?", reel.ID, reel.TeamID); err != nil {
		return err
	}
	return replaceClips(tx, reel, moments)
}

// resolveClips validates clips, and returns their team and their trimmed moments.
func resolveClips(tx *gorm.DB, clips []Clip) (teamID uuid.UUID, moments []highlight.Moment, err error) {
	if len(clips) == 0 {
		return teamID, nil, errEmpty
	}
	catalogs, err := loadCatalogs(tx, clips)
	if err != nil {
		return teamID, nil, err
	}
	var durationMs int
	for index, clip := range clips {
		moment, isFound := findMoment(catalogs, clip.ID)
		if !isFound {
			message := fmt.Sprintf("Clip %d is no longer available. Remove it to continue.", index+1)
			return teamID, nil, apperror.New(apperror.NotFound, "clip_not_found", message)
		}
		if slices.ContainsFunc(clips[:index], func(earlier Clip) bool { return earlier.ID == clip.ID }) {
			return teamID, nil, apperror.NewInvalidField("clips", fmt.Sprintf("Clip %d is already in the reel", index+1))
		}
		moment, isValid := clip.trim(moment)
		if !isValid {
			message := fmt.Sprintf("Clip %d must last a second and stay within its rally", index+1)
			return teamID, nil, apperror.NewInvalidField("clips", message)
		}
		moments = append(moments, moment)
		durationMs += moment.EndMs - moment.StartMs
	}

	teamID = catalogs[0].Match.TeamID
	if slices.ContainsFunc(catalogs, func(catalog highlight.Catalog) bool { return catalog.Match.TeamID != teamID }) {
		return teamID, nil, errSeveralTeams
	}
	if int64(durationMs) > maxDuration.Milliseconds() {
		return teamID, nil, errTooLong
	}
	return teamID, moments, nil
}

// findAthlete returns the roster player who made the touch of every moment, or nil.
func findAthlete(moments []highlight.Moment) (playerID *uuid.UUID) {
	for _, moment := range moments {
		action := moment.Action
		if action == nil || action.PlayerID == nil || playerID != nil && *playerID != *action.PlayerID {
			return nil
		}
		playerID = action.PlayerID
	}
	return playerID
}
