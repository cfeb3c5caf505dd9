package volleyball

// AttackLineDistanceMeters is the distance from the net to an indoor attack line.
const AttackLineDistanceMeters = 3.0

// CourtWidthMeters returns the distance between the sidelines.
func (d Discipline) CourtWidthMeters() float64 {
	if d == Beach {
		return 8
	}
	return 9
}

// CourtLengthMeters returns the distance between the end lines.
func (d Discipline) CourtLengthMeters() float64 { return 2 * d.CourtWidthMeters() }

// Point is a court position in one team's view, facing the net. X runs from 0 (left sideline) to 1; Y runs from 0 (own
// end line) through 0.5 (net) to 1. Positions out of court lie outside that range.
type Point struct {
	X float64 `json:"x"`
	Y float64 `json:"y"`
}

// Mirror returns the same position in the opponent's view.
func (p Point) Mirror() Point { return Point{X: 1 - p.X, Y: 1 - p.Y} }

// Zone returns the zone (1 to 9) of the viewing team's half that is nearest to p. Mirror a position in the opponent's
// half first.
func (p Point) Zone() int {
	zonesFromEndLine := [3][3]int{{5, 6, 1}, {7, 8, 9}, {4, 3, 2}}
	row := int(min(max(p.Y*6, 0), 2))
	column := int(min(max(p.X*3, 0), 2))
	return zonesFromEndLine[row][column]
}
