package perception

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

const (
	maxCropsPerFrame = 4
	// minCropPriority leaves the budget unspent when every number is known or hidden.
	minCropPriority = 0.35
	// minJerseyBoxPixels is the box height under which digits are too small to read.
	minJerseyBoxPixels = 36
	// maxLinkDistance is how far a person moves between two frames, in box heights.
	maxLinkDistance = 0.5
	// initialUnreadCount makes a person who has just appeared due for a crop.
	initialUnreadCount = 6.0
	// baseLegibility is the chance of a read after a crop that showed no number.
	baseLegibility = 0.07
	// Evidence fades slowly while a person is alone, and quickly in an overlap, where tracking can swap people.
	evidenceRetention        = 0.97
	overlapEvidenceRetention = 0.8
	minOverlapRatio          = 0.3
	evidenceWeight           = 10.0
	offCourtWeight           = 0.1
	// nearBallWeight favors those who may have touched the ball, and fades by ballInterestRetention per frame.
	nearBallWeight        = 3.0
	ballInterestRetention = 0.93
	// nearBallDistance is measured from the head, in box heights.
	nearBallDistance = 0.45
)

// frameContext is what the choice of crops knows about a frame besides its detections.
type frameContext struct {
	widthPixels int
	isOnCourt   func(observation.Box) bool
	recentBalls []observation.BallCandidate
}

// personState is what the choice of crops knows about one person. It passes to the nearest box of the next frame.
type personState struct {
	box observation.Box
	// unreadCount counts the frames since the last crop.
	unreadCount    float64
	lastConfidence float64
	// evidence is a decaying count of confident reads.
	evidence     float64
	ballInterest float64
	priority     float64
}

// cropScheduler spends a few jersey crops per frame on the players whose number is unknown and likely to be visible.
type cropScheduler struct {
	states, previousStates []personState
	chosenIndices          []int
}

func (scheduler *cropScheduler) startBlock() { scheduler.states = scheduler.states[:0] }

// startFrame makes the states parallel to detections and updates their priorities.
func (scheduler *cropScheduler) startFrame(detections []observation.PlayerDetection, frame frameContext) {
	scheduler.previousStates, scheduler.states = scheduler.states, scheduler.previousStates[:0]
	for index, detection := range detections {
		box := detection.Box
		state := scheduler.findPreviousState(box)
		state.box = box
		state.unreadCount++
		state.evidence *= evidenceRetention
		if isOverlapped(detections, index) {
			state.evidence *= overlapEvidenceRetention
		}
		state.ballInterest *= ballInterestRetention
		if isNearBall(box, frame.recentBalls) {
			state.ballInterest = 1
		}

		legibility := (baseLegibility + state.lastConfidence) * detection.Confidence
		state.priority = state.unreadCount * legibility * (1 + nearBallWeight*state.ballInterest) / (1 + evidenceWeight*state.evidence*state.evidence)
		if box.Height()*float64(frame.widthPixels) < minJerseyBoxPixels {
			state.priority = 0
		} else if !frame.isOnCourt(box) {
			state.priority *= offCourtWeight + (1-offCourtWeight)*state.ballInterest
		}
		scheduler.states = append(scheduler.states, state)
	}
}

func (scheduler *cropScheduler) findPreviousState(box observation.Box) personState {
	state, nearestDistance := personState{unreadCount: initialUnreadCount}, maxLinkDistance*box.Height()
	for _, previous := range scheduler.previousStates {
		distance := r2.Norm(r2.Sub(previous.box.Center(), box.Center())) + math.Abs(previous.box.Height()-box.Height())/2
		if distance < nearestDistance {
			state, nearestDistance = previous, distance
		}
	}
	return state
}

// chooseCrops returns the indices of the detections to read. The next call overwrites them.
func (scheduler *cropScheduler) chooseCrops() []int {
	indices := scheduler.chosenIndices[:0]
	for index, state := range scheduler.states {
		if state.priority >= minCropPriority {
			indices = append(indices, index)
		}
	}
	slices.SortStableFunc(indices, func(first, second int) int {
		return cmp.Compare(scheduler.states[second].priority, scheduler.states[first].priority)
	})
	scheduler.chosenIndices = indices
	return indices[:min(len(indices), maxCropsPerFrame)]
}

func (scheduler *cropScheduler) recordRead(index int, read observation.JerseyRead) {
	state := &scheduler.states[index]
	state.unreadCount, state.lastConfidence = 0, read.Confidence
	state.evidence += math.Pow(read.Confidence, 6)
}

func isOverlapped(detections []observation.PlayerDetection, index int) bool {
	box := detections[index].Box
	for otherIndex, other := range detections {
		if otherIndex != index && box.IntersectionArea(other.Box) > minOverlapRatio*box.Area() {
			return true
		}
	}
	return false
}

func isNearBall(box observation.Box, balls []observation.BallCandidate) bool {
	return slices.ContainsFunc(balls, func(ball observation.BallCandidate) bool {
		return ball.Confidence >= 0.7 && r2.Norm(r2.Sub(ball.Position, box.TopCenter())) < nearBallDistance*box.Height()
	})
}
