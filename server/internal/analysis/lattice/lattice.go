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
	// totalScores holds, by node, the logarithm of the summed weights of all paths from StartNode.
	totalScores []float64
	edges       []edge[Label]
}

type edge[Label any] struct {
	from, to Node
	score    float64
	label    Label
}

// New returns a lattice that has only StartNode.
func New[Label any]() *Lattice[Label] { return &Lattice[Label]{totalScores: []float64{0}} }

// AddNode returns a new node with no edges.
func (lattice *Lattice[Label]) AddNode() Node {
	lattice.totalScores = append(lattice.totalScores, math.Inf(-1))
	return Node(len(lattice.totalScores) - 1)
}

// AddEdge adds an edge. Every edge into from must have been added already.
func (lattice *Lattice[Label]) AddEdge(from, to Node, score float64, label Label) {
	lattice.totalScores[to] = addLogarithms(lattice.totalScores[to], lattice.totalScores[from]+score)
	lattice.edges = append(lattice.edges, edge[Label]{from, to, score, label})
}

// PruneEdges removes the edges that lie on no path to one of ends. Later edges and queries must not use a node that lies
// on none either.
func (lattice *Lattice[Label]) PruneEdges(ends []Node) {
	reachesEnd := make([]bool, len(lattice.totalScores))
	for _, end := range ends {
		reachesEnd[end] = true
	}
	for _, edge := range slices.Backward(lattice.edges) {
		reachesEnd[edge.from] = reachesEnd[edge.from] || reachesEnd[edge.to]
	}
	lattice.edges = slices.DeleteFunc(lattice.edges, func(edge edge[Label]) bool { return !reachesEnd[edge.to] })
}

// GetTotalScore returns the logarithm of the summed weights of all paths to node.
func (lattice *Lattice[Label]) GetTotalScore(node Node) float64 { return lattice.totalScores[node] }

// FindBestPath returns the labels along the path with the highest score to end, which must be reachable.
func (lattice *Lattice[Label]) FindBestPath(end Node) []Label {
	return lattice.FindBiasedPath(end, func(Label) float64 { return 0 })
}

// FindBiasedPath is FindBestPath with getBonus added to the score of each edge.
func (lattice *Lattice[Label]) FindBiasedPath(end Node, getBonus func(Label) float64) []Label {
	bestScores := slices.Repeat([]float64{math.Inf(-1)}, len(lattice.totalScores))
	bestScores[StartNode] = 0
	bestEdgeIndices := make([]int, len(bestScores))
	for index, edge := range lattice.edges {
		if score := bestScores[edge.from] + edge.score + getBonus(edge.label); score > bestScores[edge.to] {
			bestScores[edge.to], bestEdgeIndices[edge.to] = score, index
		}
	}
	var labels []Label
	for node := end; node != StartNode; {
		best := &lattice.edges[bestEdgeIndices[node]]
		labels, node = append(labels, best.label), best.from
	}
	slices.Reverse(labels)
	return labels
}

// IteratePosteriors yields each edge's label with the probability that a path to end uses the edge.
func (lattice *Lattice[Label]) IteratePosteriors(end Node) iter.Seq2[Label, float64] {
	return func(yield func(Label, float64) bool) {
		remaining := slices.Repeat([]float64{math.Inf(-1)}, len(lattice.totalScores))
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
