// Package lattice finds the best path and the edge posteriors of a weighted directed acyclic graph.
package lattice

import (
	"iter"
	"math"
	"slices"
)

// Node identifies a node of one Lattice.
type Node int32

// StartNode is the node at which every path begins.
const StartNode Node = 0

// Lattice is a graph whose edges carry a label and a score, which is the logarithm of a weight.
type Lattice[Label any] struct {
	nodes []nodeScores
	edges []edge[Label]
}

type nodeScores struct {
	// total sums the weights of all paths from StartNode, and best is the highest of them.
	total, best   float64
	bestEdgeIndex int
}

type edge[Label any] struct {
	from, to Node
	score    float64
	label    Label
}

// New returns a lattice that has only StartNode.
func New[Label any]() *Lattice[Label] { return &Lattice[Label]{nodes: []nodeScores{{}}} }

// AddNode returns a new node with no edges.
func (lattice *Lattice[Label]) AddNode() Node {
	lattice.nodes = append(lattice.nodes, nodeScores{total: math.Inf(-1), best: math.Inf(-1)})
	return Node(len(lattice.nodes) - 1)
}

// AddEdge adds an edge. Every edge into from must have been added already.
func (lattice *Lattice[Label]) AddEdge(from, to Node, score float64, label Label) {
	source, target := &lattice.nodes[from], &lattice.nodes[to]
	target.total = addLogarithms(target.total, source.total+score)
	if best := source.best + score; best > target.best {
		target.best, target.bestEdgeIndex = best, len(lattice.edges)
	}
	lattice.edges = append(lattice.edges, edge[Label]{from, to, score, label})
}

// GetTotalScore returns the logarithm of the summed weights of all paths to node.
func (lattice *Lattice[Label]) GetTotalScore(node Node) float64 { return lattice.nodes[node].total }

// FindBestPath returns the labels along the path with the highest score to end, which must be reachable.
func (lattice *Lattice[Label]) FindBestPath(end Node) []Label {
	var labels []Label
	for node := end; node != StartNode; {
		best := &lattice.edges[lattice.nodes[node].bestEdgeIndex]
		labels, node = append(labels, best.label), best.from
	}
	slices.Reverse(labels)
	return labels
}

// IteratePosteriors yields each edge's label with the probability that a path to end uses the edge.
func (lattice *Lattice[Label]) IteratePosteriors(end Node) iter.Seq2[Label, float64] {
	return func(yield func(Label, float64) bool) {
		remaining := slices.Repeat([]float64{math.Inf(-1)}, len(lattice.nodes))
		remaining[end] = 0
		for _, edge := range slices.Backward(lattice.edges) {
			score := edge.score + remaining[edge.to]
			remaining[edge.from] = addLogarithms(remaining[edge.from], score)
			if !yield(edge.label, math.Exp(lattice.GetTotalScore(edge.from)+score-lattice.GetTotalScore(end))) {
				return
			}
		}
	}
}

// addLogarithms returns log(exp(a) + exp(b)).
func addLogarithms(a, b float64) float64 {
	if a < b {
		a, b = b, a
	}
	if math.IsInf(b, -1) {
		return a
	}
	return a + math.Log1p(math.Exp(b-a))
}
