package review

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

var (
	errImpossibleCourt = apperror.New(apperror.Invalid, "impossible_court",
		"Those points don't fit a volleyball court. Check each corner and both ends of the net.")
	errBeachLineup    = apperror.NewInvalidField("playerIds", "A beach match has no line-up")
	errRepeatedPlayer = apperror.NewInvalidField("playerIds", "Pick six different players")
)

// SetHomeEnd states which end of the court our team has at one moment.
func (s *Service) SetHomeEnd(ctx context.Context, matchID uuid.UUID, homeEnd correction.HomeEnd) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		summary := fmt.Sprintf("Picked the %s team as yours", homeEnd.End)
		return correctionRow{Statement: correction.Correction{HomeEnd: &homeEnd}, Summary: summary}, state.validateTime("tMs", homeEnd.TimeMs)
	})
}

// SetCourt states where the court is in the picture, and has a worker detect the rallies again. It fails with
// impossible_court.
func (s *Service) SetCourt(ctx context.Context, matchID uuid.UUID, outline evidence.CourtOutline) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		if err := analysis.ValidateCourt(state.evidence, outline); err != nil {
			return correctionRow{}, fmt.Errorf("%w: %w", errImpossibleCourt, err)
		}
		return correctionRow{Statement: correction.Correction{Court: &outline}, Summary: "Marked the court and net"}, nil
	})
}

// SetLineup states our starting six of an indoor set.
func (s *Service) SetLineup(ctx context.Context, matchID uuid.UUID, lineup correction.Lineup) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		if state.Discipline == volleyball.Beach {
			return correctionRow{}, errBeachLineup
		}
		for index, playerID := range lineup.PlayerIDs {
			if slices.Contains(lineup.PlayerIDs[:index], playerID) {
				return correctionRow{}, errRepeatedPlayer
			}
			if err := state.validatePlayer("playerIds", &playerID); err != nil {
				return correctionRow{}, err
			}
		}
		summary := fmt.Sprintf("Entered the line-up of set %d", lineup.SetNo)
		return correctionRow{Statement: correction.Correction{Lineup: &lineup}, Summary: summary}, nil
	})
}

// SetFinalScores states how sets ended, and withdraws the stated scores of clearedSetNos. The format's target need not be
// reached, since tournaments also stop sets on time.
func (s *Service) SetFinalScores(ctx context.Context, matchID uuid.UUID, scores []correction.SetScore, clearedSetNos []int) (Result, error) {
	return s.correctMatch(ctx, matchID, func(*matchState) (correctionRow, error) {
		var descriptions []string
		for index, score := range scores {
			if score.PointsHome == score.PointsAway {
				return correctionRow{}, apperror.NewInvalidField(fmt.Sprintf("sets.%d.pointsAway", index), "A set can't end in a tie")
			}
			descriptions = append(descriptions, fmt.Sprintf("set %d as %s", score.SetNo, stats.FormatScore(score.PointsHome, score.PointsAway)))
		}
		for _, setNo := range clearedSetNos {
			descriptions = append(descriptions, fmt.Sprintf("set %d as unknown", setNo))
		}
		if len(descriptions) == 0 {
			return correctionRow{}, apperror.NewInvalidField("sets", "Enter the score of at least one set")
		}
		statement := correction.Correction{SetScores: scores, ClearedSetNos: clearedSetNos}
		return correctionRow{Statement: statement, Summary: "Entered " + strings.Join(descriptions, ", ")}, nil
	})
}
