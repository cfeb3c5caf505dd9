package play

import (
	"math"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

const (
	// touchTolerance is the time within which two interpretations describe the same touch.
	touchTolerance = 0.2
	// minTouchInterval is the time from a spike to its block.
	minTouchInterval = 0.05
)

// buildActions returns the actions of a rally that are on the video. events run from the serve to the dead ball.
func (s *scene) buildActions(events []event, posterior posterior) []Action {
	var actions []Action
	for index, touch := range events {
		if touch.kind != touchEvent || !s.isOnVideo(touch.contact.time) {
			continue
		}
		state, next := touch.state, events[index+1]
		if state.technique.hasBlock {
			actions = append(actions, s.buildAttackAndBlock(touch, next, posterior)...)
			continue
		}
		action := s.newAction(touch, touch.contact, state.grammar.LastType, state.half, posterior)
		action.Target = getTarget(next)
		switch action.Type {
		case volleyball.ActionServe, volleyball.ActionAttack:
			action.SpeedKmh, action.ContactHeightMeters = measureSpeedKmh(touch, next), measureContactHeight(touch)
		case volleyball.ActionPass:
			previous := events[index-1].state
			action.IsFreeBall = state.isFreeBall() || previous.isFreeBall()
			if previous.grammar.LastType == volleyball.ActionServe {
				action.PassRating = s.ratePass(touch, next)
			}
		}
		actions = append(actions, action)
	}
	return actions
}

// buildAttackAndBlock divides one contact: the attack ends the incoming segment, and the block starts the outgoing one.
func (s *scene) buildAttackAndBlock(touch, next event, posterior posterior) []Action {
	const maxOffset, halfFrame = 0.1, balltrack.FrameInterval / 2
	atAttack, atBlock := *touch.contact, *touch.contact
	if incoming := touch.contact.incoming; incoming != nil {
		atAttack.time = interval{-maxOffset, 0}.shift(touch.contact.time).clamp(incoming.arc.LastTime() + halfFrame)
		atAttack.imagePosition = incoming.arc.GetPosition(atAttack.time)
	}
	if outgoing := touch.contact.outgoing; outgoing != nil {
		atBlock.time = interval{0, maxOffset}.shift(touch.contact.time).clamp(outgoing.arc.FirstTime() - halfFrame)
		atBlock.imagePosition = outgoing.arc.GetPosition(atBlock.time)
	}
	atBlock.time = max(atBlock.time, atAttack.time+balltrack.FrameInterval)

	attack := s.newAction(touch, &atAttack, volleyball.ActionAttack, touch.state.half, posterior)
	block := s.newAction(touch, &atBlock, volleyball.ActionBlock, touch.state.half.Opposite(), posterior)
	attack.Target, block.Target = block.Position, getTarget(next)
	attack.ContactHeightMeters = measureContactHeight(touch)
	return []Action{attack, block}
}

// newAction returns an action of touch, with the time and the player at contact.
func (s *scene) newAction(touch event, contact *Contact, actionType volleyball.ActionType, half camera.Half, posterior posterior) Action {
	searched := newSymmetricInterval(touchTolerance).shift(touch.contact.time)
	action := Action{
		TimeMs:     s.recording.GetVideoTimeMs(contact.time),
		Type:       actionType,
		Half:       half,
		Confidence: posterior.getActionProbability(searched, actionType, half),
	}
	position := locateTouch(touch)
	if contact.getSegment().isCalibrated {
		action.Position = getFloorPoint(position, actionType, half)
	}
	if toucher, ok := s.findToucher(contact, position, half); ok {
		action.Track, action.Box = toucher.track, &toucher.Box
		if actionType == volleyball.ActionBlock {
			action.Blockers = s.findBlockers(toucher, contact.time)
		}
	}
	return action
}

// ratePass rates a serve reception by where and how high the setter meets the ball. It returns nil without a court, unless
// the team lost the ball.
func (s *scene) ratePass(pass, next event) *int {
	if !s.isOnVideo(next.contact.time) {
		return nil
	}
	if next.kind == deadBallEvent || next.state.half != pass.state.half {
		return new(0)
	}
	target, ok := locateEvent(next)
	depth, offset := math.Abs(target.y.value), math.Abs(target.x.value)
	const minOverhandHeight = 1.6
	switch {
	case !ok:
		return nil
	case depth < 2 && offset < 2.5 && target.z.value > minOverhandHeight:
		return new(3)
	case depth < 4 && offset < 4:
		return new(2)
	default:
		return new(1)
	}
}
