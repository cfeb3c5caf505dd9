package analysis

import (
	"math"
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/identity"
	"rallyline/server/internal/analysis/score"
	"rallyline/server/internal/volleyball"
)

const (
	// minRosterLogOdds is the lead in identity.MatchRoster by which a team is ours.
	minRosterLogOdds = 2.3
	// minScoreLogOdds is the lead in agreement with the scorer and the final scores by which a team is ours.
	minScoreLogOdds = 4
	// statedEndLogOdds outweighs the teams' colors and a change of ends against the rules.
	statedEndLogOdds = 19
)

// decodeScore decides which team is ours, by a coach's answer, else by the roster, else by the stated score, and decodes
// the score with that team as home.
func (i *interpretation) decodeScore() {
	input := score.Input{
		Discipline: i.Evidence.Discipline,
		Format:     i.Format,
		Rallies:    i.corrected.Rallies,
		Ends:       score.Ends{NearLogOdds: identity.CompareKits(i.corrected.Rallies), DefaultHalf: camera.NearHalf},
	}
	i.decoded = score.Decode(input)
	input.Scoreboard, input.FinalScores = volleyball.ComputeScoreboard(i.Format, i.ScoreEvents), i.corrected.SetScores
	hasStatedScore := len(input.Scoreboard.Points)+len(input.FinalScores) > 0

	isSwapped, isDecided := i.compareStatedEnd()
	if !isDecided {
		isSwapped, isDecided = i.compareRoster()
	}
	if !isDecided {
		firstIndex := slices.IndexFunc(i.decoded.Rallies, func(rally score.Rally) bool { return rally.IsRally })
		isSwapped = firstIndex >= 0 && i.decoded.Rallies[firstIndex].HomeHalf == camera.FarHalf
	}
	if isSwapped {
		input.Ends = input.Ends.SwapTeams()
	}
	i.applyStatedEnds(input.Ends)
	if isSwapped || hasStatedScore || len(i.corrected.HomeEnds) > 0 {
		i.decoded = score.Decode(input)
	}

	if !isDecided && hasStatedScore {
		input.Ends = input.Ends.SwapTeams()
		alternative := score.Decode(input)
		isDecided = math.Abs(i.decoded.Cost-alternative.Cost) >= minScoreLogOdds
		if isDecided && alternative.Cost < i.decoded.Cost {
			i.decoded = alternative
		}
	}
	i.isHomeProvisional = !isDecided
}

// compareStatedEnd reports whether the coach's latest answer makes the decoded away team ours.
func (i *interpretation) compareStatedEnd() (isSwapped, isDecided bool) {
	if len(i.corrected.HomeEnds) == 0 || len(i.corrected.Rallies) == 0 {
		return false, false
	}
	latest := i.corrected.HomeEnds[len(i.corrected.HomeEnds)-1]
	return i.decoded.Rallies[i.findCandidate(latest.TimeMs)].HomeHalf != evidence.ToHalf(latest.End), true
}

// compareRoster reports whether the numbers on the roster make the decoded away team ours.
func (i *interpretation) compareRoster() (isSwapped, isDecided bool) {
	home := identity.MatchRoster(i.listTeamRallies(volleyball.Home), i.roster)
	away := identity.MatchRoster(i.listTeamRallies(volleyball.Away), i.roster)
	// A team is not ours merely because the other team's numbers are not on the roster.
	return away > home, math.Abs(home-away) >= minRosterLogOdds && max(home, away) >= minRosterLogOdds/2
}

func (i *interpretation) applyStatedEnds(ends score.Ends) {
	if len(i.corrected.Rallies) == 0 {
		return
	}
	for _, stated := range i.corrected.HomeEnds {
		ends.NearLogOdds[i.findCandidate(stated.TimeMs)] = -statedEndLogOdds * float64(evidence.ToHalf(stated.End))
	}
}

// findCandidate returns the index of the candidate rally that is being played or prepared at timeMs.
func (i *interpretation) findCandidate(timeMs int) int {
	index, _ := slices.BinarySearchFunc(i.corrected.Rallies, timeMs, func(rally evidence.Rally, timeMs int) int { return rally.EndMs - timeMs })
	return min(index, len(i.corrected.Rallies)-1)
}
