package volleyball

import (
	"cmp"
	"slices"
)

// RecentPointCount is the length limit of Scoreboard.RecentPoints.
const RecentPointCount = 5

// ScoreEventType is the scorer's button that produced an event.
type ScoreEventType string

// The score event types.
const (
	EventPointHome ScoreEventType = "point_home"
	EventPointAway ScoreEventType = "point_away"
	EventUndo      ScoreEventType = "undo"
	EventSetEnd    ScoreEventType = "set_end"
)

// ScoreEvent is one tap of the scorer.
type ScoreEvent struct {
	Seq  int            `json:"seq"`
	TsMs int            `json:"tsMs"`
	Type ScoreEventType `json:"type"`
	// Server is the team that served the rally for a point, and the team that serves first in the next set for
	// EventSetEnd. An undo ignores it.
	Server TeamSide `json:"server"`
}

// ScoredPoint is a point that was not undone, with the set's score after it.
type ScoredPoint struct {
	TsMs       int
	SetNo      int
	Server     TeamSide
	Winner     TeamSide
	PointsHome int
	PointsAway int
}

// Scoreboard is the state of a match after a sequence of score events.
type Scoreboard struct {
	// SetNo, PointsHome and PointsAway describe the current set. A won set stays current until the next event.
	SetNo      int `json:"setNo"`
	PointsHome int `json:"pointsHome"`
	PointsAway int `json:"pointsAway"`
	SetsHome   int `json:"setsHome"`
	SetsAway   int `json:"setsAway"`
	// Server is the team that serves next, or nil before the first event.
	Server *TeamSide `json:"server"`
	// Sets lists the finished sets, including the current one once it is won.
	Sets []SetScore `json:"sets"`
	// RecentPoints lists the winners of the current set's last five points, oldest first.
	RecentPoints    []TeamSide `json:"recentPoints"`
	IsSetComplete   bool       `json:"isSetComplete"`
	IsMatchComplete bool       `json:"isMatchComplete"`
	// Points lists every point of the match in order.
	Points []ScoredPoint `json:"-"`
}

// ComputeScoreboard applies events in Seq order.
//
// A point after a won set opens the next set, unless the match is complete. EventSetEnd opens the next set, awarding an
// unfinished set to its leader; at 0–0 it only chooses the server. An undo removes the latest remaining point together
// with every EventSetEnd after it, and gives the serve back to the team that served that point.
func ComputeScoreboard(format Format, events []ScoreEvent) Scoreboard {
	ordered := slices.Clone(events)
	slices.SortStableFunc(ordered, func(a, b ScoreEvent) int { return cmp.Compare(a.Seq, b.Seq) })
	board := Scoreboard{SetNo: 1, Sets: []SetScore{}, RecentPoints: []TeamSide{}, Points: make([]ScoredPoint, 0, len(events))}
	// A snapshot shares its slices with later boards. That is safe, because a board only appends beyond the snapshot's
	// lengths and is discarded when the snapshot is restored.
	beforePoints := make([]Scoreboard, 0, len(events))
	for _, event := range ordered {
		switch event.Type {
		case EventPointHome, EventPointAway:
			if board.IsSetComplete && board.IsMatchComplete {
				continue
			}
			beforePoints = append(beforePoints, board)
			board.addPoint(format, event)
		case EventSetEnd:
			board.endSet(format, event.Server)
		case EventUndo:
			if last := len(beforePoints) - 1; last >= 0 {
				server := board.Points[last].Server
				board, beforePoints = beforePoints[last], beforePoints[:last]
				board.Server = &server
			}
		}
	}
	return board
}

func (b *Scoreboard) addPoint(format Format, event ScoreEvent) {
	if b.IsSetComplete {
		b.openNextSet()
	}
	server := event.Server
	if count := len(b.RecentPoints); count > 0 {
		server = b.RecentPoints[count-1]
	}
	winner := Home
	if event.Type == EventPointHome {
		b.PointsHome++
	} else {
		winner = Away
		b.PointsAway++
	}
	b.Server = &winner
	b.RecentPoints = append(b.RecentPoints, winner)
	b.RecentPoints = b.RecentPoints[max(0, len(b.RecentPoints)-RecentPointCount):]
	b.Points = append(b.Points, ScoredPoint{
		TsMs: event.TsMs, SetNo: b.SetNo, Server: server, Winner: winner, PointsHome: b.PointsHome, PointsAway: b.PointsAway,
	})
	if format.IsSetComplete(b.SetNo, b.PointsHome, b.PointsAway) {
		b.completeSet(format)
	}
}

func (b *Scoreboard) endSet(format Format, nextServer TeamSide) {
	b.Server = &nextServer
	if b.PointsHome+b.PointsAway == 0 {
		return
	}
	if !b.IsSetComplete {
		b.completeSet(format)
	}
	if !format.IsDecidingSet(b.SetNo) {
		b.openNextSet()
	}
}

func (b *Scoreboard) completeSet(format Format) {
	b.Sets = append(b.Sets, SetScore{
		SetNo: b.SetNo, PointsHome: b.PointsHome, PointsAway: b.PointsAway, Winner: FindLeader(b.PointsHome, b.PointsAway),
	})
	b.SetsHome, b.SetsAway = CountSetsWon(b.Sets)
	b.IsSetComplete = true
	b.IsMatchComplete = format.IsMatchComplete(b.SetsHome, b.SetsAway) || format.IsDecidingSet(b.SetNo)
}

func (b *Scoreboard) openNextSet() {
	b.SetNo++
	b.PointsHome, b.PointsAway = 0, 0
	b.RecentPoints = []TeamSide{}
	b.IsSetComplete = false
}
