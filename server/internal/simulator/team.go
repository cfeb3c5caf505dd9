package simulator

import (
	"fmt"
	"image/color"
	"math/rand/v2"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// Skills holds a player's abilities, each from 0 to 1. An average player has 0.5.
type Skills struct {
	Serve, Pass, Attack, Block float64
}

// Player is a member of a simulated team.
type Player struct {
	ID           uuid.UUID
	Jersey       int
	Position     volleyball.Position
	HeightMeters float64
	Skills       Skills
	Skin, Hair   color.RGBA
}

// Kit holds the colors of a uniform.
type Kit struct {
	Shirt, Shorts, Number color.RGBA
}

// Team is a simulated team.
type Team struct {
	// Players starts with the starting lineup in serve order, setter first. Indoors the libero and the substitutes follow.
	Players        []Player
	Kit, LiberoKit Kit
	HasNumbers     bool
}

var (
	white = color.RGBA{R: 245, G: 246, B: 250, A: 255}
	navy  = color.RGBA{R: 16, G: 26, B: 54, A: 255}
	black = color.RGBA{R: 28, G: 26, B: 28, A: 255}

	skinColors = []color.RGBA{
		{R: 236, G: 192, B: 160, A: 255}, {R: 214, G: 162, B: 122, A: 255},
		{R: 172, G: 118, B: 82, A: 255}, {R: 118, G: 78, B: 56, A: 255},
	}
	hairColors = []color.RGBA{
		{R: 34, G: 26, B: 24, A: 255}, {R: 196, G: 156, B: 88, A: 255}, {R: 84, G: 54, B: 34, A: 255},
		{R: 22, G: 20, B: 22, A: 255}, {R: 134, G: 70, B: 38, A: 255},
	}
	indoorPositions = []volleyball.Position{
		volleyball.PositionSetter, volleyball.PositionOutsideHitter, volleyball.PositionMiddleBlocker,
		volleyball.PositionOpposite, volleyball.PositionOutsideHitter, volleyball.PositionMiddleBlocker,
		volleyball.PositionLibero,
		volleyball.PositionOutsideHitter, volleyball.PositionMiddleBlocker, volleyball.PositionOpposite,
	}
)

// NewTeam returns a team of about average skill. The home team wears blue and the away team amber. Indoors both have
// a #7 and a #4; beach players wear no numbers.
func NewTeam(discipline volleyball.Discipline, side volleyball.TeamSide, seed uint64) Team {
	team := Team{
		Kit:        Kit{Shirt: color.RGBA{R: 23, G: 96, B: 214, A: 255}, Shorts: navy, Number: white},
		LiberoKit:  Kit{Shirt: white, Shorts: navy, Number: navy},
		HasNumbers: discipline == volleyball.Indoor,
	}
	jerseys := []int{4, 7, 12, 9, 15, 11, 2, 18, 21, 6}
	if side == volleyball.Away {
		team.Kit = Kit{Shirt: color.RGBA{R: 250, G: 190, B: 44, A: 255}, Shorts: black, Number: black}
		team.LiberoKit = Kit{Shirt: color.RGBA{R: 44, G: 44, B: 50, A: 255}, Shorts: black, Number: white}
		jerseys = []int{10, 3, 17, 7, 14, 8, 5, 4, 13, 20}
	}
	positions := indoorPositions
	if discipline == volleyball.Beach {
		positions, jerseys = []volleyball.Position{volleyball.PositionOther, volleyball.PositionOther}, []int{1, 2}
	}

	random := rand.New(rand.NewPCG(seed, uint64(side[0])))
	for index, position := range positions {
		drawSkill := func() float64 { return 0.3 + 0.4*random.Float64() }
		team.Players = append(team.Players, Player{
			ID:           uuid.NewSHA1(uuid.NameSpaceOID, fmt.Appendf(nil, "player/%s/%s/%d/%d", discipline, side, seed, index)),
			Jersey:       jerseys[index],
			Position:     position,
			HeightMeters: getTypicalHeight(position) + 0.1*(random.Float64()-0.5),
			Skills:       Skills{Serve: drawSkill(), Pass: drawSkill(), Attack: drawSkill(), Block: drawSkill()},
			Skin:         skinColors[random.IntN(len(skinColors))],
			Hair:         hairColors[index%len(hairColors)],
		})
	}
	return team
}

// ListRoster returns the team as a coach would enter it.
func (t Team) ListRoster() []volleyball.RosterPlayer {
	roster := make([]volleyball.RosterPlayer, len(t.Players))
	for index, player := range t.Players {
		roster[index] = volleyball.RosterPlayer{ID: player.ID, Jersey: player.Jersey, Position: player.Position}
	}
	return roster
}

func getTypicalHeight(position volleyball.Position) float64 {
	switch position {
	case volleyball.PositionMiddleBlocker:
		return 1.88
	case volleyball.PositionLibero:
		return 1.69
	default:
		return 1.81
	}
}
