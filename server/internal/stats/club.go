package stats

import (
	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// ClubTeam is a team as the club dashboard names it.
type ClubTeam struct {
	TeamID      uuid.UUID             `json:"teamId"`
	Name        string                `json:"name"`
	Discipline  volleyball.Discipline `json:"discipline"`
	Season      string                `json:"season"`
	PlayerCount int                   `json:"playerCount"`
}

// ClubTeamOverview is one team's row on the club dashboard.
type ClubTeamOverview struct {
	ClubTeam
	Overview
}

// ClubDashboard has a club's teams side by side, and the Overview of all their matches.
type ClubDashboard struct {
	Overview
	PlayerCount int                `json:"playerCount"`
	Teams       []ClubTeamOverview `json:"teams"`
}

// ComputeClubDashboard returns the dashboard of teams, in their order.
func ComputeClubDashboard(teams []ClubTeam, matchesByTeamID map[uuid.UUID][]MatchTotals) ClubDashboard {
	dashboard := ClubDashboard{Teams: make([]ClubTeamOverview, len(teams))}
	var clubMatches []MatchTotals
	for index, team := range teams {
		matches := matchesByTeamID[team.TeamID]
		dashboard.Teams[index] = ClubTeamOverview{ClubTeam: team, Overview: ComputeOverview(matches)}
		dashboard.PlayerCount += team.PlayerCount
		clubMatches = append(clubMatches, matches...)
	}
	dashboard.Overview = ComputeOverview(clubMatches)
	return dashboard
}
