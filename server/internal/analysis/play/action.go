package play

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

const (
	// touchTolerance is the time within which two interpretations describe the same touch.
	touchTolerance = 0.2
	// blockDelay is the usual time from an attack to its block.
	blockDelay = 0.07
	// minReachProbability is the evidence that crediting a touch to a player needs.
	minReachProbability = 0.08
)

// buildActions returns the actions of the touches that are on the video.
func (s *scene) buildActions(touches []event, deadBall event, events posterior) []Action {
	var actions []Action
	for index, touch := range touches {
		if touch.kind != touchEvent || touch.contact.time < -touchTolerance || touch.contact.time > s.recording.Duration() {
			continue
		}
		next := deadBall
		if index+1 < len(touches) {
			next = touches[index+1]
		}
		state := touch.state
		action := s.newAction(touch.contact, state.getActionType(), state.half, events)
		action.Target = getTarget(touch, next)
		action.IsFreeBall = isFreeBall(state) || index > 0 && isFreeBall(touches[index-1].state) && action.Type == volleyball.ActionPass
		if index == 1 {
			action.PassRating = ratePass(touch, next)
		}
		if state.technique.hasBlock {
			block := s.newAction(touch.contact, volleyball.ActionBlock, state.half.Opposite(), events)
			block.TimeMs = s.recording.GetVideoTimeMs(touch.contact.time + blockDelay)
			action.Target, block.Target = block.Position, action.Target
			actions = append(actions, action, block)
			continue
		}
		if action.Type == volleyball.ActionServe || action.Type == volleyball.ActionAttack {
			action.SpeedKmh = measureSpeedKmh(touch.contact)
		}
		actions = append(actions, action)
	}
	markBlockedAttack(actions, deadBall.state.ballHalf)
	return actions
}

func (s *scene) newAction(contact *Contact, actionType volleyball.ActionType, half camera.Half, events posterior) Action {
	action := Action{TimeMs: s.recording.GetVideoTimeMs(contact.time), Type: actionType, Half: half}
	action.Confidence = events.getProbability(interval{contact.time - touchTolerance, contact.time + touchTolerance},
		func(candidate event) bool {
			return candidate.kind == touchEvent && candidate.state.hasAction(actionType, half)
		})
	if reach := contact.reach[getHalfIndex(half)]; reach.probability >= minReachProbability {
		action.Track, action.Box = reach.nearest.track, &reach.nearest.Box
	}
	action.Position = locateTouch(contact, actionType, half)
	if actionType == volleyball.ActionBlock {
		s.assignBlockers(&action, contact)
	}
	const maxHeightDeviation = 0.25
	isHit := actionType == volleyball.ActionServe || actionType == volleyball.ActionAttack
	if isHit && contact.getSegment().isCalibrated() && contact.position.z.deviation < maxHeightDeviation {
		action.ContactHeightMeters = new(contact.position.z.value)
	}
	return action
}

// locateTouch returns the floor point under a touch, within the player's half.
func locateTouch(contact *Contact, actionType volleyball.ActionType, half camera.Half) *r3.Vec {
	const minDepth = 0.2
	if !contact.getSegment().isCalibrated() {
		return nil
	}
	depth := max(contact.position.y.value*float64(half), minDepth)
	if actionType == volleyball.ActionBlock {
		depth = minDepth
	}
	return &r3.Vec{X: contact.position.x.value, Y: depth * float64(half)}
}

func getTarget(touch, next event) *r3.Vec {
	if next.kind == unseenTouchEvent || next.contact.getSegment() == nil || !next.contact.getSegment().isCalibrated() {
		return nil
	}
	if next.kind == touchEvent {
		return locateTouch(next.contact, next.state.getActionType(), next.state.half)
	}
	return &r3.Vec{X: next.contact.position.x.value, Y: next.contact.position.y.value}
}

func isFreeBall(state *playState) bool {
	return state.grammar.LastType == volleyball.ActionPass && state.technique.isCrossing && state.grammar.TouchCount > 1
}

// ratePass rates a serve reception by where and how high the setter meets the ball.
func ratePass(pass, next event) *int {
	if next.kind == deadBallEvent || next.state.half != pass.state.half {
		return new(0)
	}
	target := getTarget(pass, next)
	if target == nil {
		return nil
	}
	const minOverhandHeight = 1.7
	depth, isOverhand := math.Abs(target.Y), next.contact.position.z.value > minOverhandHeight
	switch {
	case isOverhand && depth < 2 && math.Abs(target.X) < 2.5:
		return new(3)
	case depth < 4 && math.Abs(target.X) < 4:
		return new(2)
	default:
		return new(1)
	}
}

func measureSpeedKmh(contact *Contact) *float64 {
	const maxRelativeDeviation, kmhPerMeterPerSecond = 0.15, 3.6
	if contact.outgoing == nil || !contact.outgoing.isCalibrated() {
		return nil
	}
	velocity := contact.launch.velocity
	speed := r3.Norm(velocity.getValue())
	if max(velocity.x.deviation, velocity.y.deviation) > maxRelativeDeviation*speed {
		return nil
	}
	return new(speed * kmhPerMeterPerSecond)
}

// assignBlockers lists the blocking team's players who are at the net beside the contact.
func (s *scene) assignBlockers(block *Action, contact *Contact) {
	const maxBlockerCount = 3
	if block.Track == nil {
		return
	}
	var blockers []player
	for candidate := range s.iteratePlayers(contact.time) {
		if candidate.track.Half != block.Half.Opposite() && getReachProbability(contact, candidate) >= minReachProbability {
			blockers = append(blockers, candidate)
		}
	}
	slices.SortStableFunc(blockers, func(a, b player) int {
		return cmp.Compare(getReachProbability(contact, b), getReachProbability(contact, a))
	})
	for _, blocker := range blockers[:min(len(blockers), maxBlockerCount)] {
		block.Blockers = append(block.Blockers, blocker.track)
	}
}

// markBlockedAttack sets IsBlocked when the rally ends with a block, or one cover after it, in the attacker's half.
func markBlockedAttack(actions []Action, finalHalf camera.Half) {
	for index := max(len(actions)-2, 1); index < len(actions); index++ {
		attack := &actions[index-1]
		if actions[index].Type == volleyball.ActionBlock && attack.Type == volleyball.ActionAttack && attack.Half == finalHalf {
			attack.IsBlocked = true
		}
	}
}
