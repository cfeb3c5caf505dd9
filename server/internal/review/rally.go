package review

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// minRallyMs is a little under the flight of a serve into the net.
const minRallyMs = 300

var (
	errEndBeforeStart = apperror.NewInvalidField("endMs", "A rally must end after it starts")
	errSplitOutside   = apperror.NewInvalidField("tMs", "Move the video to the second serve, inside this rally")
	errNotNextRally   = apperror.New(apperror.Conflict, "not_next_rally", "A rally can only be merged with the one that follows it")
)

// RallyUpdate lists the fields of a rally to change. A nil field stays as it is.
type RallyUpdate struct {
	StartMs, EndMs *int
	Winner         *volleyball.TeamSide
	IsSetStart     *bool
}

// EditRally applies update to a rally. An empty update confirms that it is one. New bounds may fail with rally_overlap.
func (s *Service) EditRally(ctx context.Context, id uuid.UUID, update RallyUpdate) (Result, error) {
	return s.correctRally(ctx, id, func(state *matchState, rally *volleyball.Rally) (correctionRow, error) {
		change := correction.RallyChange{Winner: update.Winner, IsSetStart: update.IsSetStart}
		if update.StartMs != nil || update.EndMs != nil {
			change.Bounds = &correction.Span{StartMs: *cmp.Or(update.StartMs, &rally.StartMs), EndMs: *cmp.Or(update.EndMs, &rally.EndMs)}
			if err := state.validateBounds(*change.Bounds, id); err != nil {
				return correctionRow{}, err
			}
		}
		return correctionRow{Statement: correction.NewRallyEdit(rally, change), Summary: state.describeRallyChange(rally, change)}, nil
	})
}

// AddRally adds a rally to a match. winner may be nil. It fails with rally_overlap.
func (s *Service) AddRally(ctx context.Context, matchID uuid.UUID, span correction.Span, winner *volleyball.TeamSide) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		row := correctionRow{Statement: correction.NewRallyAddition(state.Rallies, span, winner), Summary: describeRally("Added", span.StartMs)}
		return row, state.validateBounds(span, uuid.Nil)
	})
}

// MarkDowntime states that span holds no rally. It fails with rally_overlap, so it never deletes one.
func (s *Service) MarkDowntime(ctx context.Context, matchID uuid.UUID, span correction.Span) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		row := correctionRow{Statement: correction.Correction{MarkDowntime: &span}, Summary: "No rally at " + stats.FormatVideoTime(span.StartMs)}
		return row, state.validateBounds(span, uuid.Nil)
	})
}

// RemoveRally states that a rally is not one.
func (s *Service) RemoveRally(ctx context.Context, id uuid.UUID) (Result, error) {
	return s.correctRally(ctx, id, func(_ *matchState, rally *volleyball.Rally) (correctionRow, error) {
		return correctionRow{Statement: correction.NewRallyRemoval(rally), Summary: describeRally("Deleted", rally.StartMs)}, nil
	})
}

// SplitRally divides a rally at timeMs, the serve of its second part.
func (s *Service) SplitRally(ctx context.Context, id uuid.UUID, timeMs int) (Result, error) {
	return s.correctRally(ctx, id, func(_ *matchState, rally *volleyball.Rally) (correctionRow, error) {
		if timeMs < rally.StartMs+minRallyMs || timeMs > rally.EndMs-minRallyMs {
			return correctionRow{}, errSplitOutside
		}
		return correctionRow{Statement: correction.NewRallySplit(rally, timeMs), Summary: describeRally("Split", timeMs)}, nil
	})
}

// MergeRallies joins a rally and the next one. It fails with not_next_rally unless that has nextID, so a repeated request
// cannot join a third.
func (s *Service) MergeRallies(ctx context.Context, id, nextID uuid.UUID) (Result, error) {
	return s.correctRally(ctx, id, func(state *matchState, rally *volleyball.Rally) (correctionRow, error) {
		later := state.Rallies[rally.Index+1:]
		if len(later) == 0 || later[0].ID != nextID {
			return correctionRow{}, errNotNextRally
		}
		summary := describeRally("Merged", rally.StartMs) + " with the next"
		return correctionRow{Statement: correction.NewRallyMerge(rally, &later[0]), Summary: summary}, nil
	})
}

// correctRally is correctMatch for the match of a rally.
func (s *Service) correctRally(
	ctx context.Context, id uuid.UUID, build func(*matchState, *volleyball.Rally) (correctionRow, error),
) (Result, error) {
	matchID, err := s.findMatchID(ctx, "rallies", id)
	if err != nil {
		return Result{}, err
	}
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		index := slices.IndexFunc(state.Rallies, func(rally volleyball.Rally) bool { return rally.ID == id })
		if index < 0 {
			return correctionRow{}, apperror.ErrNotFound
		}
		return build(state, &state.Rallies[index])
	})
}

// validateBounds requires span to lie within the video, and to overlap no rally but the one with ownID.
func (s *matchState) validateBounds(span correction.Span, ownID uuid.UUID) error {
	if span.EndMs <= span.StartMs {
		return errEndBeforeStart
	}
	for _, rally := range s.Rallies {
		if rally.ID != ownID && rally.StartMs < span.EndMs && span.StartMs < rally.EndMs {
			return apperror.New(apperror.Conflict, "rally_overlap", describeRally("That overlaps", rally.StartMs))
		}
	}
	return s.validateTime("endMs", span.EndMs)
}

func (s *matchState) describeRallyChange(rally *volleyball.Rally, change correction.RallyChange) string {
	switch {
	case change.Winner != nil:
		return describeRally("Gave", rally.StartMs) + " to " + s.GetTeamName(*change.Winner)
	case change.IsSetStart != nil && *change.IsSetStart:
		return describeRally("Started a set with", rally.StartMs)
	case change.IsSetStart != nil:
		return describeRally("Continued the set with", rally.StartMs)
	case change.Bounds != nil:
		return "Set a rally to run from " + stats.FormatVideoTime(change.Bounds.StartMs) + " to " + stats.FormatVideoTime(change.Bounds.EndMs)
	default:
		return describeRally("Confirmed", rally.StartMs)
	}
}

func describeRally(verb string, timeMs int) string {
	return verb + " the rally at " + stats.FormatVideoTime(timeMs)
}
