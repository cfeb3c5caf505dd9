package stats

import (
	"slices"

	"rallyline/server/internal/volleyball"
)

// PassQuality is the quality of the ball that a setter received.
type PassQuality string

// The pass qualities.
const (
	// PassPerfect is a reception rated 3.
	PassPerfect PassQuality = "perfect"
	// PassGood is a reception rated 2.
	PassGood PassQuality = "good"
	// PassPoor is a reception rated 1 or 0.
	PassPoor PassQuality = "poor"
	// PassTransition is any ball other than a reception.
	PassTransition PassQuality = "transition"
)

var passQualitiesByRating = [...]PassQuality{PassPoor, PassPoor, PassGood, PassPerfect}

// creditAction applies the box score's definitions to the rally's action at index.
func (c *creditCollector) creditAction(index int) {
	action := &c.rally.Actions[index]
	if action.Outcome == nil {
		return
	}
	switch action.Type {
	case volleyball.ActionServe:
		c.creditServe(action, index)
	case volleyball.ActionPass:
		c.creditReception(action, index)
	case volleyball.ActionSet:
		c.creditSet(action, index)
	case volleyball.ActionBlock:
		c.creditBlock(action)
	case volleyball.ActionDig:
		c.creditDig(action, index)
	}
	if isAttackAttempt(action) {
		c.creditAttack(action, index)
	}
}

func (c *creditCollector) creditOutcome(action *volleyball.Action, dimensions Dimensions, skill skill) {
	switch *action.Outcome {
	case volleyball.OutcomePoint:
		c.add(action, dimensions, skill.attempts, skill.points)
	case volleyball.OutcomeError:
		c.add(action, dimensions, skill.attempts, skill.errors)
	default:
		c.add(action, dimensions, skill.attempts, skill.inPlay)
	}
}

func (c *creditCollector) creditServe(serve *volleyball.Action, index int) {
	dimensions := getPlayerDimensions(serve)
	dimensions.Zone = findServeZone(serve)
	c.creditOutcome(serve, dimensions, serving)

	receiver := serve.TeamSide.Opponent()
	if serve.HasOutcome(volleyball.OutcomePoint) && !c.isReception(index+1, receiver) {
		// No player touched the ace, so its reception error is charged to the team.
		team := Dimensions{TeamSide: receiver, Player: UnknownPlayer}
		c.add(serve, team, ReceptionErrors, ReceptionsRated0)
		c.add(serve, c.addRotation(team), ReceptionAttempts)
	}
}

// isReception reports whether the action at index is the pass of a serve by side.
func (c *creditCollector) isReception(index int, side volleyball.TeamSide) bool {
	pass := c.getAction(index, side)
	if !hasType(pass, volleyball.ActionPass) {
		return false
	}
	isAfterUnseenServe := index == 0 && pass.PassRating != nil
	return isAfterUnseenServe || hasType(c.getAction(index-1, side.Opponent()), volleyball.ActionServe)
}

func (c *creditCollector) creditReception(pass *volleyball.Action, index int) {
	if !c.isReception(index, pass.TeamSide) {
		return
	}
	dimensions := getPlayerDimensions(pass)
	c.add(pass, c.addRotation(dimensions), ReceptionAttempts)

	serve := c.getAction(index-1, pass.TeamSide.Opponent())
	switch {
	case pass.HasOutcome(volleyball.OutcomeError), serve != nil && serve.HasOutcome(volleyball.OutcomePoint):
		c.add(pass, dimensions, ReceptionErrors, ReceptionsRated0)
	case pass.PassRating != nil:
		c.add(pass, dimensions, receptionsByRating[*pass.PassRating])
	}
}

func (c *creditCollector) creditSet(set *volleyball.Action, index int) {
	dimensions := c.addRotation(getPlayerDimensions(set))
	if !c.isReception(index-1, set.TeamSide) {
		dimensions.PassQuality = PassTransition
	} else if rating := c.rally.Actions[index-1].PassRating; rating != nil {
		dimensions.PassQuality = passQualitiesByRating[*rating]
	}
	if attack := c.getAction(index+1, set.TeamSide); hasType(attack, volleyball.ActionAttack) {
		dimensions.Zone = findAttackZone(attack)
		dimensions.Attacker = GetPlayerKey(attack.Identity)
	}
	c.add(set, dimensions, SetAttempts)
}

