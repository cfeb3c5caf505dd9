package render

import (
	"image"
	"image/color"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/volleyball"
)

// The extent of a venue in metres. It fills the picture of a camera behind the near end line.
const (
	venueHalfWidth = 40.0
	venueNearY     = -14.0
	boardY         = 13.5
)

var (
	spectatorShirts = []uint32{0x3D5A8C, 0x7D8799, 0x2F4468, 0x94743C, 0x6E4750, 0x46655F, 0x2B3242, 0x3564AE}
	spectatorSkins  = []uint32{0xA68670, 0x94705A, 0x76553F, 0x59402F}
)

func drawVenue(view projection, discipline volleyball.Discipline) *image.RGBA {
	venue := newSketch(view)
	if discipline == volleyball.Beach {
		venue.drawBeach()
	} else {
		venue.drawGym()
	}
	return venue.picture
}

func (s *sketch) drawGym() {
	const wallY, rowCount = 21.0, 7
	s.fillWall(-venueHalfWidth, venueHalfWidth, wallY, 0, 14, toColor(0x24395C), toColor(0x0A1220))
	for x := -venueHalfWidth + 4; x < venueHalfWidth; x += 8 {
		s.fillWall(x-0.25, x+0.25, wallY, 0, 14, toColor(0x1B2C49), toColor(0x080E1A))
	}
	for row := rowCount; row > 0; row-- {
		y, height := boardY+0.8+0.9*float64(row), 0.5*float64(row)
		s.fillWall(-venueHalfWidth, venueHalfWidth, y, 0, height+0.25, toColor(0x101B2F), toColor(0x1D3050))
		s.drawSpectators(y, height)
	}

	// The stands are dimly lit, so that the ball stands out.
	s.fillWall(-venueHalfWidth, venueHalfWidth, boardY, 0, 12, toTranslucentColor(0x0C1830, 0.5), toTranslucentColor(0x0C1830, 0))

	width, length := s.Court.HalfWidth, s.Court.HalfLength
	s.fillFloor(-venueHalfWidth, venueHalfWidth, venueNearY, boardY, toColor(0x12707F), toColor(0x1C8794))
	s.fillFloor(-width, width, -length, length, toColor(0xD9743F), toColor(0xE28A55))
	s.fillFloor(-width, width, -volleyball.AttackLineDistanceMeters, volleyball.AttackLineDistanceMeters, toColor(0xCB6637), toColor(0xD17142))
	s.drawBoundaryLines(0.055, color.White)
	for _, y := range []float64{-volleyball.AttackLineDistanceMeters, 0, volleyball.AttackLineDistanceMeters} {
		s.drawLine(r3.Vec{X: -width, Y: y}, r3.Vec{X: width, Y: y}, 0.03, color.White)
	}
	s.drawBoards()
}

func (s *sketch) drawSpectators(y, seatHeight float64) {
	for x := -venueHalfWidth; x < venueHalfWidth; x += 0.62 {
		if s.random.Float64() < 0.45 {
			continue
		}
		seat := r3.Vec{X: x + 0.1*s.random.Float64(), Y: y, Z: seatHeight + 0.1*s.random.Float64()}
		s.drawLine(seat, r3.Add(seat, r3.Vec{Z: 0.3}), 0.44, toColor(spectatorShirts[s.random.IntN(len(spectatorShirts))]))
		s.fillCircle(r3.Add(seat, r3.Vec{Z: 0.62}), 0.115, toColor(spectatorSkins[s.random.IntN(len(spectatorSkins))]))
	}
}

