package review

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analytics"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/match"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/stats"
)

var errNotAnalyzed = apperror.New(apperror.Conflict, "not_analyzed", "This match can be reviewed once it has been analyzed")

// matchState is an analysed match at one moment.
type matchState struct {
	*stats.Match
	row         match.Match
	evidence    *evidence.Match
	questions   []analysis.Question
	corrections []correction.Correction
}

// lockState locks a match and reads its state.
func lockState(tx *gorm.DB, matchID uuid.UUID) (*matchState, error) {
	if err := match.Lock(tx, matchID); err != nil {
		return nil, err
	}
	row, err := match.Find(tx, matchID)
	if err != nil {
		return nil, err
	}
	// Policies hide the analysis from other members, who would otherwise be told that there is none.
	if err := tx.Exec("SELECT require_access(true, ?::uuid IN (SELECT get_staff_team_ids()))", row.TeamID).Error; err != nil {
		return nil, err
	}
	var stored processing.MatchAnalysis
	if err := tx.Where("match_id = ?", matchID).Find(&stored).Error; err != nil {
		return nil, err
	}
	// While the video is arriving or being joined, the result is provisional and its times can still move.
	isProvisional := row.Status == match.Live || row.Status == match.Uploading || row.Status != match.Ready && row.VideoAssetID == nil
	if stored.Evidence == nil || isProvisional {
		return nil, errNotAnalyzed
	}

	state := &matchState{row: row, evidence: stored.Evidence, questions: stored.Questions}
	if state.corrections, err = processing.ListCorrections(tx, matchID); err != nil {
		return nil, err
	}
	state.Match, err = analytics.LoadMatch(tx, matchID)
	return state, err
}

func (s *matchState) prepareInput(tx *gorm.DB) (analysis.Input, error) {
	input, err := processing.PrepareInput(tx, s.row, s.evidence)
	input.PreviousRallies = s.Rallies
	return input, err
}

// withResult returns the state that saving result leaves, without reading it back.
func (s *matchState) withResult(input analysis.Input, result analysis.Result) *matchState {
	next := matchState{Match: new(*s.Match), row: s.row, evidence: s.evidence, questions: result.Questions, corrections: input.Corrections}
	next.Rallies, next.Sets = result.Rallies, result.Sets
	return &next
}

// findPlayer returns the current or former roster player with id, or nil.
func (s *matchState) findPlayer(id *uuid.UUID) *stats.Player {
	if index := slices.IndexFunc(s.Roster, func(player stats.Player) bool { return id != nil && player.ID == *id }); index >= 0 {
		return &s.Roster[index]
	}
	return nil
}

// validatePlayer accepts a nil id, and that of one of the team's players.
func (s *matchState) validatePlayer(field string, id *uuid.UUID) error {
	if id != nil && s.findPlayer(id) == nil {
		return apperror.NewInvalidField(field, "That player isn't on this team")
	}
	return nil
}

func (s *matchState) validateTime(field string, timeMs int) error {
	// Clients know the duration in whole seconds.
	const toleranceMs = 1000
	if timeMs > s.row.DurationMs+toleranceMs {
		return apperror.NewInvalidField(field, "The video ends at "+stats.FormatVideoTime(s.row.DurationMs))
	}
	return nil
}

// completeSummary adds the current name of a correction's player, if it has one, to its stored summary.
func (s *matchState) completeSummary(summary string, playerID *uuid.UUID) string {
	if player := s.findPlayer(playerID); player != nil {
		return summary + " to " + player.Name
	}
	return summary
}
