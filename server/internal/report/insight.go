package report

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// Kind is the role of an Insight in its report.
type Kind string

// The kinds of insight, in reading order.
const (
	Strength  Kind = "strength"
	Improving Kind = "improving"
	Focus     Kind = "focus"
)

// Insight is one claim with the numbers and clips behind it.
type Insight struct {
	Kind       Kind                  `json:"kind"`
	Title      string                `json:"title"`
	ActionType volleyball.ActionType `json:"actionType"`
	Figure     string                `json:"figure"`
	Measure    string                `json:"measure"`
	// Evidence has the counts that Figure comes from.
	Evidence   string      `json:"evidence"`
	References []Reference `json:"references"`
	// Drill is set for Focus only.
	Drill        *Drill     `json:"drill"`
	Filter       ClipFilter `json:"filter"`
	ClipCount    int        `json:"clipCount"`
	FlaggedCount int        `json:"flaggedCount"`
	// ThumbnailURL is signed for one user, so this package leaves it nil.
	ThumbnailURL *string `json:"thumbnailUrl"`
}

// Reference is a figure that an Insight's own is compared with.
type Reference struct {
	Label  string `json:"label"`
	Figure string `json:"figure"`
}

// Drill is an exercise that needs only a ball, a net and a partner.
type Drill struct {
	Name  string `json:"name"`
	Steps string `json:"steps"`
	Goal  string `json:"goal"`
}

// ClipFilter selects the clips of an Insight among those of the season.
type ClipFilter struct {
	stats.Filter
	// MatchIDs is empty for the whole season.
	MatchIDs []uuid.UUID `json:"matchIds,omitempty"`
}

func (s scope) describeStrength(strength assessment) Insight {
	insight := s.describeSkill(Strength, strength.metric, s.subject)
	// Below the typical value, the only claim is that this is the best of the player's own skills.
	if strength.isObservedAbove() {
		insight.References = s.listReferences(strength)
	}
	return insight
}

func (s scope) describeImprovement(improvement trend) Insight {
	insight := s.describeSkill(Improving, improvement.metric, improvement.recent)
	insight.Evidence += fmt.Sprintf(", over your last %d matches", len(improvement.recent))
	insight.References = []Reference{{
		Label:  fmt.Sprintf("Your %d matches before", len(improvement.earlier)),
		Figure: improvement.formatMean(improvement.earlier),
	}}
	return insight
}

func (s scope) describeFocus(focus assessment) Insight {
	insight := s.describeSkill(Focus, focus.metric, s.subject)
	insight.References, insight.Drill = s.listReferences(focus), new(focus.drill)
	return insight
}

func (s scope) describeSkill(kind Kind, skill *metric, appearances []stats.Appearance) Insight {
	cells := skill.selectOwnCells(appearances)
	counts, flaggedCounts := cells.SumCounts(), cells.SumFlaggedCounts()
	player := stats.GetPlayerKey(volleyball.Identity{PlayerID: &s.season.Player.ID})
	insight := Insight{
		Kind: kind, Title: skill.title, ActionType: skill.actionType, Figure: skill.formatMean(appearances), Measure: skill.measure,
		Evidence: skill.describeCounts(counts, int(skill.measurePlayer(appearances...).size)), References: []Reference{},
		Filter: ClipFilter{Filter: stats.Filter{
			Stats:      slices.Sorted(maps.Keys(skill.scores)),
			Dimensions: stats.Dimensions{TeamSide: volleyball.Home, Player: player, Direction: skill.direction},
		}},
	}
	if len(appearances) < len(s.season.Appearances) {
		insight.Filter.MatchIDs = stats.ListMatchIDs(appearances)
	}
	for stat := range skill.scores {
		insight.ClipCount += counts[stat]
		insight.FlaggedCount += flaggedCounts[stat]
	}
	return insight
}

func (s scope) listReferences(assessed assessment) []Reference {
	references := []Reference{{Label: "Typical for " + positionNames[s.getPosition()], Figure: assessed.format(assessed.typicalMean)}}
	if assessed.hasEnoughData(assessed.earlier) {
		references = append(references, Reference{Label: "Your earlier matches", Figure: assessed.formatMean(s.earlier)})
	}
	return references
}

// formatMean writes the player's mean in appearances.
func (m *metric) formatMean(appearances []stats.Appearance) string {
	return m.format(m.measurePlayer(appearances...).computeMean())
}
