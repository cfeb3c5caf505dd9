// Package score decodes the winners, sets and changes of ends of a whole match from its candidate rallies.
//
// The winner of a rally serves the next one, so serves are the main evidence; landings, the rhythm of the pauses, the
// teams' ends and the format's final scores correct it. A coach's statements outrank the scorer, who outranks the video.
package score

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// Input is what Decode reads.
type Input struct {
	Discipline volleyball.Discipline
	Format     volleyball.Format
	Rallies    []evidence.Rally
	Ends       Ends
	// Scoreboard has no points when nobody kept score.
	Scoreboard volleyball.Scoreboard
	// FinalScores holds the set scores that a coach has stated, by set number.
	FinalScores map[int]volleyball.SetScore
}

// Ends is the evidence on where the home team plays.
type Ends struct {
	// NearLogOdds holds, for each candidate, the log odds that the home team has camera.NearHalf.
	NearLogOdds []float64
	// DefaultHalf is where the home team starts when nothing tells the teams apart.
	DefaultHalf camera.Half
}

// SwapTeams returns the same evidence with the other team as home.
func (e Ends) SwapTeams() Ends {
	swapped := Ends{NearLogOdds: make([]float64, len(e.NearLogOdds)), DefaultHalf: e.DefaultHalf.Opposite()}
	for index, logOdds := range e.NearLogOdds {
		swapped.NearLogOdds[index] = -logOdds
	}
	return swapped
}

// Result is the most probable course of the match.
type Result struct {
	// Rallies is parallel to Input.Rallies.
	Rallies []Rally
	Sets    []Set
	// Cost is the negative logarithm of the result's probability, up to a constant of the video.
	Cost float64
}

// Rally is the decision on one candidate. When IsRally is false, only HomeHalf and the probabilities are set.
type Rally struct {
	IsRally bool
	SetNo   int
	// Server and Winner are nil when nothing tells them.
	Server, Winner *volleyball.TeamSide
	// PointsHome and PointsAway are the score after the rally.
	PointsHome, PointsAway int
	// SideOutsHome and SideOutsAway count the side-outs won in the set before the rally.
	SideOutsHome, SideOutsAway int
	HomeHalf                   camera.Half

	RallyProbability   float64
	HomeWinProbability float64
	// MissedPointCount is the expected number of points with no candidate between the previous candidate and this one.
	MissedPointCount float64
}

// Set is the decision on one set.
type Set struct {
	volleyball.SetScore
	// Probability is that of the set ending at this score.
	Probability float64
	// IsInferred says that the score includes points that nobody saw, or that the set ended when the format says it cannot.
	IsInferred bool
}

// Decode returns the most probable course of the match.
func Decode(input Input) Result {
	d := &decoder{Input: input, timing: newTiming(input.Rallies), scoring: make([]scoredRally, len(input.Rallies)+1)}
	if len(input.Scoreboard.Points) == 0 {
		return d.decode()
	}
	scoring, alignmentCost := alignScorer(input, d.decode().Rallies)
	d.scoring = scoring
	result := d.decode()
	result.Cost += alignmentCost
	return result
}

type decoder struct {
	Input
	timing *timing
	// scoring has an entry for each candidate and one for the end of the video.
	scoring []scoredRally
}

// plannedStep is a step at, or in the pause before, the candidate at rallyIndex.
type plannedStep struct {
	step       step
	rallyIndex int
	// isStated says that a coach or the scorer has decided the step.
	isStated bool
}

func (d *decoder) decode() Result {
	steps := []plannedStep{{step: d.startMatch}}
	for index := range d.Rallies {
		steps = append(steps, d.planPause(index)...)
		steps = append(steps, plannedStep{step: d.newRallyStep(index), rallyIndex: index})
	}
	steps = append(steps, d.planUnfilmedPoints(len(d.Rallies))...)
	steps = append(steps, plannedStep{step: d.endVideo, rallyIndex: len(d.Rallies)})

	beamWidth := float64(defaultBeamWidth)
	if len(d.FinalScores) > 0 {
		beamWidth = finalScoreBeamWidth
	}
	graph, end := searchSteps(state{setNo: 1, homeHalf: d.Ends.DefaultHalf}, steps, beamWidth)
	result := d.readPath(graph.FindBestPath(end), steps)
	result.Cost = -graph.GetTotalScore(end)
	result.addPosteriors(graph.IteratePosteriors(end), steps)
	result.Rallies = result.Rallies[:len(d.Rallies)]
	result.clearUndecidedWinners()
	result.closeShortThirdSet(d.Format)
	result.applyFinalScores(d.FinalScores)
	return result
}

func (d *decoder) planUnfilmedPoints(index int) []plannedStep {
	var steps []plannedStep
	for _, point := range d.scoring[index].unfilmedPoints {
		steps = append(steps,
			plannedStep{d.newSetBoundaryStep(false, point.isSetStart, overrideScorerCost), index, point.isSetStart != nil},
			plannedStep{d.newScoredPointStep(point), index, true})
	}
	return steps
}

// planPause returns the steps of the pause before the candidate at index.
func (d *decoder) planPause(index int) []plannedStep {
	constraint, scored, isBreak := d.Rallies[index].Constraint, d.scoring[index], d.timing.isBreak(d.timing.pausesBefore[index])
	isSetStart, overrideCost := scored.isSetStart, float64(overrideScorerCost)
	if constraint.IsSetStart != nil {
		isSetStart, overrideCost = constraint.IsSetStart, math.Inf(1)
	} else if scored.isCovered && scored.winner == noTeam {
		isSetStart = new(false)
	}
	canMissPoint := d.timing.isKnown() && !scored.isCovered && !constraint.HasNoMissedRally
	missedPoint := plannedStep{step: d.newMissedPointStep(index), rallyIndex: index}

	steps := d.planUnfilmedPoints(index)
	if canMissPoint {
		steps = append(steps, missedPoint)
	}
	steps = append(steps, plannedStep{d.newSetBoundaryStep(isBreak, isSetStart, overrideCost), index, isSetStart != nil})
	if canMissPoint && isBreak {
		steps = append(steps, missedPoint)
	}
	return steps
}
