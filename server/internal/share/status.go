package share

import (
	"context"
	"fmt"
	"math"

	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/score"
	"rallyline/server/internal/volleyball"
)

// Status is what an open page needs to stay current.
type Status struct {
	// Revision differs from that of the page's Content once the page is outdated.
	Revision string
	// Live is nil unless the target is a live match.
	Live *LiveContent
}

// LiveContent is the public part of a stream and its score.
type LiveContent struct {
	TeamName string
	Opponent string
	// Rotation is the angle, in degrees, by which the picture must be turned.
	Rotation      int
	IsInterrupted bool
	// LastSeq is 0 while nobody keeps score.
	LastSeq int
	volleyball.Scoreboard
}

// GetStatus returns the status of the link with token, for a page that has the score up to afterSeq. It fails with
// ErrUnavailable.
func (s *Service) GetStatus(ctx context.Context, token string, afterSeq int) (Status, error) {
	ctx, grant, err := s.Authorize(ctx, token)
	if err != nil {
		return Status{}, err
	}
	switch grant.TargetType {
	case MatchTarget:
		return s.loadMatchStatus(ctx, grant, afterSeq)
	case ReelTarget:
		target, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (reel.Reel, error) { return reel.Find(tx, grant.TargetID) })
		return Status{Revision: getReelRevision(target)}, err
	default:
		return Status{}, nil
	}
}

func (s *Service) loadMatchStatus(ctx context.Context, grant Grant, afterSeq int) (Status, error) {
	details, err := s.Matches.Get(ctx, grant.TargetID)
	if err != nil {
		return Status{}, err
	}
	status := Status{Revision: getMatchRevision(details)}
	if details.Status == match.Live {
		status.Live, err = s.loadLiveContent(ctx, details, afterSeq)
	}
	return status, err
}

// loadLiveContent leaves Scoreboard empty unless an event follows afterSeq, because the events' video times are the
// costly part of a poll.
func (s *Service) loadLiveContent(ctx context.Context, details match.Details, afterSeq int) (*LiveContent, error) {
	current, err := s.Scores.Get(ctx, details.ID, math.MaxInt)
	if err != nil {
		return nil, err
	}
	live := &LiveContent{
		TeamName: details.TeamName, Opponent: details.Opponent, LastSeq: current.LastSeq,
		Rotation: details.Session.Rotation, IsInterrupted: s.Capture.IsStreamInterrupted(*details.Session),
	}
	if current.LastSeq <= afterSeq {
		return live, nil
	}
	events, err := database.Query(ctx, s.DB, func(tx *gorm.DB) ([]volleyball.ScoreEvent, error) { return score.ListEvents(tx, details.ID) })
	live.Scoreboard = volleyball.ComputeScoreboard(details.Format, events)
	return live, err
}

func getMatchRevision(details match.Details) string {
	return fmt.Sprintf("%s %s", details.Status, getMatchVideoName(details))
}

func getReelRevision(target reel.Reel) string {
	if target.AssetID == nil {
		return string(target.Status)
	}
	return target.AssetID.String()
}
