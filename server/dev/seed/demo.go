package main

import (
	"rallyline/server/internal/match"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

// Every person, team and place is fictional. The club's name, the season and each location say that this is demo data.
const (
	clubName       = "Harbor Volleyball (demo)"
	seasonName     = "Demo season"
	locationSuffix = " (simulated match)"

	// athleteJersey is the first team's athlete whom the player and parent logins follow, and scorekeeperJersey the one
	// whom the scorekeeper follows.
	athleteJersey, scorekeeperJersey = 7, 12
)

type demoTeam struct {
	name       string
	discipline volleyball.Discipline
	// players are in the order of simulator.Team.Players.
	players []demoPlayer
	// matches are in date order.
	matches []demoMatch
}

type demoPlayer struct {
	name   string
	jersey int
	skills simulator.Skills
	// growth is added to every skill over the season.
	growth float64
}

type demoMatch struct {
	opponent, location string
	daysAgo            int
	seed               uint64
	// status is match.Ready when it is empty.
	status match.Status
	// isFilmed gives a ready match video, and sets to 15 points so that it renders quickly.
	isFilmed bool
}

func newSkills(serve, pass, attack, block float64) simulator.Skills {
	return simulator.Skills{Serve: serve, Pass: pass, Attack: attack, Block: block}
}

var demoTeams = []demoTeam{
	{
		name: "Harbor 17U", discipline: volleyball.Indoor,
		players: []demoPlayer{
			{name: "Freya Lindqvist", jersey: 4, skills: newSkills(0.8, 0.5, 0.4, 0.4)},
			{name: "Riley Okafor", jersey: athleteJersey, skills: newSkills(0.45, 0.4, 0.5, 0.4), growth: 0.45},
			{name: "Marisol Reyes", jersey: scorekeeperJersey, skills: newSkills(0.4, 0.4, 0.65, 0.85)},
			{name: "Camille Moreau", jersey: 9, skills: newSkills(0.55, 0.4, 0.6, 0.55)},
			{name: "Yuna Tanaka", jersey: 15, skills: newSkills(0.5, 0.25, 0.4, 0.4), growth: 0.1},
			{name: "Quinn Adler", jersey: 11, skills: newSkills(0.2, 0.4, 0.5, 0.6)},
			{name: "Jules Park", jersey: 2, skills: newSkills(0.5, 0.8, 0.3, 0.3)},
			{name: "Noor Haddad", jersey: 18, skills: newSkills(0.6, 0.5, 0.4, 0.35)},
			{name: "Tess Brennan", jersey: 21, skills: newSkills(0.4, 0.3, 0.45, 0.55)},
			{name: "Imani Cole", jersey: 6, skills: newSkills(0.45, 0.4, 0.5, 0.45)},
		},
		matches: []demoMatch{
			{opponent: "Lakeside", location: "Harbor Gym", daysAgo: 84, seed: 1},
			{opponent: "Summit Elite", location: "Summit Fieldhouse", daysAgo: 77, seed: 2},
			{opponent: "Riverbend", location: "Harbor Gym", daysAgo: 70, seed: 3},
			{opponent: "Northgate", location: "Northgate High", daysAgo: 63, seed: 4},
			{opponent: "Eastwood", location: "Harbor Gym", daysAgo: 56, seed: 5},
			{opponent: "Pine Valley", location: "Pine Valley Center", daysAgo: 42, seed: 6},
			{opponent: "Bayview", location: "Harbor Gym", daysAgo: 35, seed: 7},
			{opponent: "Lakeside", location: "Lakeside Arena", daysAgo: 28, seed: 8},
			{opponent: "Westbrook", location: "Westbrook Academy", daysAgo: 24, status: match.Failed},
			{opponent: "Summit Elite", location: "Harbor Gym", daysAgo: 21, seed: 9},
			{opponent: "Riverbend", location: "Riverbend High", daysAgo: 14, seed: 10},
			{opponent: "Eastwood", location: "Eastwood Gym", daysAgo: 7, seed: 11},
			{opponent: "Oak Ridge", location: "Convention Center, court 2", daysAgo: 3, seed: 12, status: match.Uploading},
			{opponent: "Bayview", location: "Convention Center, court 6", daysAgo: 2, seed: 47, status: match.Processing},
			{opponent: "Northgate", location: "Convention Center, court 4", daysAgo: 1, seed: 1313, isFilmed: true},
			{opponent: "Pine Valley", location: "Harbor Gym", seed: 14, status: match.Live},
			{opponent: "Summit Elite", location: "Summit Fieldhouse", daysAgo: -3, status: match.Scheduled},
		},
	},
	{
		name: "Harbor Beach", discipline: volleyball.Beach,
		players: []demoPlayer{
			{name: "Kai Mendes", jersey: 1, skills: newSkills(0.5, 0.5, 0.65, 0.7)},
			{name: "Lena Varga", jersey: 2, skills: newSkills(0.6, 0.55, 0.45, 0.4), growth: 0.2},
		},
		matches: []demoMatch{
			{opponent: "Silva / Brandt", location: "North Beach", daysAgo: 47, seed: 21},
			{opponent: "Ito / Walsh", location: "Pier Courts", daysAgo: 33, seed: 22},
			{opponent: "Duarte / King", location: "North Beach", daysAgo: 19, seed: 23},
			{opponent: "Ito / Walsh", location: "North Beach", daysAgo: 12, seed: 24},
			{opponent: "Silva / Brandt", location: "Pier Courts", daysAgo: 4, seed: 825, isFilmed: true},
		},
	},
	{
		name: "Harbor 15U", discipline: volleyball.Indoor,
		players: []demoPlayer{
			{name: "Mina Farouk", jersey: 3, skills: newSkills(0.5, 0.4, 0.3, 0.3)},
			{name: "Josie Calder", jersey: 8, skills: newSkills(0.4, 0.45, 0.55, 0.4), growth: 0.2},
			{name: "Priya Nair", jersey: 14, skills: newSkills(0.35, 0.3, 0.5, 0.6)},
			{name: "Elsa Winther", jersey: 10, skills: newSkills(0.55, 0.4, 0.45, 0.45)},
			{name: "Zoë Martin", jersey: 5, skills: newSkills(0.45, 0.4, 0.45, 0.35)},
			{name: "Hana Kovac", jersey: 16, skills: newSkills(0.3, 0.3, 0.45, 0.55)},
			{name: "Bea Santos", jersey: 1, skills: newSkills(0.5, 0.65, 0.3, 0.3)},
		},
		matches: []demoMatch{
			{opponent: "Lakeside", location: "Harbor Gym", daysAgo: 48, seed: 31},
			{opponent: "Eastwood", location: "Eastwood Gym", daysAgo: 34, seed: 32},
			{opponent: "Bayview", location: "Harbor Gym", daysAgo: 20, seed: 33},
			{opponent: "Oak Ridge", location: "Oak Ridge Middle", daysAgo: 6, seed: 34},
		},
	},
}
