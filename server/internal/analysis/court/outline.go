package court

import (
	"errors"
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	// maxOutlineError is how far, in image units, a point dragged by a finger may lie from the fitted court.
	maxOutlineError         = 0.05
	maxCameraDistanceMeters = 100
)

// ErrImpossibleOutline reports points that no camera above a court of the given dimensions could see.
var ErrImpossibleOutline = errors.New("the outline does not match a volleyball court")

// outlineKeypointIndices lists, for each view, the keypoints of Outline.Corners and then of Outline.NetTop.
var outlineKeypointIndices = [...][6]int{
	camera.EndLineView: {0, 1, 9, 8, 10, 11},
	camera.SideView:    {8, 0, 1, 9, 11, 10},
}

// Outline is a court that a person marked, in image units. Points may lie outside the frame.
type Outline struct {
	// Corners run bottom-left, bottom-right, top-right, top-left.
	Corners [4]r2.Vec
	// NetTop holds the top of the net above each sideline: left then right, or in a side view far then near.
	NetTop [2]r2.Vec
}

// FitOutline returns the calibration that best matches outline, or ErrImpossibleOutline.
func FitOutline(outline Outline, frameSize observation.FrameSize, dimensions camera.Court) (*camera.Calibration, error) {
	positions := append(outline.Corners[:], outline.NetTop[:]...)
	var best parameters
	bestError := math.Inf(1)
	for view, indices := range outlineKeypointIndices {
		marked := evidence{frameSize: frameSize, dimensions: dimensions, estimateCount: 1}
		for order, index := range indices {
			marked.keypoints = append(marked.keypoints, keypointMeasurement{index: index, position: positions[order], probability: 1})
		}
		// Every marked point counts, so the stage that ignores outliers is omitted.
		values := marked.fitKeypoints(camera.View(view), keypointSchedule[:1])
		projection := newProjection(new(marked.getCalibration(values)))
		var maxError float64
		for _, keypoint := range marked.keypoints {
			maxError = max(maxError, r2.Norm(r2.Sub(projection.keypoints[keypoint.index], keypoint.position)))
		}
		if maxError < bestError {
			best, bestError = values, maxError
		}
	}
	if bestError > maxOutlineError || math.Hypot(best[positionX], best[positionY]) > maxCameraDistanceMeters {
		return nil, ErrImpossibleOutline
	}
	calibration := best.normalize().toCalibration(frameSize, dimensions)
	calibration.Confidence = 1
	return &calibration, nil
}
