package stats

import (
	"slices"

	"rallyline/server/internal/volleyball"
)

// Breakdown divides a group of attacks or serves by outcome. A group of sets has only Attempts and Share.
type Breakdown struct {
	Attempts     int `json:"attempts"`
	Points       int `json:"points"`
	InPlay       int `json:"inPlay"`
	Errors       int `json:"errors"`
	FlaggedCount int `json:"flaggedCount"`
	// LocatedCount is the part of Attempts that has a zone.
	LocatedCount int `json:"locatedCount"`
	// Share is the group's part of the attempts in its list.
	Share      *float64 `json:"share"`
	Efficiency *float64 `json:"efficiency"`
	// InRate is the part of Attempts that is not Errors.
	InRate *float64 `json:"inRate"`
}

// ZoneBreakdown is the Breakdown of one zone.
type ZoneBreakdown struct {
	Zone int `json:"zone"`
	Breakdown
}

// DirectionBreakdown is the Breakdown of one attack direction.
type DirectionBreakdown struct {
	Direction Direction `json:"direction"`
	Breakdown
}

// PlayerBreakdown is the Breakdown of one participant.
type PlayerBreakdown struct {
	Player Participant `json:"player"`
	Breakdown
}

// RotationBreakdown divides one rotation's touches by zone.
type RotationBreakdown struct {
	Rotation int             `json:"rotation"`
	Total    Breakdown       `json:"total"`
	Zones    []ZoneBreakdown `json:"zones"`
}

func computeBreakdown(tally Tally, skill skill, listAttemptCount int) Breakdown {
	counts := tally.SumCounts()
	breakdown := Breakdown{
		Attempts:     counts[skill.attempts],
		FlaggedCount: tally.SumFlaggedCounts()[skill.attempts],
		LocatedCount: countAttempts(tally, skill, hasZone),
		Share:        divide(counts[skill.attempts], listAttemptCount),
	}
	if skill != setting {
		breakdown.Points, breakdown.InPlay, breakdown.Errors = counts[skill.points], counts[skill.inPlay], counts[skill.errors]
		breakdown.Efficiency = counts.computeEfficiency(skill)
		breakdown.InRate = divide(breakdown.Attempts-breakdown.Errors, breakdown.Attempts)
	}
	return breakdown
}

func countAttempts(tally Tally, skill skill, isIncluded func(*Key) bool) int {
	attemptCount := 0
	for index := range tally {
		if cell := &tally[index]; cell.Stat == skill.attempts && isIncluded(&cell.Key) {
			attemptCount += cell.Count
		}
	}
	return attemptCount
}

func hasZone(key *Key) bool { return key.Zone != 0 }

func divideByZone(tally Tally, skill skill) []ZoneBreakdown {
	zones := attackZones
	if skill == serving {
		zones = serveZones
	}
	attemptCount := countAttempts(tally, skill, hasZone)
	breakdowns := make([]ZoneBreakdown, len(zones))
	for index, zone := range zones {
		breakdowns[index] = ZoneBreakdown{zone, computeBreakdown(tally.Select(Dimensions{Zone: zone}), skill, attemptCount)}
	}
	return breakdowns
}

func divideByRotation(tally Tally, skill skill) []RotationBreakdown {
	attemptCount := countAttempts(tally, skill, func(key *Key) bool { return key.Rotation != 0 })
	breakdowns := make([]RotationBreakdown, volleyball.RotationCount)
	for index := range breakdowns {
		rotationTally := tally.Select(Dimensions{Rotation: index + 1})
		breakdowns[index] = RotationBreakdown{index + 1, computeBreakdown(rotationTally, skill, attemptCount), divideByZone(rotationTally, skill)}
	}
	return breakdowns
}

func divideByDirection(tally Tally) []DirectionBreakdown {
	attemptCount := countAttempts(tally, attacking, func(key *Key) bool { return key.Direction != "" })
	breakdowns := make([]DirectionBreakdown, len(directions))
	for index, direction := range directions {
		breakdowns[index] = DirectionBreakdown{direction, computeBreakdown(tally.Select(Dimensions{Direction: direction}), attacking, attemptCount)}
	}
	return breakdowns
}

func divideByPlayer(tallies map[PlayerKey]Tally, skill skill, side volleyball.TeamSide, participants *participantIndex) []PlayerBreakdown {
	players := participants.listIdentified(side, tallies)
	attemptCount := 0
	for _, player := range players {
		attemptCount += tallies[player.Key].SumCounts()[skill.attempts]
	}
	breakdowns := make([]PlayerBreakdown, len(players))
	for index, player := range players {
		breakdowns[index] = PlayerBreakdown{player, computeBreakdown(tallies[player.Key], skill, attemptCount)}
	}
	slices.SortStableFunc(breakdowns, func(a, b PlayerBreakdown) int { return b.Attempts - a.Attempts })
	return breakdowns
}