// isAttackAttempt reports whether action is a deliberate attack, or any other ball that crossed the net and scored.
func isAttackAttempt(action *volleyball.Action) bool {
	if action.HasOutcome(volleyball.OutcomePoint) {
		return !hasType(action, volleyball.ActionServe, volleyball.ActionBlock)
	}
	return action.Type == volleyball.ActionAttack && !action.IsFreeBall
}

func (c *creditCollector) creditAttack(attack *volleyball.Action, index int) {
	dimensions := getPlayerDimensions(attack)
	dimensions.Zone = findAttackZone(attack)
	dimensions.Direction = findDirection(attack)
	c.creditOutcome(attack, dimensions, attacking)

	if attack.IsBlocked && attack.HasOutcome(volleyball.OutcomeError) {
		c.add(attack, dimensions, AttacksBlocked)
	}
	if !attack.HasOutcome(volleyball.OutcomePoint) {
		return
	}
	if assist := c.getAction(index-1, attack.TeamSide); isBallHandling(assist) {
		c.creditAssist(assist, dimensions.Player)
	}
	if c.isFirstPossession(index, attack.TeamSide) {
		c.add(attack, c.addRotation(getPlayerDimensions(attack)), FirstBallKills)
	}
}

// creditAssist gives nothing to the attacker, whose own pass precedes the kill when the set between them is missing.
func (c *creditCollector) creditAssist(assist *volleyball.Action, attacker PlayerKey) {
	if dimensions := getPlayerDimensions(assist); dimensions.Player != attacker || attacker == UnknownPlayer {
		c.add(assist, dimensions, Assists)
	}
}

// isFirstPossession reports whether side has only passed and set between its reception and the action at index.
func (c *creditCollector) isFirstPossession(index int, side volleyball.TeamSide) bool {
	for isBallHandling(c.getAction(index-1, side)) {
		index--
	}
	return c.isReception(index, side)
}

func (c *creditCollector) creditBlock(block *volleyball.Action) {
	dimensions := getPlayerDimensions(block)
	c.add(block, dimensions, BlockTouches)
	switch {
	case block.HasOutcome(volleyball.OutcomeError):
		c.add(block, dimensions, BlockErrors)
	case block.HasOutcome(volleyball.OutcomePoint) && len(block.Blockers) <= 1:
		c.add(block, dimensions, BlockPoints, BlockSolos)
	case block.HasOutcome(volleyball.OutcomePoint):
		c.add(block, dimensions, BlockPoints)
		for _, blocker := range block.Blockers {
			c.add(block, Dimensions{TeamSide: block.TeamSide, Player: GetPlayerKey(blocker)}, BlockAssists)
		}
	}
}

func (c *creditCollector) creditDig(dig *volleyball.Action, index int) {
	if dig.IsFreeBall || dig.HasOutcome(volleyball.OutcomeError) {
		return
	}
	// After an opposing set, the attack itself is the touch that the analysis missed.
	opposing := c.getAction(index-1, dig.TeamSide.Opponent())
	isAfterAttack := hasType(opposing, volleyball.ActionAttack, volleyball.ActionSet) && !opposing.IsFreeBall
	if isAfterAttack || hasType(c.getAction(index-1, dig.TeamSide), volleyball.ActionBlock) {
		c.add(dig, getPlayerDimensions(dig), Digs)
	}
}

func (c *creditCollector) addRotation(dimensions Dimensions) Dimensions {
	dimensions.Rotation = c.getRotation(dimensions.TeamSide)
	return dimensions
}

func getPlayerDimensions(action *volleyball.Action) Dimensions {
	return Dimensions{TeamSide: action.TeamSide, Player: GetPlayerKey(action.Identity)}
}

func isBallHandling(action *volleyball.Action) bool {
	return hasType(action, volleyball.ActionPass, volleyball.ActionSet, volleyball.ActionDig)
}

// hasType reports whether action is not nil and has one of types.
func hasType(action *volleyball.Action, types ...volleyball.ActionType) bool {
	return action != nil && slices.Contains(types, action.Type)
}
