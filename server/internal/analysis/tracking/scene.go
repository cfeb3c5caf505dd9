package tracking

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	typicalHeightMeters = 1.75
	// maxBoxHeightMeters allows for a tall player with raised arms.
	maxBoxHeightMeters = 2.3
	minBoxSizeMeters   = 0.7
	// The free zone, in which players are tracked, extends this far beyond the lines.
	sideZoneMeters = 4
	endZoneMeters  = 9
	// maxAirborneMs is the duration of a jump.
	maxAirborneMs   = 800
	frameEdgeMargin = 0.005
)

// scene relates boxes to the court.
type scene struct {
	timeline  camera.Timeline
	frameSize observation.FrameSize
	// medianX and medianHeight describe a box at the net, for times without a calibration.
	medianX, medianHeight float64
}

func newScene(observations *observation.Range, timeline camera.Timeline) *scene {
	const maxSampledFrameCount, minConfidence = 500, 0.6
	result := &scene{timeline: timeline, frameSize: observations.FrameSize}
	var xs, heights []float64
	frames := observations.PlayerFrames
	for index := 0; index < len(frames); index += len(frames)/maxSampledFrameCount + 1 {
		for _, detection := range frames[index].Detections {
			if detection.Confidence >= minConfidence {
				xs, heights = append(xs, detection.Box.Center().X), append(heights, detection.Box.Height())
			}
		}
	}
	if len(xs) > 0 {
		result.medianX, result.medianHeight = getQuantile(xs, 0.5), getQuantile(heights, 0.5)
	}
	return result
}

// locateBox returns the floor point under a person, from one frame alone.
func (scene *scene) locateBox(calibration *camera.Calibration, box observation.Box) r3.Vec {
	return getFloorPoint(calibration, box, scene.measureDistance(calibration, box))
}

func (scene *scene) isInFreeZone(calibration *camera.Calibration, box observation.Box) bool {
	position := scene.locateBox(calibration, box)
	return math.Abs(position.X) <= calibration.Court.HalfWidth+sideZoneMeters &&
		math.Abs(position.Y) <= calibration.Court.HalfLength+endZoneMeters &&
		getBoxSize(box) >= minBoxSizeMeters*calibration.GetScale(position)
}

// measureDistance returns the horizontal distance in metres from the camera to the person in box. Feet that are hidden
// or in the air overstate it, so it is capped at the distance at which the box would be impossibly tall.
func (scene *scene) measureDistance(calibration *camera.Calibration, box observation.Box) float64 {
	footSlope, headSlope := calibration.GetDownwardSlope(box.BottomCenter()), calibration.GetDownwardSlope(box.TopCenter())
	cameraHeight := calibration.Position.Z
	distance := maxBoxHeightMeters / max(footSlope-headSlope, 1e-3)
	if footSlope > 0 {
		distance = min(distance, cameraHeight/footSlope)
	}
	// From well above head height, the head locates a person whose feet are below the frame.
	if box.Bottom > scene.frameSize.Extent().Y-frameEdgeMargin && cameraHeight > typicalHeightMeters+1 && headSlope > 0 {
		distance = min(distance, (cameraHeight-typicalHeightMeters)/headSlope)
	}
	return distance
}

func getFloorPoint(calibration *camera.Calibration, box observation.Box, distance float64) r3.Vec {
	ray := calibration.GetRay(box.Center())
	scale := distance / math.Sqrt(ray.X*ray.X+ray.Y*ray.Y)
	return r3.Vec{X: calibration.Position.X + scale*ray.X, Y: calibration.Position.Y + scale*ray.Y}
}

// locateSamples returns a sample for each detection of one person.
func (scene *scene) locateSamples(detections []detection) []Sample {
	samples, distances := make([]Sample, len(detections)), make([]float64, len(detections))
	for index, detection := range detections {
		samples[index], distances[index] = Sample{TimeMs: detection.timeMs, Box: detection.Box}, math.Inf(1)
		if calibration := scene.timeline.GetCalibration(detection.timeMs); calibration != nil {
			distances[index] = scene.measureDistance(calibration, detection.Box)
		}
	}
	// A morphological opening removes the brief peaks that jumps cause and keeps steady approaches and retreats.
	distances = filterWindows(samples, filterWindows(samples, distances, slices.Min), slices.Max)
	for index := range samples {
		sample := &samples[index]
		if calibration := scene.timeline.GetCalibration(sample.TimeMs); calibration != nil {
			sample.Position, sample.HasPosition = getFloorPoint(calibration, sample.Box, distances[index]), true
		}
	}
	return samples
}

// filterWindows reduces the values in a window of maxAirborneMs around each sample.
func filterWindows(samples []Sample, values []float64, reduce func([]float64) float64) []float64 {
	filtered := make([]float64, len(values))
	startIndex, endIndex := 0, 0
	for index, sample := range samples {
		for samples[startIndex].TimeMs < sample.TimeMs-maxAirborneMs/2 {
			startIndex++
		}
		for endIndex < len(samples) && samples[endIndex].TimeMs <= sample.TimeMs+maxAirborneMs/2 {
			endIndex++
		}
		filtered[index] = reduce(values[startIndex:endIndex])
	}
	return filtered
}

// measureHeight returns the standing height in metres, or 0 without a calibration.
func (scene *scene) measureHeight(samples []Sample) float64 {
	// Players crouch for most of a rally, so the standing height lies above the median.
	const standingQuantile = 0.7
	var heights []float64
	for _, sample := range samples {
		if sample.HasPosition {
			heights = append(heights, scene.timeline.GetCalibration(sample.TimeMs).GetHeightAbove(sample.Position, sample.Box.TopCenter()))
		}
	}
	if len(heights) == 0 {
		return 0
	}
	return getQuantile(heights, standingQuantile)
}
