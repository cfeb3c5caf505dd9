// Package analysis turns the observations of a video into the rallies, actions and score of a match.
//
// Detect finds the court, the tracks and the touches, and summarizes them as evidence. Interpret decodes the score and
// the players from that evidence, so a change to the roster, the score events or a correction reruns only Interpret.
// Neither does any I/O, and equal inputs give equal results.
package analysis

import (
	"github.com/google/uuid"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/identity"
	"rallyline/server/internal/analysis/score"
	"rallyline/server/internal/volleyball"
)

// Input is what Interpret reads. Only Evidence and Format are required.
type Input struct {
	// MatchID makes the ids of rallies, actions and unnamed groups unique across matches.
	MatchID     uuid.UUID
	Evidence    *evidence.Match
	Format      volleyball.Format
	Roster      []volleyball.RosterPlayer
	ScoreEvents []volleyball.ScoreEvent
	// Corrections are in the order in which they were made.
	Corrections []correction.Correction
	// PreviousRallies is the last result for this match. Rallies and actions that are still there keep their ids.
	PreviousRallies []volleyball.Rally
	// RemovedRallies are rallies of an earlier result, in time order. A rally or action of theirs that returns regains its id.
	RemovedRallies []volleyball.Rally
}

// Result is the interpretation of a match. No slice is nil.
type Result struct {
	Rallies []volleyball.Rally
	Sets    []volleyball.SetScore
	// IsHomeProvisional is true while nothing says which team is ours. The team that starts near is then home.
	IsHomeProvisional bool
	Notices           []Notice
	// UnnamedPlayers lists our players who have touches but no roster entry, the most active first.
	UnnamedPlayers []DetectedPlayer
	// Questions is the review queue, ordered by decreasing effect on the box score.
	Questions []Question
}

// interpretation holds the intermediate results of Interpret.
type interpretation struct {
	Input
	corrected *correction.Result
	// roster is Input.Roster after the jersey corrections.
	roster            []volleyball.RosterPlayer
	decoded           score.Result
	isHomeProvisional bool
	// identified holds each team's results for the candidates that are rallies.
	identified map[volleyball.TeamSide][]identity.RallyResult
}

// Interpret returns the most probable match that agrees with the corrections, then the score events, then the evidence.
func Interpret(input Input) Result {
	i := &interpretation{Input: input, corrected: correction.Apply(input.Evidence.Rallies, input.Corrections)}
	i.roster = i.corrected.ReassignJerseys(input.Roster)
	i.decodeScore()
	i.identifyPlayers()

	result := Result{Rallies: i.buildRallies(), Sets: []volleyball.SetScore{}}
	assignIDs(result.Rallies, input)
	for _, set := range i.decoded.Sets {
		result.Sets = append(result.Sets, set.SetScore)
	}
	result.IsHomeProvisional = i.isHomeProvisional && len(result.Rallies) > 0
	result.Notices = i.listNotices(result)
	result.UnnamedPlayers = listUnnamedPlayers(result.Rallies)
	result.Questions = i.listQuestions(result)
	return result
}

func (i *interpretation) identifyPlayers() {
	i.identified = map[volleyball.TeamSide][]identity.RallyResult{}
	for _, side := range []volleyball.TeamSide{volleyball.Home, volleyball.Away} {
		input := identity.Input{
			Discipline:       i.Evidence.Discipline,
			Rallies:          i.listTeamRallies(side),
			ClusterNamespace: i.MatchID,
		}
		if side == volleyball.Home {
			input.IsHome, input.Roster, input.Lineups = true, i.roster, i.corrected.Lineups
		}
		i.identified[side] = identity.IdentifyPlayers(input)
	}
}

// listRallyCandidates returns the indices of the candidates that are rallies.
func (i *interpretation) listRallyCandidates() []int {
	var indices []int
	for index, decoded := range i.decoded.Rallies {
		if decoded.IsRally {
			indices = append(indices, index)
		}
	}
	return indices
}

// listTeamRallies returns the decoded rallies as side played them.
func (i *interpretation) listTeamRallies(side volleyball.TeamSide) []identity.Rally {
	var rallies []identity.Rally
	for _, index := range i.listRallyCandidates() {
		decoded := i.decoded.Rallies[index]
		rally := identity.Rally{
			Rally:        &i.corrected.Rallies[index],
			Half:         decoded.HomeHalf,
			SetNo:        decoded.SetNo,
			SideOutCount: decoded.SideOutsHome,
			IsServing:    decoded.Server != nil && *decoded.Server == side,
		}
		if side == volleyball.Away {
			rally.Half, rally.SideOutCount = decoded.HomeHalf.Opposite(), decoded.SideOutsAway
		}
		rallies = append(rallies, rally)
	}
	return rallies
}
