package stats

import (
	"fmt"
	"math"
)

// The smallest samples and differences that an Insight reports.
const (
	minimumShareAttempts      = 20
	minimumShareChange        = 0.05
	minimumEfficiencyAttempts = 10
	minimumEfficiencyChange   = 0.1
)

var directionPhrases = map[Direction]string{
	DirectionCross:  "attacks cross-court",
	DirectionMiddle: "attacks through the middle",
	DirectionLine:   "attacks down the line",
}

// Insight states the largest difference between a match's map and the season's.
type Insight struct {
	Figure string `json:"figure"`
	Title  string `json:"title"`
	Detail string `json:"detail"`
}

// comparison pairs one group of a match's map with the same group of the season's.
type comparison struct {
	phrase        string
	match, season Breakdown
}

// findInsight returns nil when the match is too short or too like the season.
func findInsight(kind HeatmapKind, match, season *Distribution) *Insight {
	comparisons := listComparisons(kind, match, season)
	if kind == AttackEfficiency {
		return describeEfficiencyChange(comparisons)
	}
	return describeShareChange(comparisons)
}

func listComparisons(kind HeatmapKind, match, season *Distribution) []comparison {
	var comparisons []comparison
	switch kind {
	case AttackRoutes:
		for index, group := range match.Directions {
			comparisons = append(comparisons, comparison{directionPhrases[group.Direction], group.Breakdown, season.Directions[index].Breakdown})
		}
	case SetterTendencies:
		for _, group := range match.Players {
			for _, seasonGroup := range season.Players {
				if seasonGroup.Player.Key == group.Player.Key {
					comparisons = append(comparisons, comparison{"sets to " + group.Player.ShortName, group.Breakdown, seasonGroup.Breakdown})
				}
			}
		}
	default:
		prefixes := map[HeatmapKind]string{SetDistribution: "sets to", ServeMap: "serves to", AttackEfficiency: "from"}
		for index, group := range match.Zones {
			phrase := fmt.Sprintf("%s zone %d", prefixes[kind], group.Zone)
			comparisons = append(comparisons, comparison{phrase, group.Breakdown, season.Zones[index].Breakdown})
		}
	}
	return comparisons
}

func describeShareChange(comparisons []comparison) *Insight {
	attemptCount := 0
	for _, group := range comparisons {
		attemptCount += group.match.Attempts
	}
	largest, change := findLargestChange(comparisons, func(group Breakdown) *float64 { return group.Share })
	if attemptCount < minimumShareAttempts || math.Abs(change) < minimumShareChange {
		return nil
	}
	quantifier, trend := "More", "Up"
	if change < 0 {
		quantifier, trend = "Fewer", "Down"
	}
	return &Insight{
		Figure: FormatPercent(*largest.match.Share),
		Title:  quantifier + " " + largest.phrase,
		Detail: fmt.Sprintf("%s from %s this season. That is %d of %d in this match.",
			trend, FormatPercent(*largest.season.Share), largest.match.Attempts, attemptCount),
	}
}

func describeEfficiencyChange(comparisons []comparison) *Insight {
	largest, change := findLargestChange(comparisons, func(group Breakdown) *float64 {
		if group.Attempts < minimumEfficiencyAttempts {
			return nil
		}
		return group.Efficiency
	})
	if math.Abs(change) < minimumEfficiencyChange {
		return nil
	}
	adjective, trend := "Stronger", "Up"
	if change < 0 {
		adjective, trend = "Weaker", "Down"
	}
	return &Insight{
		Figure: FormatEfficiency(*largest.match.Efficiency),
		Title:  adjective + " " + largest.phrase,
		Detail: fmt.Sprintf("%s from %s this season, on %d attempts.", trend, FormatEfficiency(*largest.season.Efficiency), largest.match.Attempts),
	}
}

// findLargestChange returns the comparison whose value differs most, and its match value minus its season value. It
// skips those for which getValue returns nil.
func findLargestChange(comparisons []comparison, getValue func(Breakdown) *float64) (largest comparison, change float64) {
	for _, group := range comparisons {
		matchValue, seasonValue := getValue(group.match), getValue(group.season)
		if matchValue != nil && seasonValue != nil && math.Abs(*matchValue-*seasonValue) > math.Abs(change) {
			largest, change = group, *matchValue-*seasonValue
		}
	}
	return largest, change
}
