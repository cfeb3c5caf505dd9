package score

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSearchBoundsItsWorkWhenEveryPathCostsTheSame(t *testing.T) {
	extensionCount := 0
	addOptionalPoint := func(current state, emit emitFunc) {
		extensionCount++
		emit(state{pointsHome: (current.pointsHome + 1) % 100, pointsAway: current.pointsAway}, event{}, 0)
		emit(state{pointsHome: current.pointsHome, pointsAway: (current.pointsAway + 1) % 100}, event{}, 0)
		emit(current, event{}, 0)
	}
	steps := make([]plannedStep, 1000)
	for index := range steps {
		steps[index].step = addOptionalPoint
	}

	searchSteps(state{}, steps, defaultBeamWidth)

	assert.LessOrEqual(t, extensionCount, maxExtensionCount)
}
