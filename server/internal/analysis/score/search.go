package score

import (
	"cmp"
	"math"
	"slices"

	"rallyline/server/internal/analysis/lattice"
)

// A beam width is how much more than the best path a path may cost and still be extended. A stated final score can
// require several improbable decisions long before the set ends.
const defaultBeamWidth, finalScoreBeamWidth = 13, 20

// maxExtensionCount bounds the hypotheses that one search extends, and so its memory. Without it, hundreds of rallies
// that fit no score keep every state within the beam.
const maxExtensionCount = 1_000_000

// pruningInterval is the number of steps after which the edges of abandoned paths are removed.
const pruningInterval = 128

// emitFunc reports a transition to next.
type emitFunc func(next state, event event, cost float64)

// step lists the transitions from a state. It emits at least one.
type step func(current state, emit emitFunc)

// transition is one way through the step at stepIndex.
type transition struct {
	from, to  state
	stepIndex int32
	event     event
}

// searchSteps returns the lattice of the probable paths from initial through steps, and the node at which they end.
func searchSteps(initial state, steps []plannedStep, beamWidth float64) (*lattice.Lattice[transition], lattice.Node) {
	type hypothesis struct {
		state state
		node  lattice.Node
	}
	type candidate struct {
		transition
		source         lattice.Node
		cost, pathCost float64
	}
	graph := lattice.New[transition]()
	hypotheses := []hypothesis{{state: initial, node: lattice.StartNode}}
	nodes := map[state]lattice.Node{}
	var candidates []candidate
	for stepIndex, planned := range steps {
		candidates = candidates[:0]
		bestCost := math.Inf(1)
		var current hypothesis
		emit := func(next state, event event, cost float64) {
			pathCost := cost - graph.GetTotalScore(current.node)
			if bestCost = min(bestCost, pathCost); pathCost <= bestCost+beamWidth {
				candidates = append(candidates, candidate{transition{current.state, next, int32(stepIndex), event}, current.node, cost, pathCost})
			}
		}
		for _, current = range hypotheses {
			planned.step(current.state, emit)
		}

		hypotheses = hypotheses[:0]
		clear(nodes)
		for _, candidate := range candidates {
			if candidate.pathCost > bestCost+beamWidth {
				continue
			}
			node, isKnown := nodes[candidate.to]
			if !isKnown {
				node = graph.AddNode()
				nodes[candidate.to], hypotheses = node, append(hypotheses, hypothesis{state: candidate.to, node: node})
			}
			graph.AddEdge(candidate.source, node, -candidate.cost, candidate.transition)
		}
		if maxCount := max(1, maxExtensionCount/len(steps)); len(hypotheses) > maxCount {
			slices.SortStableFunc(hypotheses, func(a, b hypothesis) int {
				return cmp.Compare(graph.GetTotalScore(b.node), graph.GetTotalScore(a.node))
			})
			hypotheses = hypotheses[:maxCount]
		}
		if (stepIndex+1)%pruningInterval == 0 {
			ends := make([]lattice.Node, len(hypotheses))
			for index, kept := range hypotheses {
				ends[index] = kept.node
			}
			graph.PruneEdges(ends)
		}
	}

	end := graph.AddNode()
	for _, last := range hypotheses {
		graph.AddEdge(last.node, end, 0, transition{stepIndex: int32(len(steps) - 1)})
	}
	return graph, end
}
