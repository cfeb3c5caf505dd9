package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

const (
	// touchTolerance is the time within which two interpretations describe the same touch.
	touchTolerance = 0.2
	// blockDelay is the usual time from an attack to its block.
	blockDelay = 0.07
)

// buildActions returns the actions of a rally that are on the video. events ends with the dead ball.
func (s *scene) buildActions(events []event, posterior posterior) []Action {
	var actions []Action
	for index, touch := range events {
		if touch.kind != touchEvent || !s.isOnVideo(touch.contact.time) {
			continue
		}
		state, next := touch.state, events[index+1]
		action := s.newAction(touch, state.getActionType(), state.half, posterior)
		action.Target = getTarget(next)
		if action.Type == volleyball.ActionPass {
			previous := events[index-1].state
			action.IsFreeBall = state.isFreeBall() || previous.isFreeBall()
			if previous.getActionType() == volleyball.ActionServe {
				action.PassRating = ratePass(touch, next)
			}
		}
		if action.Type == volleyball.ActionServe || action.Type == volleyball.ActionAttack {
			action.SpeedKmh, action.ContactHeightMeters = measureSpeedKmh(touch, next), measureContactHeight(touch)
		}
		if !state.technique.hasBlock {
			actions = append(actions, action)
			continue
		}
		block := s.newAction(touch, volleyball.ActionBlock, state.half.Opposite(), posterior)
		block.TimeMs = s.recording.GetVideoTimeMs(touch.contact.time + blockDelay)
		action.Target, block.Target = block.Position, action.Target
		actions = append(actions, action, block)
	}
	return actions
}

func (s *scene) newAction(touch event, actionType volleyball.ActionType, half camera.Half, posterior posterior) Action {
	action := Action{
		TimeMs: s.recording.GetVideoTimeMs(touch.contact.time), Type: actionType, Half: half,
		Confidence: posterior.getActionProbability(newSymmetricInterval(touchTolerance).shift(touch.contact.time), actionType, half),
	}
	position := locateTouch(touch)
	if touch.contact.getSegment().isCalibrated {
		action.Position = getFloorPoint(position, actionType, half)
	}
	toucher, ok := s.findToucher(touch.contact, position, half)
	if ok {
		action.Track, action.Box = toucher.track, &toucher.Box
	}
	if ok && actionType == volleyball.ActionBlock {
		action.Blockers = s.findBlockers(toucher, touch.contact.time)
	}
	return action
}

// ratePass rates a serve reception by where and how high the setter meets the ball.
func ratePass(pass, next event) *int {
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
