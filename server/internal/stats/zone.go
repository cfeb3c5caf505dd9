package stats

import "rallyline/server/internal/volleyball"

// Direction is the course of an attack, by thirds of the court's width.
type Direction string

// The attack directions.
const (
	// DirectionCross ends in an outer third other than the one that it started in.
	DirectionCross Direction = "cross"
	// DirectionMiddle ends in the middle third.
	DirectionMiddle Direction = "middle"
	// DirectionLine stays in its outer third.
	DirectionLine Direction = "line"
)

// minimumDirectionTargetY is about 0.9 m beyond the net. A ball that the net or the block stopped has not left its lane,
// wherever it was aimed.
const minimumDirectionTargetY = 0.55

var (
	directions = []Direction{DirectionCross, DirectionMiddle, DirectionLine}
	// attackZones are the acting team's zones in reading order, with the net at the top.
	attackZones = []int{4, 3, 2, 5, 6, 1}
	// serveZones are the receiving team's zones in reading order as the server sees them, with the net at the bottom.
	serveZones = []int{1, 6, 5, 9, 8, 7, 2, 3, 4}
	// backRowZones maps each mid-court zone to the rotation position behind it.
	backRowZones = map[int]int{7: 5, 8: 6, 9: 1}
)

func getOrigin(action *volleyball.Action) (origin volleyball.Point, isKnown bool) {
	return makePoint(action.CourtX, action.CourtY)
}

func getTarget(action *volleyball.Action) (target volleyball.Point, isKnown bool) {
	return makePoint(action.TargetX, action.TargetY)
}

func makePoint(x, y *float64) (point volleyball.Point, isKnown bool) {
	if x == nil || y == nil {
		return volleyball.Point{}, false
	}
	return volleyball.Point{X: *x, Y: *y}, true
}

// findAttackZone returns the zone, 1 to 6, that attack was hit from, or 0 when it is unknown.
func findAttackZone(attack *volleyball.Action) int {
	origin, isKnown := getOrigin(attack)
	if !isKnown {
		return 0
	}
	if zone, isMidCourt := backRowZones[origin.Zone()]; isMidCourt {
		return zone
	}
	return origin.Zone()
}

// findServeZone returns the receiving team's zone that serve reached, or 0 for a service error or an unknown target.
func findServeZone(serve *volleyball.Action) int {
	target, isKnown := getTarget(serve)
	if !isKnown || serve.HasOutcome(volleyball.OutcomeError) {
		return 0
	}
	return target.Mirror().Zone()
}

// findDirection returns "" when either end of attack is unknown, or when it ended at the net.
func findDirection(attack *volleyball.Action) Direction {
	origin, hasOrigin := getOrigin(attack)
	target, hasTarget := getTarget(attack)
	switch {
	case !hasOrigin || !hasTarget || target.Y < minimumDirectionTargetY:
		return ""
	case findColumn(target) == 1:
		return DirectionMiddle
	case findColumn(target) == findColumn(origin):
		return DirectionLine
	default:
		return DirectionCross
	}
}

// findColumn returns the third of the court's width, 0 to 2, that is nearest to point.
func findColumn(point volleyball.Point) int { return int(min(max(point.X*3, 0), 2)) }
