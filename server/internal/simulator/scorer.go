package simulator

import "rallyline/server/internal/volleyball"

// GenerateScoreEvents returns the taps of a scorer who reacts within seconds, is sometimes late, and sometimes taps the
// wrong team and undoes it.
func (m *Match) GenerateScoreEvents() []volleyball.ScoreEvent {
	const mistakeRate, lateRate = 0.03, 0.04
	sampler := newSampler(m.Config.Seed, scorerStream)
	pointTypes := map[volleyball.TeamSide]volleyball.ScoreEventType{
		volleyball.Home: volleyball.EventPointHome, volleyball.Away: volleyball.EventPointAway,
	}
	var events []volleyball.ScoreEvent
	var timeMs int
	addEvent := func(eventType volleyball.ScoreEventType, server volleyball.TeamSide) {
		timeMs += 700 + sampler.random.IntN(2500)
		events = append(events, volleyball.ScoreEvent{Seq: len(events) + 1, TsMs: timeMs, Type: eventType, Server: server})
	}
	for index, rally := range m.Rallies {
		if index > 0 && rally.SetNo != m.Rallies[index-1].SetNo {
			addEvent(volleyball.EventSetEnd, *rally.Server)
		}
		timeMs = max(timeMs, rally.EndMs)
		if sampler.isDrawn(lateRate) {
			timeMs += sampler.random.IntN(20_000)
		}
		if sampler.isDrawn(mistakeRate) {
			addEvent(pointTypes[rally.Winner.Opponent()], *rally.Server)
			addEvent(volleyball.EventUndo, *rally.Server)
		}
		addEvent(pointTypes[*rally.Winner], *rally.Server)
	}
	return events
}
