package main

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/account"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/team"
)

// newSmallSeeder returns a seeder of the first team with only its first match.
func newSmallSeeder(t *testing.T) *seeder {
	t.Helper()
	server, firstTeam := apitest.NewServer(t), demoTeams[0]
	firstTeam.matches = firstTeam.matches[:1]
	s := &seeder{api: server.Services, worker: server.WorkerServices, teams: []demoTeam{firstTeam}}
	data, err := os.ReadFile("../../../dev/logins.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(data, &s.logins))
	return s
}

func TestEachLoginSeesTheSimulatedScoreInItsRole(t *testing.T) {
	s := newSmallSeeder(t)
	require.NoError(t, s.seedClub(t.Context()))
	expectedSets := simulator.PlayMatch(s.teams[0].newSimulatorConfig(0)).Sets

	for role, login := range map[team.Role]account.Registration{
		team.RoleAdmin: s.logins.Admin, team.RoleCoach: s.logins.Coach, team.RolePlayer: s.logins.Player, team.RoleParent: s.logins.Parent,
	} {
		t.Run(string(role), func(t *testing.T) {
			authentication, err := s.api.Accounts.LogIn(t.Context(), login.Email, login.Password)
			require.NoError(t, err)
			ctx := database.WithUserID(t.Context(), authentication.Profile.ID)

			seededTeam, err := s.api.Teams.Get(ctx, getDemoID(s.teams[0].name))
			require.NoError(t, err)
			require.Equal(t, role, seededTeam.Role)
			seededMatch, err := s.api.Matches.Get(ctx, getDemoID(s.teams[0].name, "match", 0))
			require.NoError(t, err)
			require.Equal(t, match.Ready, seededMatch.Status)
			require.Equal(t, expectedSets, seededMatch.Sets)
		})
	}
}

func TestInterruptedSeedingIsCompletedByTheNextRun(t *testing.T) {
	s := newSmallSeeder(t)
	coachCtx, err := s.createClub(t.Context())
	require.NoError(t, err)
	require.NoError(t, s.createTeam(coachCtx, s.teams[0]))
	isSeeded, err := s.isSeeded(t.Context())
	require.NoError(t, err)
	require.False(t, isSeeded)

	require.NoError(t, s.seedClub(t.Context()))

	isSeeded, err = s.isSeeded(t.Context())
	require.NoError(t, err)
	require.True(t, isSeeded)
}
