package simulator

import (
	"cmp"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/court/courttest"
	"rallyline/server/internal/analysis/observation"
)

// The ball network's errors during the rallies of the real clips.
const (
	// The ball is lost in 16% of the frames, for 4.7 frames at a time on average.
	ballMissRate        = 0.16
	meanMissFrameCount  = 4.7
	weakBallShare       = 0.11
	strongFalseBallRate = 0.17
	weakFalseBallRate   = 2.9

	// strongConfidence separates strong candidates from weak ones, and minConfidence is the weakest that is stored.
	strongConfidence, minConfidence = 0.7, 0.15
	ballNoise                       = 0.0012
)

// Observe returns what perception would store about the match, with the misses, false detections and noise that it
// shows on real video.
func (m *Match) Observe() *observation.Range {
	const courtIntervalMs = 12_000
	observations := &observation.Range{EndMs: m.DurationMs, FrameSize: FrameSize, Balls: m.observeBalls(), PlayerFrames: m.observePlayers()}
	for startMs := 0; startMs < m.DurationMs; startMs += courtIntervalMs {
		estimate := courttest.NewEstimate(&m.Config.Calibration, FrameSize, startMs, min(startMs+courtIntervalMs, m.DurationMs))
		observations.Courts = append(observations.Courts, estimate)
	}
	return observations
}

// distractor is something that looks like a ball for a while: a part of athlete, or else a still object at position.
type distractor struct {
	athlete *Athlete
	// position is in fractions of the athlete's box when there is one.
	position      r2.Vec
	confidence    float64
	endFrameIndex int
}

func (m *Match) observeBalls() []observation.BallCandidate {
	s, view := newSampler(m.Config.Seed, ballStream), &m.Config.Calibration.Camera
	var candidates []observation.BallCandidate
	var distractors []distractor
	isLost := make([]bool, len(m.Balls))
	for frameIndex := range m.DurationMs * observation.FrameRate / 1000 {
		timeMs, firstIndex := observation.GetFrameTimeMs(frameIndex), len(candidates)
		addCandidate := func(position r2.Vec, radius, confidence float64) {
			if position = r2.Add(position, r2.Vec{X: s.drawNoise(ballNoise), Y: s.drawNoise(ballNoise)}); FrameSize.Contains(position) {
				candidates = append(candidates, observation.BallCandidate{
					TimeMs: timeMs, Position: position, Radius: radius * s.drawBetween(0.8, 1.2), Confidence: confidence,
				})
			}
		}
		for index, ball := range m.Balls {
			center, isPresent := ball.GetPosition(timeMs)
			if !isPresent {
				continue
			}
			if isLost[index] = s.drawLoss(isLost[index]); !isLost[index] {
				position, _ := view.Project(center)
				addCandidate(position, BallRadiusMeters*view.GetScale(center), s.drawConfidence(!s.isDrawn(weakBallShare)))
			}
		}

		distractors = m.updateDistractors(s, distractors, frameIndex)
		for _, distractor := range distractors {
			position := distractor.position
			if athlete := distractor.athlete; athlete != nil {
				box := athlete.projectBox(athlete.GetState(timeMs), view)
				position = r2.Vec{X: box.Left + position.X*box.Width(), Y: box.Top + position.Y*box.Height()}
			}
			addCandidate(position, 0.005, distractor.confidence)
		}
		slices.SortFunc(candidates[firstIndex:], func(a, b observation.BallCandidate) int { return cmp.Compare(b.Confidence, a.Confidence) })
	}
	return candidates
}

// drawLoss advances a two-state Markov chain that is lost for ballMissRate of the time.
func (s sampler) drawLoss(wasLost bool) bool {
	if wasLost {
		return !s.isDrawn(1 / meanMissFrameCount)
	}
	return s.isDrawn(ballMissRate / (1 - ballMissRate) / meanMissFrameCount)
}

func (s sampler) drawConfidence(isStrong bool) float64 {
	if isStrong {
		return s.drawBetween(strongConfidence, 1)
	}
	// Most weak candidates are barely above the threshold.
	fraction := s.random.Float64()
	return minConfidence + (strongConfidence-minConfidence)*fraction*fraction
}

// updateDistractors replaces the distractors that have ended at frameIndex with new heads, shoes and still objects.
func (m *Match) updateDistractors(s sampler, distractors []distractor, frameIndex int) []distractor {
	const meanFrameCount, falseBallRate = 5, strongFalseBallRate + weakFalseBallRate
	distractors = slices.DeleteFunc(distractors, func(distractor distractor) bool { return distractor.endFrameIndex <= frameIndex })
	if !s.isDrawn(falseBallRate / meanFrameCount) {
		return distractors
	}
	added := distractor{
		position:      FrameSize.FromFractions(s.random.Float64(), s.random.Float64()),
		confidence:    s.drawConfidence(s.isDrawn(strongFalseBallRate / falseBallRate)),
		endFrameIndex: frameIndex + 1 + int((meanFrameCount-0.5)*s.random.ExpFloat64()),
	}
	if s.isDrawn(0.7) {
		added.athlete = m.Athletes[s.random.IntN(len(m.Athletes))]
		added.position = []r2.Vec{{X: 0.5, Y: 0.06}, {X: 0.2, Y: 0.96}, {X: 0.8, Y: 0.96}}[s.random.IntN(3)]
	}
	return append(distractors, added)
}
