package identity

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// addPlayerClusters adds an unnamed group for each player on court whom no candidate accounts for. Each group starts from
// one track of the rally in which the most such players are tracked together for the longest.
func (t *team) addPlayerClusters() {
	clusterCount := t.Discipline.PlayerCount() - t.countRegularPlayers()
	if clusterCount <= 0 || len(t.Lineups) > 0 {
		return
	}
	var seeds []*sighting
	for _, sightings := range t.sightings {
		unnamed := findSimultaneousUnnamed(sightings, t.Discipline.PlayerCount())
		// With more unnamed players than clusters, some of them are candidates whose number was not read in this rally.
		if len(unnamed) > 0 && len(unnamed) <= clusterCount && (len(unnamed) > len(seeds) ||
			len(unnamed) == len(seeds) && unnamed[len(unnamed)-1].getDurationMs() > seeds[len(seeds)-1].getDurationMs()) {
			seeds = unnamed
		}
	}
	for _, seed := range seeds {
		name := fmt.Appendf(nil, "cluster/%d/%d", seed.track.StartMs, seed.track.ID)
		t.candidates = append(t.candidates, volleyball.Identity{ClusterID: new(uuid.NewSHA1(t.ClusterNamespace, name))})
		seed.statedPlayer = len(t.candidates) - 1
	}
	t.readJerseys()
}

// countRegularPlayers returns the number of candidates that are named too often to be misreads.
func (t *team) countRegularPlayers() int {
	const minRallyShare = 0.04
	sightingCounts := make([]float64, len(t.candidates))
	for sighting := range t.iterateSightings() {
		for candidate, probability := range sighting.posterior {
			if probability > 0.5 {
				sightingCounts[candidate]++
			}
		}
		sightingCounts[sighting.statedPlayer] += float64(len(t.Rallies))
	}
	count := 0
	for _, sightingCount := range sightingCounts[unknownPlayer+1:] {
		if sightingCount > minRallyShare*float64(len(t.Rallies)) {
			count++
		}
	}
	return count
}

// findSimultaneousUnnamed returns the unnamed ones among the at most playerCount longest tracks of a rally that all
// overlap in time, longest first.
func findSimultaneousUnnamed(sightings []*sighting, playerCount int) []*sighting {
	byDuration := slices.SortedStableFunc(slices.Values(sightings), func(first, second *sighting) int {
		return cmp.Compare(second.getDurationMs(), first.getDurationMs())
	})
	var simultaneous []*sighting
	for _, next := range byDuration {
		isApart := func(other *sighting) bool { return !next.isSimultaneous(other) }
		if len(simultaneous) < playerCount && next.getDurationMs() > minOverlapMs && !slices.ContainsFunc(simultaneous, isApart) {
			simultaneous = append(simultaneous, next)
		}
	}
	return slices.DeleteFunc(simultaneous, func(sighting *sighting) bool { return sighting.posterior[unknownPlayer] < 0.5 })
}

func (s *sighting) getDurationMs() int {
	if s.track == nil {
		return 0
	}
	return s.track.EndMs - s.track.StartMs
}
