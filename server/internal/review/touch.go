package review

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// maxRallyExtensionMs is how far outside its rally an added touch may lie. The rally grows to include it.
const maxRallyExtensionMs = 15000

var (
	errOpponentOnRoster = apperror.NewInvalidField("playerId", "A player on your roster can't make the other team's touch")
	errOutsideRally     = apperror.NewInvalidField("tMs", "That moment isn't part of this rally")
)

// EditTouch applies change to an action, and confirms the rest of it.
func (s *Service) EditTouch(ctx context.Context, id uuid.UUID, change correction.TouchChange) (Result, error) {
	return s.correctAction(ctx, id, func(state *matchState, rally *volleyball.Rally, action *volleyball.Action) (correctionRow, error) {
		row := correctionRow{Statement: correction.NewTouchEdit(rally, action, change), Summary: describeTouch("Changed", action)}
		if change == (correction.TouchChange{}) {
			row = correctionRow{Statement: correction.NewTouchConfirmation(rally, action), Summary: describeTouch("Confirmed", action)}
		} else if change.Player != nil {
			row.PlayerID = change.Player.PlayerID
		}
		return row, state.validateToucher(*cmp.Or(change.TeamSide, new(volleyball.Home)), row.PlayerID)
	})
}

// RemoveTouch states that an action is not a touch.
func (s *Service) RemoveTouch(ctx context.Context, id uuid.UUID) (Result, error) {
	return s.correctAction(ctx, id, func(_ *matchState, rally *volleyball.Rally, action *volleyball.Action) (correctionRow, error) {
		return correctionRow{Statement: correction.NewTouchRemoval(rally, action), Summary: describeTouch("Removed", action)}, nil
	})
}

// AddTouch adds action to its rally. It reads the action's RallyID, TMs, TeamSide, Type, Identity and Outcome.
func (s *Service) AddTouch(ctx context.Context, action volleyball.Action) (Result, error) {
	return s.correctRally(ctx, action.RallyID, func(state *matchState, rally *volleyball.Rally) (correctionRow, error) {
		extended := correction.Span{StartMs: min(rally.StartMs, action.TMs), EndMs: max(rally.EndMs, action.TMs)}
		extensionMs := max(rally.StartMs-action.TMs, action.TMs-rally.EndMs)
		if extensionMs > maxRallyExtensionMs || extensionMs > 0 && state.validateBounds(extended, rally.ID) != nil {
			return correctionRow{}, errOutsideRally
		}
		row := correctionRow{Statement: correction.NewTouchAddition(rally, &action), Summary: describeTouch("Added", &action)}
		return row, state.validateToucher(action.TeamSide, action.PlayerID)
	})
}

// correctAction is correctMatch for the match of an action.
func (s *Service) correctAction(
	ctx context.Context, id uuid.UUID, build func(*matchState, *volleyball.Rally, *volleyball.Action) (correctionRow, error),
) (Result, error) {
	matchID, err := s.findMatchID(ctx, "actions", id)
	if err != nil {
		return Result{}, err
	}
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		rally, action := volleyball.FindAction(state.Rallies, id)
		if action == nil {
			return correctionRow{}, apperror.ErrNotFound
		}
		return build(state, rally, action)
	})
}

func (s *matchState) validateToucher(side volleyball.TeamSide, playerID *uuid.UUID) error {
	if side == volleyball.Away && playerID != nil {
		return errOpponentOnRoster
	}
	return s.validatePlayer("playerId", playerID)
}

func describeTouch(verb string, action *volleyball.Action) string {
	return fmt.Sprintf("%s the %s at %s", verb, action.Type, stats.FormatVideoTime(action.TMs))
}
