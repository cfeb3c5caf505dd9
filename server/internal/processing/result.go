package processing

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/match"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/score"
	"rallyline/server/internal/team"
	"rallyline/server/internal/volleyball"
)

// matchAnalysis is the input from which a match's rallies were last interpreted.
type matchAnalysis struct {
	MatchID  uuid.UUID `gorm:"primaryKey"`
	TeamID   uuid.UUID
	Roster   []volleyball.RosterPlayer `gorm:"serializer:json"`
	Evidence *evidence.Match           `gorm:"serializer:json"`
}

// InterpretEvidence decodes a match's rallies from matchEvidence and from the format, roster and score events that tx
// sees, and stores them. It leaves the match's status as it is.
func InterpretEvidence(tx *gorm.DB, matchID uuid.UUID, matchEvidence *evidence.Match) error {
	target, err := match.Find(tx, matchID)
	if err != nil {
		return err
	}
	input := analysis.Input{MatchID: matchID, Evidence: matchEvidence, Format: target.Format}
	if input.Roster, err = loadRoster(tx, target); err != nil {
		return err
	}
	if input.ScoreEvents, err = score.ListEvents(tx, matchID); err != nil {
		return err
	}
	if input.PreviousRallies, err = rally.LoadRallies(tx, matchID); err != nil {
		return err
	}
	return SaveResult(tx, target.TeamID, input, analysis.Interpret(input))
}

// SaveResult stores the rallies and the digest of a match, with the input that gave them.
func SaveResult(tx *gorm.DB, teamID uuid.UUID, input analysis.Input, result analysis.Result) error {
	stored := matchAnalysis{MatchID: input.MatchID, TeamID: teamID, Roster: input.Roster, Evidence: input.Evidence}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return err
	}

	digest := match.Match{ID: input.MatchID, IsSideProvisional: result.IsHomeProvisional, Sets: result.Sets, RallyCount: len(result.Rallies)}
	digest.SetsHome, digest.SetsAway = volleyball.CountSetsWon(result.Sets)
	for _, notice := range result.Notices {
		digest.Notices = append(digest.Notices, string(notice))
	}
	err := tx.Select("notices", "is_side_provisional", "sets", "sets_home", "sets_away", "rally_count").Updates(&digest).Error
	if err != nil {
		return err
	}
	return rally.ReplaceResult(tx, rally.Result{TeamID: teamID, MatchID: input.MatchID, Rallies: result.Rallies})
}

// loadRoster returns the roster of the previous interpretation, plus the players added since under unused numbers.
func loadRoster(tx *gorm.DB, target match.Match) ([]volleyball.RosterPlayer, error) {
	var previous matchAnalysis
	if err := tx.Select("roster").Where("match_id = ?", target.ID).Find(&previous).Error; err != nil {
		return nil, err
	}
	var currentPlayers []volleyball.RosterPlayer
	err := tx.Model(&team.Player{}).Where("team_id = ? AND archived_at IS NULL", target.TeamID).Order("jersey").Find(&currentPlayers).Error

	roster := previous.Roster
	for _, player := range currentPlayers {
		isKnown := func(known volleyball.RosterPlayer) bool {
			return known.ID == player.ID || known.Jersey == player.Jersey
		}
		if !slices.ContainsFunc(roster, isKnown) {
			roster = append(roster, player)
		}
	}
	return roster, err
}
