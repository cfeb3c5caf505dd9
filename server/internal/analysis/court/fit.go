package court

import (
	"math"
	"slices"
	"sync"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	// minTrustedConfidence lies above the 0.17 that pictures without a court reach.
	minTrustedConfidence = 0.2
	// unconfirmedRatio scales the confidence of a fit that too few people confirm.
	unconfirmedRatio = 0.5
	// inlierPixels is the distance within which a line point supports a fit.
	inlierPixels = 4
	// agreementPixels is the distance at which a keypoint's support is halved.
	agreementPixels = 8
	// minKeypointCount is the number of keypoints under which support is too sparse to count in full.
	minKeypointCount = 6
	// minPeopleCount is the number of boxes from which the people confirm or contradict a fit.
	minPeopleCount = 12
)

var (
	// keypointSchedule converges from any initial camera, and then ignores outliers.
	keypointSchedule = []lossScales{{keypoint: 100}, {keypoint: 6}}
	lineSchedule     = []lossScales{{keypoint: 5, line: 6}, {keypoint: 4, line: 2}}
	initialYaws      = []float64{-0.6, 0, 0.6}
	// omittedKeypointSets yield the hypotheses. The network can mistake another sport's line for an end line, an attack
	// line or a sideline, which moves all keypoints on that line together.
	omittedKeypointSets = [][]int{
		{}, {0, 1}, {8, 9}, {0, 1, 2, 3}, {6, 7, 8, 9}, {2, 3, 6, 7}, {0, 2, 4, 6, 8}, {1, 3, 5, 7, 9}, {10, 11},
	}
)

// fit is one camera hypothesis.
type fit struct {
	values     parameters
	cost       float64
	confidence float64
}

func (fit fit) isTrusted() bool { return fit.confidence >= minTrustedConfidence }

// searchCamera returns the hypothesis that best explains the keypoints, the lines and the people together.
func (evidence *evidence) searchCamera(view camera.View) fit {
	candidates := slices.Repeat([]fit{{cost: math.Inf(1)}}, len(omittedKeypointSets))
	var group sync.WaitGroup
	for index, omitted := range omittedKeypointSets {
		subset := *evidence
		subset.keypoints = slices.DeleteFunc(slices.Clone(evidence.keypoints), func(keypoint keypointMeasurement) bool {
			return slices.Contains(omitted, keypoint.index)
		})
		if len(omitted) > 0 && len(subset.keypoints) == len(evidence.keypoints) {
			continue
		}
		group.Go(func() { candidates[index] = evidence.refineCamera(subset.fitKeypoints(view, keypointSchedule)) })
	}
	group.Wait()

	best := fit{cost: math.Inf(1)}
	for _, candidate := range candidates {
		if candidate.cost < best.cost {
			best = candidate
		}
	}
	return best
}

func (evidence *evidence) fitKeypoints(view camera.View, schedule []lossScales) parameters {
	best := fit{cost: math.Inf(1)}
	for _, initialYaw := range initialYaws {
		if view == camera.SideView {
			initialYaw += math.Pi / 2
		}
		if candidate := evidence.runSchedule(newInitialParameters(initialYaw), schedule); candidate.cost < best.cost {
			best = candidate
		}
	}
	return best.values
}

// trackCamera fits a camera that has turned or zoomed but stayed where it was.
func (evidence *evidence) trackCamera(previous parameters) fit {
	anchored := *evidence
	anchored.previous = &previous
	return anchored.refineCamera(anchored.runSchedule(previous, keypointSchedule[1:]).values)
}

// refineCamera fits all evidence from a camera that is already close.
func (evidence *evidence) refineCamera(values parameters) fit {
	result := evidence.runSchedule(values, lineSchedule)
	result.confidence = evidence.measureConfidence(result.values)
	return result
}

func (evidence *evidence) runSchedule(values parameters, schedule []lossScales) fit {
	result := fit{values: values}
	for _, scales := range schedule {
		result.values, result.cost = minimizeResiduals(func(residuals []float64, candidate parameters) []float64 {
			return evidence.appendResiduals(residuals, candidate, scales)
		}, result.values)
	}
	return result
}

// measureConfidence returns the share of the network's output that agrees with values, or 0 when the people, whom the
// court network does not see, contradict them.
func (evidence *evidence) measureConfidence(values parameters) float64 {
	calibration := evidence.getCalibration(values)
	projection := newProjection(&calibration)
	confidence := evidence.courtProbability * evidence.measureLineSupport(&projection) * evidence.measureKeypointSupport(&projection)
	hasPeople := len(evidence.people) >= minPeopleCount
	switch {
	case hasPeople && !summarizePeople(&calibration, evidence.people).isPlausible():
		return 0
	case hasPeople || evidence.previous != nil:
		return confidence
	default:
		return unconfirmedRatio * confidence
	}
}

func (evidence *evidence) measureLineSupport(projection *projection) float64 {
	var inlierWeight, totalWeight float64
	for _, point := range evidence.linePoints {
		totalWeight += point.Probability
		if math.Abs(projection.measureLineDistance(point)) < inlierPixels {
			inlierWeight += point.Probability
		}
	}
	return inlierWeight / max(totalWeight, 1)
}

// measureKeypointSupport averages over the keypoints that the network or the fit puts inside the frame.
func (evidence *evidence) measureKeypointSupport(projection *projection) float64 {
	var isMeasured [observation.CourtKeypointCount]bool
	var support float64
	for _, keypoint := range evidence.keypoints {
		isMeasured[keypoint.index] = true
		distance := pixelsPerUnit * r2.Norm(r2.Sub(projection.keypoints[keypoint.index], keypoint.position)) / agreementPixels
		support += keypoint.probability / (1 + distance*distance)
	}
	keypointCount := 0
	for index, position := range projection.keypoints {
		if isMeasured[index] || evidence.frameSize.Contains(position) {
			keypointCount++
		}
	}
	return support / float64(evidence.estimateCount*max(keypointCount, minKeypointCount))
}
