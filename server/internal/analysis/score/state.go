package score

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// team is a compact volleyball.TeamSide.
type team int8

const (
	home   team = 1
	noTeam team = 0
	away   team = -1
)

var bothTeams = [...]team{home, away}

func toTeam(side *volleyball.TeamSide) team {
	switch {
	case side == nil:
		return noTeam
	case *side == volleyball.Home:
		return home
	default:
		return away
	}
}

func (t team) toSide() *volleyball.TeamSide {
	switch t {
	case home:
		return new(volleyball.Home)
	case away:
		return new(volleyball.Away)
	default:
		return nil
	}
}

// state is the state of a match between two rallies. It fills eight bytes, which makes it a fast map key.
type state struct {
	setNo                  uint16
	setsHome, setsAway     uint8
	pointsHome, pointsAway uint8
	// server is the winner of the set's latest point, or noTeam at 0–0.
	server   team
	homeHalf camera.Half
}

func (s state) getPointCount() int { return int(s.pointsHome) + int(s.pointsAway) }

func (s state) getHalf(team team) camera.Half { return s.homeHalf * camera.Half(team) }

func (s state) getScore() volleyball.SetScore {
	return volleyball.SetScore{SetNo: int(s.setNo), PointsHome: int(s.pointsHome), PointsAway: int(s.pointsAway)}
}

func (s state) changeEnds() state {
	s.homeHalf = s.homeHalf.Opposite()
	return s
}

func (s state) openNextSet(winner team) state {
	next := state{setNo: s.setNo + 1, setsHome: s.setsHome, setsAway: s.setsAway, homeHalf: s.homeHalf}
	switch winner {
	case home:
		next.setsHome++
	case away:
		next.setsAway++
	}
	return next
}

type eventKind uint8

const (
	// rallyEvent is a point that a candidate rally shows.
	rallyEvent eventKind = iota + 1
	// missedPointEvent is a point that only the rules imply.
	missedPointEvent
	// scoredPointEvent is a point of the scorer's that no candidate rally shows.
	scoredPointEvent
	setEndEvent
	// videoEndEvent is the end of the video within a set.
	videoEndEvent
)

// event is what happens in a transition; the zero value is nothing. winner is that of the point or of the set.
type event struct {
	kind           eventKind
	server, winner team
}
