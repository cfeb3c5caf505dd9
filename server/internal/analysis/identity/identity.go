// Package identity tells the two teams apart, and decides which player made each touch and in which rotation.
//
// A number is readable in only some rallies. The other tracks are named by what the readable ones teach: who is on court,
// what each player looks like, and who serves, stands and plays where in each rotation.
package identity

import (
	"github.com/google/uuid"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

const (
	maxJersey = 99
	// minProbability is the posterior under which a player stays unknown.
	minProbability = 0.7
	// refinementCount is the number of rounds in which the models are refitted to the latest posteriors.
	refinementCount = 5
)

// Input describes one team in one match.
type Input struct {
	Discipline volleyball.Discipline
	Rallies    []Rally
	IsHome     bool
	// Roster and Lineups are empty for the opponents. Lineups holds the players in positions 1 to 6, by set number.
	Roster  []volleyball.RosterPlayer
	Lineups map[int][]uuid.UUID
	// ClusterNamespace makes the ids of this team's unnamed groups unique and repeatable.
	ClusterNamespace uuid.UUID
}

// Rally is a decoded rally as one team played it.
type Rally struct {
	*evidence.Rally
	Half  camera.Half
	SetNo int
	// SideOutCount is the number of side-outs that the team has won in the set before the rally.
	SideOutCount int
	IsServing    bool
}

// Attribution says who made one touch.
type Attribution struct {
	Player volleyball.Identity
	// Probability is that of Player, or 0 when Player is unknown.
	Probability float64
	// Assists holds the other players in a block.
	Assists []volleyball.Identity
}

// RallyResult is the decision on one team in one rally.
type RallyResult struct {
	// Attributions is keyed by the index of each of the team's touches.
	Attributions map[int]Attribution
	Rotation     *int
}

// IdentifyPlayers returns a result for each of input.Rallies.
func IdentifyPlayers(input Input) []RallyResult {
	t := newTeam(input)
	t.readJerseys()
	t.addPlayerClusters()
	for range refinementCount {
		t.fitModel().updatePosteriors()
	}

	final := t.fitModel()
	results := make([]RallyResult, len(input.Rallies))
	for index := range results {
		results[index] = RallyResult{Attributions: final.attributeTouches(index), Rotation: final.rotations[index]}
	}
	return results
}
