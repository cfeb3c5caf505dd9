// Package report writes a player's personal report from their counts, with no I/O. docs/stats.md has the method.
package report

import (
	"fmt"
	"slices"

	"rallyline/server/internal/stats"
)

// Report is what one match, or the season, says about a player, in the words that they read.
type Report struct {
	Headline string
	Text     string
	// Insights has at most one of each Kind, and is empty when there is too little data.
	Insights []Insight
	// TrendNote says why Insights has no Improving, and is otherwise nil.
	TrendNote *string
	// MatchCount is the number of matches that the report draws on.
	MatchCount int
}

// scope is the matches that a report is about, and those before them.
type scope struct {
	season           *stats.PlayerSeason
	earlier, subject []stats.Appearance
	// phrase names subject within a sentence.
	phrase string
}

// WriteSeasonReport returns the report on all of season.
func WriteSeasonReport(season *stats.PlayerSeason) Report {
	return scope{season: season, subject: season.Appearances, phrase: "this season"}.writeReport()
}

// WriteMatchReport returns the report on season.Appearances[index]. Later matches do not change it.
func WriteMatchReport(season *stats.PlayerSeason, index int) Report {
	return scope{
		season:  season,
		earlier: season.Appearances[:index],
		subject: season.Appearances[index : index+1],
		phrase:  "against " + season.Appearances[index].Match.Opponent,
	}.writeReport()
}

func (s scope) listAppearances() []stats.Appearance { return slices.Concat(s.earlier, s.subject) }

func (s scope) writeReport() Report {
	appearances := s.listAppearances()
	report := Report{Insights: []Insight{}, MatchCount: len(appearances)}
	assessments := s.assessSkills()
	strength := selectStrength(assessments)
	focus := selectFocus(assessments, strength)
	if strength == nil && focus == nil {
		report.Headline = "Too few plays to say yet"
		report.Text = fmt.Sprintf("A fair report needs at least %d tries at one skill, and we found fewer %s. "+
			"That says nothing about how well you played.", minTouchCount, s.phrase)
		return report
	}

	improvement, isTrendTested := findImprovement(s.listMetrics(), appearances)
	if strength != nil {
		report.Insights = append(report.Insights, s.describeStrength(*strength))
	}
	if improvement != nil {
		report.Insights = append(report.Insights, s.describeImprovement(*improvement))
	} else {
		report.TrendNote = new(writeTrendNote(isTrendTested))
	}
	if focus != nil {
		report.Insights = append(report.Insights, s.describeFocus(*focus))
	}
	report.Headline = writeHeadline(strength, improvement)
	report.Text = s.writeText(strength, improvement, focus)
	return report
}
