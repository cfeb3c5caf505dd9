package court

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	// pixelsPerUnit converts image units to pixels of the court network's input, the unit of every residual.
	pixelsPerUnit = 640
	// networkWeight is the inverse variance, per square pixel, of a confident keypoint or line point. It is low because
	// the errors of neighboring points are correlated.
	networkWeight          = 0.15
	maxPooledEstimateCount = 8
	// trackedDeviation is how far the fixed parameters of a panning camera drift between two poses.
	trackedDeviation = 0.03
	// heightDeviationRatio is the scatter of box heights between players and postures.
	heightDeviationRatio = 0.08
	// maxIndependentPeopleCount limits the weight of the people, whose boxes repeat the same few players.
	maxIndependentPeopleCount = 40
)

// keypointMeasurement is one visible keypoint of one estimate.
type keypointMeasurement struct {
	index       int
	position    r2.Vec
	probability float64
}

// evidence is everything observed from one camera pose. Its estimates together weigh as much as one.
type evidence struct {
	frameSize        observation.FrameSize
	dimensions       camera.Court
	courtProbability float64
	keypoints        []keypointMeasurement
	linePoints       []observation.LinePoint
	estimateCount    int
	people           []observation.Box
	// previous, if not nil, is a fit whose position, lens distortion and scene are taken as known.
	previous *parameters
}

// lossScales holds the scales in pixels of the Cauchy losses. A line scale of 0 omits the line points and the people.
type lossScales struct {
	keypoint, line float64
}

// newEvidence pools estimates of one camera pose, with the keypoints that assume view.
func newEvidence(observations *observation.Range, dimensions camera.Court, estimates []observation.CourtEstimate, view camera.View) *evidence {
	result := &evidence{
		frameSize:     observations.FrameSize,
		dimensions:    dimensions,
		estimateCount: min(len(estimates), maxPooledEstimateCount),
		people:        samplePeople(observations, estimates[0].StartMs, estimates[len(estimates)-1].EndMs),
	}
	for sampleIndex := range result.estimateCount {
		estimate := &estimates[(2*sampleIndex+1)*len(estimates)/(2*result.estimateCount)]
		result.courtProbability += estimate.CourtProbability / float64(result.estimateCount)
		for index, keypoint := range getViewKeypoints(estimate, view) {
			if keypoint.IsVisible {
				result.keypoints = append(result.keypoints, keypointMeasurement{index, keypoint.Position, keypoint.Probability})
			}
		}
		result.linePoints = append(result.linePoints, estimate.LinePoints...)
	}
	return result
}

func getViewKeypoints(estimate *observation.CourtEstimate, view camera.View) *[observation.CourtKeypointCount]observation.CourtKeypoint {
	if view == camera.SideView {
		return &estimate.SideKeypoints
	}
	return &estimate.EndLineKeypoints
}

func (evidence *evidence) getCalibration(values parameters) camera.Calibration {
	return values.toCalibration(evidence.frameSize, evidence.dimensions)
}

func (evidence *evidence) appendResiduals(residuals []float64, values parameters, scales lossScales) []float64 {
	for _, prior := range priors {
		residuals = append(residuals, (values[prior.index]-prior.mean)/prior.deviation)
	}
	if evidence.previous != nil {
		for _, index := range [...]int{positionX, positionY, positionZ, distortion, netHeight, playerHeight} {
			residuals = append(residuals, (values[index]-evidence.previous[index])/trackedDeviation)
		}
	}
	calibration := evidence.getCalibration(values)
	projection := newProjection(&calibration)
	scale := math.Sqrt(networkWeight / float64(evidence.estimateCount))
	for _, keypoint := range evidence.keypoints {
		offset := r2.Scale(pixelsPerUnit, r2.Sub(projection.keypoints[keypoint.index], keypoint.position))
		factor := scale * math.Sqrt(keypoint.probability) * getCauchyFactor(r2.Norm2(offset), scales.keypoint)
		residuals = append(residuals, factor*offset.X, factor*offset.Y)
	}
	if scales.line == 0 {
		return residuals
	}
	for _, point := range evidence.linePoints {
		distance := projection.measureLineDistance(point)
		residuals = append(residuals, scale*point.Probability*distance*getCauchyFactor(distance*distance, scales.line))
	}
	peopleScale := math.Sqrt(maxIndependentPeopleCount / float64(max(len(evidence.people), maxIndependentPeopleCount)))
	for _, box := range evidence.people {
		deviation := (values[playerHeight]*measureInverseHeight(&calibration.Camera, box) - 1) / heightDeviationRatio
		residuals = append(residuals, peopleScale*deviation*getCauchyFactor(deviation*deviation, 2))
	}
	return residuals
}

// getCauchyFactor returns the factor that turns a residual into one whose square is the Cauchy loss.
func getCauchyFactor(squaredResidual, scale float64) float64 {
	ratio := squaredResidual/(scale*scale) + 1e-9
	return math.Sqrt(math.Log1p(ratio) / ratio)
}

// projection is the court model in the image.
type projection struct {
	lens      *camera.Camera
	keypoints [observation.CourtKeypointCount]r2.Vec
	// lines holds the homogeneous coefficients of Lines in undistorted coordinates around the principal point.
	lines [len(Lines)]r3.Vec
}

func newProjection(calibration *camera.Calibration) projection {
	result := projection{lens: &calibration.Camera}
	points := GetKeypoints(calibration.Court)
	for index, point := range points {
		result.keypoints[index], _ = calibration.Project(point)
	}
	for index, line := range Lines {
		normal := r3.Cross(calibration.ToCameraFrame(points[line.StartIndex]), calibration.ToCameraFrame(points[line.EndIndex]))
		result.lines[index] = r3.Vec{X: normal.X, Y: normal.Y, Z: normal.Z * calibration.FocalLength}
	}
	return result
}

// measureLineDistance returns the signed distance in pixels from point to the nearest line of its class. Under the
// division model a line is a circle, whose distance is approximated to first order.
func (projection *projection) measureLineDistance(point observation.LinePoint) float64 {
	offset, k := r2.Sub(point.Position, projection.lens.PrincipalPoint), projection.lens.Distortion
	nearest := math.Inf(1)
	for index, line := range projection.lines {
		if Lines[index].Class != point.Class {
			continue
		}
		gradient := r2.Vec{X: line.X + 2*k*line.Z*offset.X, Y: line.Y + 2*k*line.Z*offset.Y}
		distance := (line.X*offset.X + line.Y*offset.Y + line.Z*(1+k*r2.Norm2(offset))) / math.Sqrt(r2.Norm2(gradient)+1e-18)
		if math.Abs(distance) < math.Abs(nearest) {
			nearest = distance
		}
	}
	return pixelsPerUnit * nearest
}
