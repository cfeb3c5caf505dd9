package report

import (
	"cmp"
	"math"
	"slices"
)

const (
	// minTouchCount is the smallest sample of a per-touch metric, and minEventCount the smallest count of a per-set one.
	minTouchCount = 8
	minEventCount = 4
	// clearZScore is a posterior probability of 80% that the player is on that side of the typical value.
	clearZScore = 0.84
)

// assessment compares one skill with what is typical for the player's position.
type assessment struct {
	*metric
	observed, earlier sample
	typicalMean       float64
	// zScore is the shrunken mean's distance above typicalMean, in posterior standard deviations.
	zScore float64
}

// isClearlyAbove also requires the observed mean to agree, because that is the figure that the report shows.
func (a assessment) isClearlyAbove() bool { return a.zScore >= clearZScore && a.isObservedAbove() }

func (a assessment) isClearlyBelow() bool { return a.zScore <= -clearZScore && !a.isObservedAbove() }

func (a assessment) isObservedAbove() bool { return a.observed.computeMean() >= a.typicalMean }

// assessSkills returns the skills that have enough data, the strongest first.
func (s scope) assessSkills() []assessment {
	var above, below []assessment
	for _, skill := range s.listMetrics() {
		observed := skill.measurePlayer(s.subject...)
		if !skill.hasEnoughData(observed) {
			continue
		}
		if assessed := s.assessSkill(skill, observed); assessed.isObservedAbove() {
			above = append(above, assessed)
		} else {
			below = append(below, assessed)
		}
	}
	// History can outweigh one match in zScore. The groups keep a good day from being the skill to work on.
	compareZScores := func(a, b assessment) int { return cmp.Compare(b.zScore, a.zScore) }
	slices.SortStableFunc(above, compareZScores)
	slices.SortStableFunc(below, compareZScores)
	return append(above, below...)
}

func (m *metric) hasEnoughData(observed sample) bool {
	if m.isPerSet {
		return observed.sum >= minEventCount
	}
	return observed.size >= minTouchCount
}

// assessSkill shrinks the earlier matches toward the typical value, and observed toward the result.
func (s scope) assessSkill(skill *metric, observed sample) assessment {
	typicalMean, variance := s.estimateTypical(skill)
	assessed := assessment{metric: skill, observed: observed, earlier: skill.measurePlayer(s.earlier...), typicalMean: typicalMean}
	if variance > 0 {
		priorMean := assessed.earlier.shrinkMean(typicalMean, skill.priorSize)
		difference := observed.shrinkMean(priorMean, skill.priorSize) - typicalMean
		assessed.zScore = difference / math.Sqrt(variance/(observed.size+skill.priorSize))
	}
	return assessed
}

// estimateTypical returns the mean and variance of one observation for the player's position. It pools both teams of the
// player's matches, so it follows their age and level and singles out no teammate.
func (s scope) estimateTypical(skill *metric) (mean, variance float64) {
	everyone := skill.measureEveryone(s.listAppearances()...)
	effect := skill.positionEffects[s.getPosition()]
	if skill.isPerSet {
		share := cmp.Or(effect, 1/float64(s.season.Discipline.PlayerCount()))
		return share * everyone.computeMean(), share * skill.computeVariance(everyone)
	}
	return everyone.computeMean() + effect, skill.computeVariance(everyone)
}

// selectStrength returns the strongest of assessments that has a positive figure, or nil. A lone skill that is clearly
// below the typical value is left for selectFocus.
func selectStrength(assessments []assessment) *assessment {
	for _, candidate := range assessments {
		isLoneWeakness := len(assessments) == 1 && !candidate.isPerSet && candidate.isClearlyBelow()
		if candidate.observed.sum > 0 && !isLoneWeakness {
			return &candidate
		}
	}
	return nil
}

// selectFocus returns the weakest of assessments that does not contradict strength, or nil. It skips counts per set,
// because a low one may only mean little court time, or a jersey that was hard to read.
func selectFocus(assessments []assessment, strength *assessment) *assessment {
	for _, candidate := range slices.Backward(assessments) {
		isContradiction := strength != nil &&
			(candidate.metric == strength.metric || candidate.sharesAttacks(strength.metric) && !candidate.isClearlyBelow())
		if !candidate.isPerSet && !isContradiction {
			return &candidate
		}
	}
	return nil
}

// sharesAttacks reports whether one of the two metrics is a shot, and the other all attacks.
func (m *metric) sharesAttacks(other *metric) bool {
	return m.actionType == other.actionType && (m.direction == "") != (other.direction == "")
}
