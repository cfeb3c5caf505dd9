package processing

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/match"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/score"
	"rallyline/server/internal/team"
	"rallyline/server/internal/volleyball"
)

// MatchAnalysis holds the input from which a match's rallies were last interpreted, and the review queue that resulted.
type MatchAnalysis struct {
	MatchID   uuid.UUID `gorm:"primaryKey"`
	TeamID    uuid.UUID
	Roster    []volleyball.RosterPlayer `gorm:"serializer:json"`
	Evidence  *evidence.Match           `gorm:"serializer:json"`
	Questions []analysis.Question       `gorm:"serializer:json"`
}

// InterpretEvidence stores matchEvidence and the rallies that it gives. It leaves the match's status as it is.
func InterpretEvidence(tx *gorm.DB, matchID uuid.UUID, matchEvidence *evidence.Match) error {
	target, err := match.Find(tx, matchID)
	if err != nil {
		return err
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "match_id"}}, DoUpdates: clause.AssignmentColumns([]string{"evidence"})}
	if err := tx.Clauses(upsert).Create(&MatchAnalysis{MatchID: matchID, TeamID: target.TeamID, Evidence: matchEvidence}).Error; err != nil {
		return err
	}
	input, err := PrepareInput(tx, target, matchEvidence)
	if err != nil {
		return err
	}
	if input.PreviousRallies, err = rally.LoadRallies(tx, matchID); err != nil {
		return err
	}
	return SaveResult(tx, target, analysis.Interpret(input))
}

// PrepareInput returns matchEvidence with the format, roster, score events and corrections of target. It adds new
// players to the match's stored roster. tx must hold the match's lock until the result is saved.
func PrepareInput(tx *gorm.DB, target match.Match, matchEvidence *evidence.Match) (input analysis.Input, err error) {
	input = analysis.Input{MatchID: target.ID, Evidence: matchEvidence, Format: getEnteredFormat(target)}
	if input.Roster, err = updateRoster(tx, target); err != nil {
		return input, err
	}
	if input.ScoreEvents, err = score.ListEvents(tx, target.ID); err != nil {
		return input, err
	}
	input.Corrections, err = ListCorrections(tx, target.ID)
	return input, err
}

// ListCorrections returns the corrections of a match in the order in which they were made.
func ListCorrections(tx *gorm.DB, matchID uuid.UUID) ([]correction.Correction, error) {
	var rows []struct {
		Statement correction.Correction `gorm:"serializer:json"`
	}
	err := tx.Table("corrections").Select("statement").Where("match_id = ?", matchID).Order("seq").Find(&rows).Error
	corrections := make([]correction.Correction, len(rows))
	for index, row := range rows {
		corrections[index] = row.Statement
	}
	return corrections, err
}

// SaveResult stores the rallies, the digest and the review queue of target.
func SaveResult(tx *gorm.DB, target match.Match, result analysis.Result) error {
	if err := tx.Select("questions").Updates(&MatchAnalysis{MatchID: target.ID, Questions: result.Questions}).Error; err != nil {
		return err
	}

	digest := match.Match{ID: target.ID, IsSideProvisional: result.IsHomeProvisional, Sets: result.Sets, RallyCount: len(result.Rallies)}
	digest.SetsHome, digest.SetsAway = volleyball.CountSetsWon(result.Sets)
	for _, notice := range result.Notices {
		digest.Notices = append(digest.Notices, string(notice))
	}
	err := tx.Select("notices", "is_side_provisional", "sets", "sets_home", "sets_away", "rally_count").Updates(&digest).Error
	if err != nil {
		return err
	}
	if err := updateAssumedBestOf(tx, target, result.Sets); err != nil {
		return err
	}
	return rally.ReplaceResult(tx, rally.Result{TeamID: target.TeamID, MatchID: target.ID, Rallies: result.Rallies})
}

// updateRoster adds to the stored roster of target the players who have joined since under unused numbers. It returns
// that roster with the liberos' second numbers, which are not stored in it so that an undo can withdraw them.
func updateRoster(tx *gorm.DB, target match.Match) ([]volleyball.RosterPlayer, error) {
	stored := MatchAnalysis{MatchID: target.ID}
	if err := tx.Select("match_id", "roster").Take(&stored).Error; err != nil {
		return nil, err
	}
	var currentPlayers, secondJerseys []volleyball.RosterPlayer
	err := tx.Model(&team.Player{}).Where("team_id = ? AND archived_at IS NULL", target.TeamID).Order("jersey").Find(&currentPlayers).Error
	if err != nil {
		return nil, err
	}
	err = tx.Table("libero_jerseys").Select("player_id AS id, jersey").Where("team_id = ?", target.TeamID).Order("jersey").Find(&secondJerseys).Error
	if err != nil {
		return nil, err
	}

	previousRoster := addSecondJerseys(stored.Roster, secondJerseys)
	for _, player := range currentPlayers {
		if !hasPlayer(previousRoster, player.ID) && !hasJersey(previousRoster, player.Jersey) {
			stored.Roster = append(stored.Roster, player)
		}
	}
	return addSecondJerseys(stored.Roster, secondJerseys), tx.Select("roster").Updates(&stored).Error
}

// addSecondJerseys returns a copy of roster with those of secondJerseys that belong to its players and are unused.
func addSecondJerseys(roster, secondJerseys []volleyball.RosterPlayer) []volleyball.RosterPlayer {
	extended := slices.Clone(roster)
	for _, second := range secondJerseys {
		if hasPlayer(roster, second.ID) && !hasJersey(roster, second.Jersey) {
			extended = append(extended, second)
		}
	}
	return extended
}

func hasPlayer(roster []volleyball.RosterPlayer, id uuid.UUID) bool {
	return slices.ContainsFunc(roster, func(player volleyball.RosterPlayer) bool { return player.ID == id })
}

func hasJersey(roster []volleyball.RosterPlayer, jersey int) bool {
	return slices.ContainsFunc(roster, func(player volleyball.RosterPlayer) bool { return player.Jersey == jersey })
}
