package correction

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// Result is the evidence of a match after its corrections. A later correction replaces an earlier one on the same subject.
type Result struct {
	Rallies []evidence.Rally
	// HomeEnds are in the order of the corrections.
	HomeEnds []HomeEnd
	// Lineups and SetScores are keyed by set number.
	Lineups   map[int][]uuid.UUID
	SetScores map[int]volleyball.SetScore

	// jerseys maps a number to its player, or to nil when it is to stay unassigned.
	jerseys  map[int]*uuid.UUID
	downtime []Span
}

// FindCourt returns the latest court that corrections state, or nil.
func FindCourt(corrections []Correction) *evidence.CourtOutline {
	for _, correction := range slices.Backward(corrections) {
		if correction.Court != nil {
			return correction.Court
		}
	}
	return nil
}

// Apply applies corrections, other than the court, to a copy of rallies.
func Apply(rallies []evidence.Rally, corrections []Correction) *Result {
	result := &Result{
		Rallies:   slices.Clone(rallies),
		Lineups:   map[int][]uuid.UUID{},
		SetScores: map[int]volleyball.SetScore{},
		jerseys:   map[int]*uuid.UUID{},
	}
	for index := range result.Rallies {
		result.Rallies[index].Touches = slices.Clone(rallies[index].Touches)
	}
	for _, correction := range corrections {
		result.applyCorrection(correction)
	}
	result.markCheckedPauses()
	return result
}

func (r *Result) applyCorrection(correction Correction) {
	switch {
	case correction.HomeEnd != nil:
		r.HomeEnds = append(r.HomeEnds, *correction.HomeEnd)
	case correction.Lineup != nil:
		r.Lineups[correction.Lineup.SetNo] = correction.Lineup.PlayerIDs
	case correction.SetScores != nil || correction.ClearedSetNos != nil:
		for _, setNo := range correction.ClearedSetNos {
			delete(r.SetScores, setNo)
		}
		for _, set := range correction.SetScores {
			r.SetScores[set.SetNo] = volleyball.SetScore{
				SetNo: set.SetNo, PointsHome: set.PointsHome, PointsAway: set.PointsAway,
				Winner: volleyball.FindLeader(set.PointsHome, set.PointsAway),
			}
		}
	case correction.Jersey != nil:
		r.jerseys[correction.Jersey.Number] = correction.Jersey.PlayerID
	case correction.Cluster != nil:
		r.nameCluster(correction.Cluster)
	case correction.EditTouch != nil:
		r.editTouch(correction.EditTouch)
	case correction.RemoveTouch != nil:
		r.removeTouch(*correction.RemoveTouch)
	case correction.EditRally != nil:
		r.editRally(correction.EditRally)
	case correction.SplitRally != nil:
		r.splitRally(correction.SplitRally)
	case correction.MarkDowntime != nil:
		r.markDowntime(*correction.MarkDowntime)
	}
}

// ReassignJerseys returns a copy of roster in which each corrected number belongs to its stated player, or to nobody.
func (r *Result) ReassignJerseys(roster []volleyball.RosterPlayer) []volleyball.RosterPlayer {
	reassigned := slices.DeleteFunc(slices.Clone(roster), func(player volleyball.RosterPlayer) bool {
		_, isCorrected := r.jerseys[player.Jersey]
		return isCorrected
	})
	for _, number := range slices.Sorted(maps.Keys(r.jerseys)) {
		if playerID := r.jerseys[number]; playerID != nil {
			wearer := volleyball.RosterPlayer{ID: *playerID, Jersey: number}
			if index := slices.IndexFunc(roster, func(player volleyball.RosterPlayer) bool { return player.ID == wearer.ID }); index >= 0 {
				wearer.Position = roster[index].Position
			}
			reassigned = append(reassigned, wearer)
		}
	}
	return reassigned
}
