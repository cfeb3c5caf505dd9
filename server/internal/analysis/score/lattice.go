package score

import (
	"math"
	"slices"
)

// beamWidth is how much more than the best path a path may cost and still be extended. Costs are negative natural
// logarithms of probabilities.
const beamWidth = 20

// lattice is a beam search over match states that keeps its arcs, so that it yields both the best path (Viterbi) and the
// posterior probability of each arc (forward-backward).
type lattice struct {
	// layers[0] holds the initial states, and layers[n] the states after step n-1.
	layers      []layer
	nodeIndices map[state]int32
}

type layer struct {
	nodes []node
	// arcs lead from the previous layer's nodes to this layer's.
	arcs []arc
}

type node struct {
	state state
	// cost and bestArc describe the cheapest path to the node.
	cost    float64
	bestArc int32
	// forward and backward are the summed probabilities of the paths to and from the node, scaled per layer.
	forward, backward float64
}

type arc struct {
	from, to    int32
	event       event
	probability float32
}

// emitFunc reports a transition to next.
type emitFunc func(next state, event event, cost float64)

// step lists the transitions from a state. It emits at least one.
type step func(current state, emit emitFunc)

func newLattice(initial state) *lattice {
	return &lattice{layers: []layer{{nodes: []node{{state: initial, forward: 1}}}}, nodeIndices: map[state]int32{}}
}

func (l *lattice) addStep(step step) {
	previous := &l.layers[len(l.layers)-1]
	next := layer{nodes: make([]node, 0, len(previous.nodes)), arcs: make([]arc, 0, len(previous.arcs))}
	best := previous.nodes[previous.findBestNode()]
	clear(l.nodeIndices)

	var from int32
	emit := func(state state, event event, cost float64) {
		source := &previous.nodes[from]
		to, isKnown := l.nodeIndices[state]
		if !isKnown {
			to = int32(len(next.nodes))
			l.nodeIndices[state] = to
			next.nodes = append(next.nodes, node{state: state, cost: math.Inf(1)})
		}
		// The limit keeps a step whose every transition is very costly from underflowing to zero.
		probability := math.Exp(-min(cost, 3*beamWidth))
		target := &next.nodes[to]
		target.forward += probability * source.forward / best.forward
		if source.cost+cost < target.cost {
			target.cost, target.bestArc = source.cost+cost, int32(len(next.arcs))
		}
		next.arcs = append(next.arcs, arc{from: from, to: to, event: event, probability: float32(probability)})
	}
	for index, node := range previous.nodes {
		if node.cost <= best.cost+beamWidth {
			from = int32(index)
			step(node.state, emit)
		}
	}
	l.layers = append(l.layers, next)
}

func (l *layer) findBestNode() int32 {
	var best int32
	for index, node := range l.nodes {
		if node.cost < l.nodes[best].cost {
			best = int32(index)
		}
	}
	return best
}

// transition is one arc with its states.
type transition struct {
	from, to state
	event    event
}

func (l *lattice) getTransition(stepIndex int, arc arc) transition {
	return transition{from: l.layers[stepIndex].nodes[arc.from].state, to: l.layers[stepIndex+1].nodes[arc.to].state, event: arc.event}
}

// findBestPath returns the cheapest path, as one transition per step, and its cost.
func (l *lattice) findBestPath() ([]transition, float64) {
	path := make([]transition, len(l.layers)-1)
	last := &l.layers[len(path)]
	nodeIndex := last.findBestNode()
	cost := last.nodes[nodeIndex].cost
	for stepIndex := range slices.Backward(path) {
		layer := &l.layers[stepIndex+1]
		arc := layer.arcs[layer.nodes[nodeIndex].bestArc]
		path[stepIndex], nodeIndex = l.getTransition(stepIndex, arc), arc.from
	}
	return path, cost
}

// visitPosteriors calls visit with each transition that has a posterior probability worth counting.
func (l *lattice) visitPosteriors(visit func(stepIndex int, transition transition, probability float64)) {
	const minProbability = 1e-6
	last := l.layers[len(l.layers)-1].nodes
	for index := range last {
		last[index].backward = 1
	}
	for stepIndex := len(l.layers) - 2; stepIndex >= 0; stepIndex-- {
		sources, layer := l.layers[stepIndex].nodes, &l.layers[stepIndex+1]
		var total float64
		for _, arc := range layer.arcs {
			total += sources[arc.from].forward * float64(arc.probability) * layer.nodes[arc.to].backward
		}
		for _, arc := range layer.arcs {
			backward := float64(arc.probability) * layer.nodes[arc.to].backward / total
			sources[arc.from].backward += backward
			if probability := sources[arc.from].forward * backward; probability > minProbability {
				visit(stepIndex, l.getTransition(stepIndex, arc), probability)
			}
		}
	}
}
