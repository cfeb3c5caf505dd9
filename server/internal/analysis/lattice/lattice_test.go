package lattice

import (
	"maps"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
)

// newTwoPathLattice has the path "first", "second" of weight 6, the path "direct" of weight 2, and a dead end.
func newTwoPathLattice() (graph *Lattice[string], end Node) {
	graph = New[string]()
	middle, deadEnd, end := graph.AddNode(), graph.AddNode(), graph.AddNode()
	graph.AddEdge(StartNode, end, math.Log(2), "direct")
	graph.AddEdge(StartNode, deadEnd, math.Log(100), "dead end")
	graph.AddEdge(StartNode, middle, math.Log(2), "first")
	graph.AddEdge(middle, end, math.Log(3), "second")
	return graph, end
}

func TestBestPathHasTheHighestProductOfWeights(t *testing.T) {
	graph, end := newTwoPathLattice()

	assert.Equal(t, []string{"first", "second"}, graph.FindBestPath(end))
}

func TestBonusChangesTheBiasedPath(t *testing.T) {
	graph, end := newTwoPathLattice()
	bonuses := map[string]float64{"direct": math.Log(4)}

	assert.Equal(t, []string{"direct"}, graph.FindBiasedPath(end, func(label string) float64 { return bonuses[label] }))
}

func TestPosteriorIsTheShareOfCompletePaths(t *testing.T) {
	graph, end := newTwoPathLattice()

	expected := map[string]float64{"first": 0.75, "second": 0.75, "direct": 0.25, "dead end": 0}
	assert.InDeltaMapValues(t, expected, maps.Collect(graph.IteratePosteriors(end)), 1e-9)
}

func TestPruningRemovesOnlyDeadEnds(t *testing.T) {
	graph, end := newTwoPathLattice()

	graph.PruneEdges([]Node{end})

	expected := map[string]float64{"first": 0.75, "second": 0.75, "direct": 0.25}
	assert.InDeltaMapValues(t, expected, maps.Collect(graph.IteratePosteriors(end)), 1e-9)
}
