package stats

import (
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// HeatmapKind names one of the five maps.
type HeatmapKind string

// The heatmap kinds.
const (
	SetDistribution  HeatmapKind = "set-distribution"
	SetterTendencies HeatmapKind = "setter-tendencies"
	AttackRoutes     HeatmapKind = "attack-routes"
	AttackEfficiency HeatmapKind = "attack-efficiency"
	ServeMap         HeatmapKind = "serve-map"
)

func (k HeatmapKind) getSkill() skill {
	switch k {
	case SetDistribution, SetterTendencies:
		return setting
	case ServeMap:
		return serving
	default:
		return attacking
	}
}

// ListStats returns the counts that a map of this kind is drawn from.
func (k HeatmapKind) ListStats() []Stat {
	skill := k.getSkill()
	return slices.DeleteFunc([]Stat{skill.attempts, skill.points, skill.inPlay, skill.errors}, func(stat Stat) bool { return stat == "" })
}

// HeatmapQuery selects a map and its touches. SetNo 0 is the whole match.
type HeatmapQuery struct {
	Kind  HeatmapKind
	SetNo int
	Dimensions
}

// Heatmap is one map of a match and, on request, of the season.
type Heatmap struct {
	// Players lists everyone whom the map can be filtered by.
	Players []Participant `json:"players"`
	Match   Distribution  `json:"match"`
	Season  *Distribution `json:"season"`
	Insight *Insight      `json:"insight"`
	// Routes is empty except on attack routes and the serve map.
	Routes []Route `json:"routes"`
}

// Distribution divides a map's touches in each way that its kind shows. The other lists are empty.
type Distribution struct {
	Total      Breakdown            `json:"total"`
	Zones      []ZoneBreakdown      `json:"zones"`
	Rotations  []RotationBreakdown  `json:"rotations"`
	Directions []DirectionBreakdown `json:"directions"`
	// Players has the attackers of a setter's sets, or the servers on a serve map, most attempts first.
	Players []PlayerBreakdown `json:"players"`
}

// Route is the flight of one attack or serve, in the acting team's view.
type Route struct {
	ActionID uuid.UUID          `json:"actionId"`
	Player   PlayerKey          `json:"player"`
	Outcome  volleyball.Outcome `json:"outcome"`
	// CourtX and CourtY are nil when the player was out of the frame, as servers often are.
	CourtX  *float64 `json:"courtX"`
	CourtY  *float64 `json:"courtY"`
	TargetX float64  `json:"targetX"`
	TargetY float64  `json:"targetY"`
}

// ComputeHeatmap returns the map that query selects. A non-nil seasonTally, which holds the season's cells that match
// query.Dimensions, adds the comparison with the season.
func ComputeHeatmap(match *Match, query HeatmapQuery, seasonTally Tally) Heatmap {
	participants := indexParticipants(match)
	teamFilter := Filter{Stats: query.Kind.ListStats(), Dimensions: Dimensions{TeamSide: query.TeamSide}}
	teamCredits := slices.DeleteFunc(ListCredits(match.Rallies), func(credit Credit) bool { return !teamFilter.Matches(&credit.Key) })
	players := participants.listIdentified(query.TeamSide, SumCredits(teamCredits).groupByPlayer(getActingPlayer))

	filter := Filter{Dimensions: query.Dimensions}
	credits := slices.DeleteFunc(teamCredits, func(credit Credit) bool {
		return !filter.Matches(&credit.Key) || !isZeroOrEqual(query.SetNo, credit.Rally.SetNo)
	})
	heatmap := Heatmap{
		Players: players,
		Match:   computeDistribution(SumCredits(credits), query, participants),
		Routes:  listRoutes(credits, query.Kind),
	}
	if seasonTally != nil {
		heatmap.Season = new(computeDistribution(seasonTally, query, participants))
		heatmap.Insight = findInsight(query.Kind, &heatmap.Match, heatmap.Season)
	}
	return heatmap
}

func computeDistribution(tally Tally, query HeatmapQuery, participants *participantIndex) Distribution {
	skill := query.Kind.getSkill()
	distribution := Distribution{
		Total:      computeBreakdown(tally, skill, tally.SumCounts()[skill.attempts]),
		Zones:      divideByZone(tally, skill),
		Rotations:  []RotationBreakdown{},
		Directions: []DirectionBreakdown{},
		Players:    []PlayerBreakdown{},
	}
	switch query.Kind {
	case SetDistribution:
		if participants.match.Discipline == volleyball.Indoor {
			distribution.Rotations = divideByRotation(tally, skill)
		}
	case SetterTendencies:
		distribution.Players = divideByPlayer(tally.groupByPlayer(getAttacker), skill, query.TeamSide, participants)
	case AttackRoutes:
		distribution.Directions = divideByDirection(tally)
	case ServeMap:
		distribution.Players = divideByPlayer(tally.groupByPlayer(getActingPlayer), skill, query.TeamSide, participants)
	}
	return distribution
}

func listRoutes(credits []Credit, kind HeatmapKind) []Route {
	routes := []Route{}
	if kind != AttackRoutes && kind != ServeMap {
		return routes
	}
	for _, credit := range credits {
		action := credit.Action
		if target, isKnown := getTarget(action); isKnown && credit.Stat == kind.getSkill().attempts {
			routes = append(routes, Route{
				ActionID: action.ID, Player: credit.Player, Outcome: *action.Outcome,
				CourtX: action.CourtX, CourtY: action.CourtY, TargetX: target.X, TargetY: target.Y,
			})
		}
	}
	return routes
}
