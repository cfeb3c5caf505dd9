package play

import (
	"slices"

	"rallyline/server/internal/analysis/lattice"
)

// beamWidth is how far a hypothesis may score under the best one at its segment.
const beamWidth = 12

// beam collects the edges of one decoding step, and adds those within beamWidth of the best to the lattice.
type beam struct {
	graph      *lattice.Lattice[event]
	bestScore  float64
	extensions []extension
}

type extension struct {
	source lattice.Node
	score  float64
	label  event
	next   expectedContact
}

// newBeam returns a beam that competes with a dead ball before segments[index], and with competitors.
func (d *decoder) newBeam(index int, competitors ...hypothesis) *beam {
	bestScore := d.graph.GetTotalScore(d.deadNodes[index])
	for _, competitor := range competitors {
		bestScore = max(bestScore, d.graph.GetTotalScore(competitor.node))
	}
	return &beam{graph: d.graph, bestScore: bestScore}
}

func (b *beam) isWithinWidth(source hypothesis, score float64) bool {
	return b.graph.GetTotalScore(source.node)+score > b.bestScore-beamWidth
}

// add proposes an edge from source to the hypothesis with label.state.
func (b *beam) add(source hypothesis, score float64, label event, next expectedContact) {
	if b.isWithinWidth(source, score) {
		b.bestScore = max(b.bestScore, b.graph.GetTotalScore(source.node)+score)
		b.extensions = append(b.extensions, extension{source.node, score, label, next})
	}
}

// commit returns one hypothesis for each state. It takes the expected contact of its best edge.
func (b *beam) commit() []hypothesis {
	var hypotheses []hypothesis
	var bestScores []float64
	for _, edge := range b.extensions {
		score := b.graph.GetTotalScore(edge.source) + edge.score
		if score <= b.bestScore-beamWidth {
			continue
		}
		index := slices.IndexFunc(hypotheses, func(other hypothesis) bool { return other.state == edge.label.state })
		if index < 0 {
			index = len(hypotheses)
			hypotheses = append(hypotheses, hypothesis{state: edge.label.state, node: b.graph.AddNode()})
			bestScores = append(bestScores, score)
		}
		if score >= bestScores[index] {
			bestScores[index], hypotheses[index].next = score, edge.next
		}
		b.graph.AddEdge(edge.source, hypotheses[index].node, edge.score, edge.label)
	}
	return hypotheses
}
