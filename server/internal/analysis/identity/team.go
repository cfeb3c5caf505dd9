package identity

import (
	"cmp"
	"iter"
	"slices"

	"github.com/google/uuid"
	"gonum.org/v1/gonum/floats"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// unknownPlayer is the index of the candidate that stands for everyone who is not another candidate.
const unknownPlayer = 0

// team is the state of the identification of one team. Every distribution in it is indexed like candidates.
type team struct {
	Input
	// candidates holds the players that a sighting can be.
	candidates []volleyball.Identity
	// positions holds the roster positions of the first candidates. Those of the later ones, the unnamed groups, are unknown.
	positions []volleyball.Position
	// sightings is indexed by rally.
	sightings [][]*sighting
}

// sighting is one player in one rally: a track, or a touch that has no track.
type sighting struct {
	rallyIndex   int
	track        *evidence.Track
	touchIndices []int
	// statedPlayer is the candidate that a coach has named, or unknownPlayer.
	statedPlayer int
	// likelihood holds the sighting's own evidence: jersey reads and a coach's statement.
	likelihood []float64
	posterior  []float64
}

func newTeam(input Input) *team {
	t := &team{Input: input, candidates: []volleyball.Identity{unknownPlayer: {}}, sightings: make([][]*sighting, len(input.Rallies))}
	for rallyIndex, rally := range input.Rallies {
		for index := range rally.Tracks {
			if track := &rally.Tracks[index]; track.Half == rally.Half {
				t.addSighting(rallyIndex, track)
				t.addReadCandidate(track.JerseyVotes)
			}
		}
	}
	for rallyIndex, rally := range input.Rallies {
		for _, playerID := range input.Lineups[rally.SetNo] {
			t.addCandidate(volleyball.Identity{PlayerID: &playerID})
		}
		for touchIndex := range rally.Touches {
			if rally.Touches[touchIndex].Half == rally.Half {
				t.addTouch(rallyIndex, touchIndex)
			}
		}
	}
	t.positions = make([]volleyball.Position, len(t.candidates))
	for _, player := range input.Roster {
		if candidate := t.findCandidate(volleyball.Identity{PlayerID: &player.ID}); candidate != unknownPlayer {
			t.positions[candidate] = cmp.Or(t.positions[candidate], player.Position)
		}
	}
	return t
}

func (t *team) addSighting(rallyIndex int, track *evidence.Track) *sighting {
	added := &sighting{rallyIndex: rallyIndex, track: track}
	t.sightings[rallyIndex] = append(t.sightings[rallyIndex], added)
	return added
}

func (t *team) findSighting(rallyIndex, trackID int) *sighting {
	for _, sighting := range t.sightings[rallyIndex] {
		if sighting.track != nil && sighting.track.ID == trackID {
			return sighting
		}
	}
	return nil
}

func (t *team) iterateSightings() iter.Seq[*sighting] {
	return slices.Values(slices.Concat(t.sightings...))
}

// addTouch gives a touch to the sighting of its track. A coach's statement about the touch names that whole sighting,
// unless the track is known to be someone else, in which case the touch had the wrong track.
func (t *team) addTouch(rallyIndex, touchIndex int) {
	touch := &t.Rallies[rallyIndex].Touches[touchIndex]
	statedPlayer := unknownPlayer
	// A roster player may have been stated while this team was provisionally ours.
	if stated := touch.Constraint.Player; stated != nil && (t.IsHome || stated.PlayerID == nil) {
		statedPlayer = t.addCandidate(*stated)
	}
	var toucher *sighting
	if touch.TrackID != nil {
		toucher = t.findSighting(rallyIndex, *touch.TrackID)
	}
	if toucher == nil || statedPlayer != unknownPlayer && t.isOtherPlayer(toucher, statedPlayer) {
		toucher = t.addSighting(rallyIndex, nil)
	}
	toucher.touchIndices = append(toucher.touchIndices, touchIndex)
	toucher.statedPlayer = max(toucher.statedPlayer, statedPlayer)
}

func (t *team) isOtherPlayer(tracked *sighting, candidate int) bool {
	known := tracked.statedPlayer
	if number, ok := tracked.track.JerseyVotes.GetNumber(); ok {
		known = t.findCandidate(volleyball.Identity{JerseyDetected: &number})
	}
	return known != unknownPlayer && known != candidate
}

func (t *team) findPlayerID(identity volleyball.Identity) *uuid.UUID {
	if identity.PlayerID != nil || identity.JerseyDetected == nil {
		return identity.PlayerID
	}
	for _, player := range t.Roster {
		if player.Jersey == *identity.JerseyDetected {
			return &player.ID
		}
	}
	return nil
}

// findCandidate returns the candidate with the roster player or else the number of identity, or unknownPlayer.
func (t *team) findCandidate(identity volleyball.Identity) int {
	playerID := t.findPlayerID(identity)
	return max(unknownPlayer, slices.IndexFunc(t.candidates, func(candidate volleyball.Identity) bool {
		if playerID != nil {
			return candidate.PlayerID != nil && *candidate.PlayerID == *playerID
		}
		return candidate.JerseyDetected != nil && identity.JerseyDetected != nil && *candidate.JerseyDetected == *identity.JerseyDetected
	}))
}

// addCandidate returns the candidate of identity, after adding it if it is new.
func (t *team) addCandidate(identity volleyball.Identity) int {
	if index := t.findCandidate(identity); index != unknownPlayer || identity == (volleyball.Identity{}) {
		return index
	}
	identity.PlayerID = t.findPlayerID(identity)
	t.candidates = append(t.candidates, identity)
	return len(t.candidates) - 1
}

func normalizeWeights(weights []float64) { floats.Scale(1/floats.Sum(weights), weights) }

// getCertainty returns how much a sighting teaches about the other sightings, from 0 to 1.
func (s *sighting) getCertainty() float64 { return floats.Dot(s.posterior, s.posterior) }

// getExampleWeight returns the part of getCertainty that concerns candidate.
func (s *sighting) getExampleWeight(candidate int) float64 {
	return s.posterior[candidate] * s.posterior[candidate]
}
