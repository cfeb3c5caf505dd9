package report

import (
	"maps"
	"slices"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// metric measures one skill as a mean score for each touch, or for each set. Higher is better.
type metric struct {
	wording
	actionType volleyball.ActionType
	// scores has every outcome of the touch, so that its keys also select the metric's clips.
	scores    map[stats.Stat]float64
	direction stats.Direction
	isPerSet  bool
	// priorSize is the number of observations at which the data and the prior weigh the same.
	priorSize float64
	// positionEffects is a position's offset from everyone's mean or, for a per-set metric, one player's share of the
	// team's count. docs/stats.md gives the source.
	positionEffects map[volleyball.Position]float64
	// significanceLevel is the accepted probability of a false claim of improvement. At 0, no trend is tested.
	significanceLevel float64
}

var (
	attackScores  = map[stats.Stat]float64{stats.Kills: 1, stats.AttacksInPlay: 0, stats.AttackErrors: -1}
	attackOffsets = map[volleyball.Position]float64{volleyball.PositionMiddleBlocker: 0.05, volleyball.PositionSetter: 0.1}
)

// The significance levels sum to 0.04, which bounds the rate of false claims in a report. Attack efficiency has the
// largest part because it is the figure that players follow most.
var metrics = []*metric{
	{
		wording: attackWording, actionType: volleyball.ActionAttack, scores: attackScores,
		priorSize: 45, positionEffects: attackOffsets, significanceLevel: 0.022,
	},
	{
		wording: crossCourtWording, actionType: volleyball.ActionAttack, scores: attackScores, direction: stats.DirectionCross,
		priorSize: 45, positionEffects: attackOffsets,
	},
	{
		wording: lineWording, actionType: volleyball.ActionAttack, scores: attackScores, direction: stats.DirectionLine,
		priorSize: 45, positionEffects: attackOffsets,
	},
	{
		wording: servePressureWording, actionType: volleyball.ActionServe, priorSize: 45, significanceLevel: 0.003,
		scores: map[stats.Stat]float64{stats.Aces: 1, stats.ServesInPlay: 0, stats.ServiceErrors: 0},
	},
	{
		wording: serveControlWording, actionType: volleyball.ActionServe, priorSize: 35, significanceLevel: 0.003,
		scores: map[stats.Stat]float64{stats.Aces: 1, stats.ServesInPlay: 1, stats.ServiceErrors: 0},
	},
	{
		wording: passWording, actionType: volleyball.ActionPass, priorSize: 25, significanceLevel: 0.003,
		scores: map[stats.Stat]float64{
			stats.ReceptionsRated0: 0, stats.ReceptionsRated1: 1, stats.ReceptionsRated2: 2, stats.ReceptionsRated3: 3,
		},
		positionEffects: map[volleyball.Position]float64{volleyball.PositionLibero: 0.1, volleyball.PositionOutsideHitter: -0.05},
	},
	{
		wording: digWording, actionType: volleyball.ActionDig, isPerSet: true, priorSize: 6, significanceLevel: 0.003,
		scores: map[stats.Stat]float64{stats.Digs: 1},
		positionEffects: map[volleyball.Position]float64{
			volleyball.PositionLibero: 0.27, volleyball.PositionOutsideHitter: 0.18, volleyball.PositionSetter: 0.17,
			volleyball.PositionOpposite: 0.12, volleyball.PositionMiddleBlocker: 0.04,
		},
	},
	{
		wording: blockWording, actionType: volleyball.ActionBlock, isPerSet: true, priorSize: 8, significanceLevel: 0.003,
		scores: map[stats.Stat]float64{stats.BlockSolos: 1, stats.BlockAssists: 1},
		positionEffects: map[volleyball.Position]float64{
			volleyball.PositionMiddleBlocker: 0.24, volleyball.PositionOutsideHitter: 0.16,
			volleyball.PositionOpposite: 0.14, volleyball.PositionSetter: 0.07,
		},
	},
	{
		wording: setWording, actionType: volleyball.ActionSet, isPerSet: true, priorSize: 3, significanceLevel: 0.003,
		scores:          map[stats.Stat]float64{stats.Assists: 1},
		positionEffects: map[volleyball.Position]float64{volleyball.PositionSetter: 0.8},
	},
}

// ListStats returns the counts that a report reads from Appearance.Everyone.
func ListStats() []stats.Stat {
	listed := []stats.Stat{stats.TeamSets}
	for _, skill := range metrics {
		listed = slices.AppendSeq(listed, maps.Keys(skill.scores))
	}
	slices.Sort(listed)
	return slices.Compact(listed)
}

// getPosition returns the player's position. The beach has none.
func (s scope) getPosition() volleyball.Position {
	if s.season.Discipline == volleyball.Beach {
		return volleyball.PositionOther
	}
	return s.season.Player.Position
}

// listMetrics omits attacking for back-row specialists, whose job it is not.
func (s scope) listMetrics() []*metric {
	position := s.getPosition()
	isBackRowOnly := position == volleyball.PositionLibero || position == volleyball.PositionDefensiveSpecialist
	return slices.DeleteFunc(slices.Clone(metrics), func(candidate *metric) bool {
		return isBackRowOnly && candidate.actionType == volleyball.ActionAttack
	})
}
