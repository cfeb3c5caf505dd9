package play

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/tracking"
)

var halves = [...]camera.Half{camera.NearHalf, camera.FarHalf}

func getHalfIndex(half camera.Half) int { return int(half+1) / 2 }

// player is a tracked player at one time.
type player struct {
	track *tracking.Track
	tracking.Sample
	// cameraShift converts a stabilized position to the frame of Box.
	cameraShift r2.Vec
}

func (p *player) canBeIn(half camera.Half) bool { return p.track.Half != half.Opposite() }

// getBoxDeviation returns the error in metres of a box that is interpolated across missed detections.
func (p *player) getBoxDeviation() float64 {
	// With no missed detection, DetectionOffsetMs is at most regularOffsetMs.
	const regularOffsetMs, deviationPerSecond, maxDeviation = 100, 2, 0.8
	return min(deviationPerSecond*float64(max(p.DetectionOffsetMs-regularOffsetMs, 0))/1000, maxDeviation)
}

// reachEvidence holds, by half index, the likelihood ratio of a touch by that half's team against no touch. It is 1 when
// no player is tracked.
type reachEvidence [len(halves)]float64

// measureReach sets the reach of each sample of contact.
func (s *scene) measureReach(contact *Contact) {
	var playerCounts [len(halves)]float64
	if s.recording.IsObservable(contact.time, contact.imagePosition) {
		for player := range s.iteratePlayers(contact.time) {
			for halfIndex, half := range halves {
				if !player.canBeIn(half) {
					continue
				}
				playerCounts[halfIndex]++
				for index := range contact.samples {
					sample := &contact.samples[index]
					sample.reach[halfIndex] = max(sample.reach[halfIndex], player.getReachProbability(contact, sample.position, 0))
				}
			}
		}
	}
	// maxCoverage is the share of touching players that are tracked, and chanceProbability the mean reach with no touch.
	const maxCoverage, chanceProbability = 0.9, 0.35
	for halfIndex, playerCount := range playerCounts {
		coverage := maxCoverage * min(playerCount/float64(s.discipline.PlayerCount()), 1)
		for index := range contact.samples {
			reach := &contact.samples[index].reach[halfIndex]
			*reach = 1 - coverage + coverage**reach/chanceProbability
		}
	}
}

// getReachProbability compares the ball at position with the player's box in the image, and with the player's range.
// boxDeviation is the error of the box in metres.
func (p *player) getReachProbability(contact *Contact, position vectorMeasurement, boxDeviation float64) float64 {
	const armLength, playerHeight = 0.55, 1.7
	segment, ball := contact.getSegment(), position.getValue()
	scale := segment.calibration.GetScale(ball)
	inFrame := r2.Add(contact.imagePosition, p.cameraShift)
	lateralError := (inFrame.X - p.Box.Center().X) / scale
	heightAboveBox, depthBelowBox := (p.Box.Top-inFrame.Y)/scale, (inFrame.Y-p.Box.Bottom)/scale
	verticalError := max(heightAboveBox-armLength, depthBelowBox+2*ballRadius, 0)
	lateralVariance, verticalVariance := getReachVariances(boxDeviation)
	squaredError := lateralError*lateralError/lateralVariance + verticalError*verticalError/verticalVariance
	if p.HasPosition && segment.isCalibrated {
		getRange := func(point r3.Vec) float64 {
			offset := r3.Sub(point, segment.calibration.Position)
			return math.Sqrt(offset.X*offset.X + offset.Y*offset.Y)
		}
		const playerVariance = 1
		rangeError := getRange(ball) - getRange(p.Position)
		squaredError += rangeError * rangeError / (playerVariance + position.getRangeVariance())
	} else {
		sizeError := math.Log(p.Box.Height()/scale/playerHeight) / 0.3
		squaredError += sizeError * sizeError
	}
	tail := 1 + squaredError/6
	return 1 / (tail * tail * tail)
}

// getReachVariances returns the variances of a touched ball's offset from the middle of a box, and beyond its player's
// vertical reach, in square metres.
func getReachVariances(boxDeviation float64) (lateral, vertical float64) {
	const lateralDeviation, verticalDeviation = 0.55, 0.3
	boxVariance := boxDeviation * boxDeviation
	return lateralDeviation*lateralDeviation + boxVariance, verticalDeviation*verticalDeviation + boxVariance
}

// findToucher returns the player of half who most likely met the ball at position. ok is false when none can reach it.
func (s *scene) findToucher(contact *Contact, position vectorMeasurement, half camera.Half) (toucher player, ok bool) {
	const minProbability = 0.1
	var bestDensity float64
	for candidate := range s.iteratePlayers(contact.time) {
		// An undetected player can be in a larger area, and is less likely to be at any one point of it.
		boxDeviation := candidate.getBoxDeviation()
		probability := candidate.getReachProbability(contact, position, boxDeviation)
		lateralVariance, verticalVariance := getReachVariances(boxDeviation)
		density := probability / math.Sqrt(lateralVariance*verticalVariance)
		if candidate.canBeIn(half) && probability > minProbability && density > bestDensity {
			toucher, bestDensity, ok = candidate, density, true
		}
	}
	return toucher, ok
}

// findBlockers returns toucher and up to two teammates who stand shoulder to shoulder with toucher at the net.
func (s *scene) findBlockers(toucher player, time float64) []*tracking.Track {
	const maxBlockerCount, maxSpacing, maxDepthDifference = 3, 1.5, 0.8
	blockers := []*tracking.Track{toucher.track}
	for candidate := range s.iteratePlayers(time) {
		isTeammate := candidate.track != toucher.track && candidate.track.Half == toucher.track.Half
		offset := r3.Sub(candidate.Position, toucher.Position)
		isAdjacent := candidate.HasPosition && math.Abs(offset.X) < maxSpacing && math.Abs(offset.Y) < maxDepthDifference
		if isTeammate && isAdjacent && len(blockers) < maxBlockerCount {
			blockers = append(blockers, candidate.track)
		}
	}
	return blockers
}
