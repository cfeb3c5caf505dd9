package play

import (
	"cmp"
	"math"
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

const (
	// touchTolerance is the time within which two interpretations describe the same touch.
	touchTolerance = 0.2
	// blockDelay is the usual time from an attack to its block.
	blockDelay = 0.07
	// minReachProbability is the evidence that crediting a touch to a player needs.
	minReachProbability = 0.06
	// minAssistProbability is the evidence that counting a further player in a block needs.
	minAssistProbability = 0.12
	maxBlockerCount      = 3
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
	if touch.contact.getSegment().isCalibrated() {
		action.Position = getFloorPoint(position, actionType, half)
	}
	for rank, candidate := range s.rankPlayers(touch.contact, position, half) {
		if rank == 0 {
			action.Track, action.Box = candidate.track, &candidate.Box
		}
		if actionType == volleyball.ActionBlock && rank < maxBlockerCount && (rank == 0 || candidate.probability >= minAssistProbability) {
			action.Blockers = append(action.Blockers, candidate.track)
		}
	}
	return action
}

type rankedPlayer struct {
	player
	probability float64
}

// rankPlayers returns the players of half who can reach the ball at position, the nearest first.
func (s *scene) rankPlayers(contact *Contact, position vectorMeasurement, half camera.Half) []rankedPlayer {
	var players []rankedPlayer
	for candidate := range s.iteratePlayers(contact.time) {
		if probability := candidate.getReachProbability(contact, position); candidate.canBeIn(half) && probability >= minReachProbability {
			players = append(players, rankedPlayer{candidate, probability})
		}
	}
	slices.SortStableFunc(players, func(a, b rankedPlayer) int { return cmp.Compare(b.probability, a.probability) })
	return players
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
