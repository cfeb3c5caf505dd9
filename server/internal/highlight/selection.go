package highlight

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

const (
	maxMatchHighlightCount  = 12
	maxPlayerHighlightCount = 8
	// minHighlightCount is reached with routine touches if necessary, so that a substitute has something to show.
	minHighlightCount = 3
)

// Choosing a moment multiplies the score of those that resemble it by these factors.
const (
	sameTypeFactor   = 0.88
	samePlayerFactor = 0.85
	sameSetFactor    = 0.96
)

const (
	// A rally of at least minFullBuildUpMs is shown from its serve, or from maxBuildUpMs before the touch.
	minFullBuildUpMs = 10000
	maxBuildUpMs     = 14000
	// maxPayoffMs is how long a highlight runs on to show the point that its touch led to.
	maxPayoffMs = 6000
)

type candidate struct {
	Moment
	score     float64
	isRoutine bool
}

// SelectHighlights returns our team's best touches, or those of playerID if it is not nil, best first. No two are from
// one rally, and none is an error.
func (c Catalog) SelectHighlights(playerID *uuid.UUID) []Moment {
	maxCount := maxMatchHighlightCount
	if playerID != nil {
		maxCount = maxPlayerHighlightCount
	}
	var highlights []Moment
	candidates := c.listCandidates(playerID)
	for len(candidates) > 0 && len(highlights) < maxCount {
		best := slices.MaxFunc(candidates, func(a, b candidate) int { return cmp.Compare(a.score, b.score) })
		highlights = append(highlights, c.extendBounds(best.Moment))
		candidates = slices.DeleteFunc(candidates, func(other candidate) bool {
			return other.Rally == best.Rally || other.isRoutine && len(highlights) >= minHighlightCount
		})
		for index := range candidates {
			candidates[index].score *= computeVarietyFactor(candidates[index].Moment, best.Moment)
		}
	}
	return highlights
}

// SortByTime returns the moments of one match in the order in which they were played.
func SortByTime(moments []Moment) []Moment {
	return slices.SortedStableFunc(slices.Values(moments), func(a, b Moment) int { return a.TMs - b.TMs })
}

func (c Catalog) listCandidates(playerID *uuid.UUID) []candidate {
	values := mapActionValues(c.Match.Rallies)
	var candidates []candidate
	for _, moment := range c.ListMoments(Filter{PlayerID: playerID}) {
		if !moment.Action.HasOutcome(volleyball.OutcomeError) {
			value, hasValue := values[moment.Action]
			score := computeScore(moment, max(value, routineValue), c.Match.Sets)
			candidates = append(candidates, candidate{Moment: moment, score: score, isRoutine: !hasValue})
		}
	}
	return candidates
}

func computeVarietyFactor(moment, chosen Moment) float64 {
	factor := 1.0
	if moment.Action.Type == chosen.Action.Type {
		factor *= sameTypeFactor
	}
	if stats.GetPlayerKey(moment.Action.Identity) == stats.GetPlayerKey(chosen.Action.Identity) {
		factor *= samePlayerFactor
	}
	if moment.SetNo == chosen.SetNo {
		factor *= sameSetFactor
	}
	return factor
}

func (c Catalog) extendBounds(moment Moment) Moment {
	rally := moment.Rally
	wholeRally := c.clips.BuildRallyClip(rally)
	if rally.EndMs-rally.StartMs >= minFullBuildUpMs {
		moment.StartMs = max(wholeRally.StartMs, moment.TMs-maxBuildUpMs)
	}
	if isWon(rally) && rally.EndMs-moment.TMs <= maxPayoffMs {
		moment.EndMs = wholeRally.EndMs
	}
	return moment
}