func (s *sketch) drawBeach() {
	const shoreY, horizonY = 34.0, 900.0
	s.fillWall(-horizonY, horizonY, horizonY, -5, 170, toColor(0x9CCBEC), toColor(0x3582D2))
	s.fillFloor(-horizonY, horizonY, shoreY-1, horizonY, toColor(0x39AEB8), toColor(0x175E9E))
	s.fillFloor(-venueHalfWidth, venueHalfWidth, shoreY-1, shoreY+3, toColor(0xF2F7F4), toTranslucentColor(0xF2F7F4, 0))
	s.fillFloor(-venueHalfWidth, venueHalfWidth, venueNearY, shoreY, toColor(0xD3B07C), toColor(0xE2C899))
	for range 14000 {
		footprint := r3.Vec{X: 36 * (s.random.Float64() - 0.5), Y: -12 + 30*s.random.Float64()}
		shade := toTranslucentColor([]uint32{0x9C7A48, 0xFFF0CE}[s.random.IntN(2)], 0.2)
		s.drawLine(footprint, r3.Add(footprint, r3.Vec{X: 0.05 + 0.14*s.random.Float64()}), 0.045, shade)
	}
	s.drawBoundaryLines(0.06, toColor(0x1747A8))
	s.drawBoards()
}

func (s *sketch) drawBoundaryLines(widthMeters float64, stroke color.Color) {
	width, length := s.Court.HalfWidth, s.Court.HalfLength
	for _, sign := range []float64{-1, 1} {
		s.fillFloor(sign*width-widthMeters/2, sign*width+widthMeters/2, -length, length, stroke, stroke)
		s.drawLine(r3.Vec{X: -width, Y: sign * length}, r3.Vec{X: width, Y: sign * length}, 0.6*widthMeters, stroke)
	}
}

// drawBoards draws the advertising boards behind the far end line. They tell the viewer that the match is simulated.
func (s *sketch) drawBoards() {
	const boardWidth, lastIndex = 6.0, 4
	for index := -lastIndex; index <= lastIndex; index++ {
		x, text, fill := boardWidth*float64(index), "RALLYLINE", toColor(0x174EA6)
		if index%2 != 0 {
			text, fill = "SIMULATED MATCH", toColor(0x0D1F3D)
		}
		s.fillWall(x-boardWidth/2, x+boardWidth/2+0.05, boardY, 0, 0.95, fill, fill)
		s.drawText(text, r3.Vec{X: x, Y: boardY, Z: 0.48}, 0.5, toColor(0xA9C4EA))
	}
}

// drawNet returns the net and its posts on a transparent background.
func drawNet(view projection) *image.RGBA {
	const depth, meshSize, postOffset = 1.0, 0.125, 0.8
	net := newSketch(view)
	width, top := view.Court.HalfWidth+0.3, view.Court.NetHeight
	meshColor := toTranslucentColor(0x10141C, 0.55)
	for x := -width; x <= width; x += meshSize {
		net.drawLine(r3.Vec{X: x, Z: top - depth}, r3.Vec{X: x, Z: top}, 0.01, meshColor)
	}
	for z := top - depth; z < top; z += meshSize {
		net.drawLine(r3.Vec{X: -width, Z: z}, r3.Vec{X: width, Z: z}, 0.01, meshColor)
	}
	postX := view.Court.HalfWidth + postOffset
	net.fillWall(-postX, postX, 0, top-0.07, top, color.White, color.White)
	net.fillWall(-postX, postX, 0, top-depth, top-depth+0.04, toColor(0xE4E8EE), toColor(0xE4E8EE))
	for _, sign := range []float64{-1, 1} {
		for stripe := range 9 {
			bottom := r3.Vec{X: sign * view.Court.HalfWidth, Z: top - depth + 0.2*float64(stripe)}
			net.drawLine(bottom, r3.Add(bottom, r3.Vec{Z: 0.2}), 0.03, toColor([]uint32{0xD8262E, 0xFFFFFF}[stripe%2]))
		}
		net.drawLine(r3.Vec{X: sign * postX}, r3.Vec{X: sign * postX, Z: top + 0.15}, 0.09, toColor(0xC5CCD6))
		net.drawLine(r3.Vec{X: sign * postX, Z: 0.08}, r3.Vec{X: sign * postX, Z: 1.75}, 0.24, toColor(0x153F8F))
	}
	return net.picture
}
