package stats

import (
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// AnalyticsStats are the counts that ComputeAnalytics reads from a season's tally, by rotation and zone.
var AnalyticsStats = []Stat{ReceiveRallies, SideOuts, ServeRallies, BreakPoints, AttackAttempts, Kills, AttackErrors}

// Analytics is a team's season as a coach studies it.
type Analytics struct {
	Overview
	// Trend is in date order.
	Trend []TrendPoint `json:"trend"`
	// Rotations is empty on the beach.
	Rotations  []RotationRates `json:"rotations"`
	Strengths  []Finding       `json:"strengths"`
	Weaknesses []Finding       `json:"weaknesses"`
}

// TrendPoint is our rates in one match.
type TrendPoint struct {
	MatchID  uuid.UUID `json:"matchId"`
	Opponent string    `json:"opponent"`
	Date     time.Time `json:"date"`
	SetsHome int       `json:"setsHome"`
	SetsAway int       `json:"setsAway"`
	Rates    Rates     `json:"rates"`
}

// RotationRates is how often one rotation wins its rallies.
type RotationRates struct {
	Rotation       int      `json:"rotation"`
	ReceiveRallies int      `json:"receiveRallies"`
	SideOuts       int      `json:"sideOuts"`
	SideOutRate    *float64 `json:"sideOutRate"`
	ServeRallies   int      `json:"serveRallies"`
	BreakPoints    int      `json:"breakPoints"`
	BreakPointRate *float64 `json:"breakPointRate"`
}

// ComputeAnalytics returns the trends, rotations, strengths and weaknesses of season.
func ComputeAnalytics(season *Season) Analytics {
	analytics := Analytics{
		Overview:  ComputeOverview(season.Matches),
		Trend:     make([]TrendPoint, len(season.Matches)),
		Rotations: []RotationRates{},
	}
	for index, match := range season.Matches {
		analytics.Trend[index] = TrendPoint{
			MatchID: match.MatchID, Opponent: match.Opponent, Date: match.Date,
			SetsHome: match.SetsHome, SetsAway: match.SetsAway, Rates: ComputeRates(match.Home),
		}
	}
	if season.Discipline == volleyball.Indoor {
		analytics.Rotations = ComputeRotationRates(season.Tally)
	}
	analytics.Strengths, analytics.Weaknesses = listFindings(season)
	return analytics
}

// ComputeRotationRates returns rotations 1 to 6 of one team's tally.
func ComputeRotationRates(tally Tally) []RotationRates {
	rotations := make([]RotationRates, volleyball.RotationCount)
	for index := range rotations {
		counts := tally.Select(Dimensions{Rotation: index + 1}).SumCounts()
		rates := ComputeRates(counts)
		rotations[index] = RotationRates{
			Rotation:       index + 1,
			ReceiveRallies: counts[ReceiveRallies], SideOuts: counts[SideOuts], SideOutRate: rates.SideOutRate,
			ServeRallies: counts[ServeRallies], BreakPoints: counts[BreakPoints], BreakPointRate: rates.BreakPointRate,
		}
	}
	return rotations
}
