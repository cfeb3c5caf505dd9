package camera

import (
	"math"
	"sort"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"
)

// View is the camera's position relative to the court. A corner view counts as the nearer of the two.
type View uint8

// The views.
const (
	EndLineView View = iota
	SideView
)

// Half is one half of the court, relative to the camera. Its value is the sign of y.
type Half int8

// The halves. In a side view, NearHalf is the left half and FarHalf the right one.
const (
	NearHalf    Half = -1
	UnknownHalf Half = 0
	FarHalf     Half = 1
)

// GetHalf returns the half that contains a court point.
func GetHalf(point r3.Vec) Half {
	if point.Y < 0 {
		return NearHalf
	}
	return FarHalf
}

// Opposite returns the half across the net. UnknownHalf stays unknown.
func (half Half) Opposite() Half { return -half }

// GetName returns "near" or "far" in an end-line view, "left" or "right" in a side view, and "" for UnknownHalf.
func (half Half) GetName(view View) string {
	names := [...]string{"near", "", "far"}
	if view == SideView {
		names = [...]string{"left", "", "right"}
	}
	return names[half-NearHalf]
}

// Court holds a court's dimensions in metres.
type Court struct {
	HalfWidth, HalfLength, NetHeight float64
}

// defaultNetHeightMeters lies between the women's and the men's net. A calibration holds the fitted height.
const defaultNetHeightMeters = 2.35

// NewIndoorCourt returns the 18 × 9 m court.
func NewIndoorCourt() Court {
	return Court{HalfWidth: 4.5, HalfLength: 9, NetHeight: defaultNetHeightMeters}
}

// NewBeachCourt returns the 16 × 8 m court.
func NewBeachCourt() Court {
	return Court{HalfWidth: 4, HalfLength: 8, NetHeight: defaultNetHeightMeters}
}

// GetDistanceOutside returns the horizontal distance in metres from the court to point, or 0 inside the lines.
func (court Court) GetDistanceOutside(point r3.Vec) float64 {
	return math.Hypot(max(math.Abs(point.X)-court.HalfWidth, 0), max(math.Abs(point.Y)-court.HalfLength, 0))
}

// Calibration is a camera and the court that it films.
type Calibration struct {
	Camera
	Court Court
	View  View
	// Confidence is from 0 to 1.
	Confidence float64
}

// ProjectCorners returns the court's bottom-left, bottom-right, top-right and top-left corners in the image.
func (calibration *Calibration) ProjectCorners() [4]r2.Vec {
	x, y := calibration.Court.HalfWidth, calibration.Court.HalfLength
	points := [4]r3.Vec{{X: -x, Y: -y}, {X: x, Y: -y}, {X: x, Y: y}, {X: -x, Y: y}}
	if calibration.View == SideView {
		points = [4]r3.Vec{points[1], points[2], points[3], points[0]}
	}
	var corners [4]r2.Vec
	for index, point := range points {
		corners[index], _ = calibration.Project(point)
	}
	return corners
}

// Timeline holds the calibration at each time of a video. Its zero value has none.
type Timeline struct {
	// View is the most probable view, which is known even when no calibration is trustworthy.
	View View
	// Segments are ordered by time. A camera shift starts a new one.
	Segments []Segment
}

// Segment is the time from StartMs up to the next segment, during which the camera is fixed.
type Segment struct {
	StartMs int
	// Calibration is nil when the segment has no trustworthy court.
	Calibration *Calibration
}

// NewFixedTimeline returns the timeline of a camera that never moves.
func NewFixedTimeline(calibration *Calibration) Timeline {
	return Timeline{View: calibration.View, Segments: []Segment{{Calibration: calibration}}}
}

// GetCalibration returns the calibration at timeMs, or nil when there is no trustworthy court.
func (timeline Timeline) GetCalibration(timeMs int) *Calibration {
	if len(timeline.Segments) == 0 {
		return nil
	}
	next := sort.Search(len(timeline.Segments), func(index int) bool { return timeline.Segments[index].StartMs > timeMs })
	return timeline.Segments[max(next-1, 0)].Calibration
}
