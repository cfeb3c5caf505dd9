package analysis

import (
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/identity"
	"rallyline/server/internal/volleyball"
)

// buildRallies returns the records of the decoded rallies, without ids.
func (i *interpretation) buildRallies() []volleyball.Rally {
	rallies := []volleyball.Rally{}
	for index, candidateIndex := range i.listRallyCandidates() {
		source, decoded := &i.corrected.Rallies[candidateIndex], i.decoded.Rallies[candidateIndex]
		rally := volleyball.Rally{
			Index:        index,
			StartMs:      source.StartMs,
			EndMs:        source.EndMs,
			SetNo:        decoded.SetNo,
			Server:       decoded.Server,
			Winner:       decoded.Winner,
			PointsHome:   decoded.PointsHome,
			PointsAway:   decoded.PointsAway,
			HomeRotation: i.identified[volleyball.Home][index].Rotation,
			AwayRotation: i.identified[volleyball.Away][index].Rotation,
			HomeEnd:      new(i.Evidence.ToEnd(decoded.HomeHalf)),
			HasGap:       source.HasGap,
			Actions:      make([]volleyball.Action, len(source.Touches)),
		}
		for touchIndex := range source.Touches {
			touch, side := &source.Touches[touchIndex], volleyball.Away
			if touch.Half == decoded.HomeHalf {
				side = volleyball.Home
			}
			identified := i.identified[side][index]
			rally.Actions[touchIndex] = buildAction(touch, identified.Attributions[touchIndex])
			rally.Actions[touchIndex].TeamSide, rally.Actions[touchIndex].Rotation = side, identified.Rotation
		}
		assignOutcomes(&rally, source.Touches)
		rallies = append(rallies, rally)
	}
	return rallies
}

// buildAction returns the action of touch. Its confidence covers all that it states: the type, the team and any player.
func buildAction(touch *evidence.Touch, attribution identity.Attribution) volleyball.Action {
	action := volleyball.Action{
		Identity:            attribution.Player,
		Type:                touch.Type,
		TMs:                 touch.TimeMs,
		Confidence:          touch.Confidence,
		PassRating:          touch.PassRating,
		IsFreeBall:          touch.IsFreeBall,
		SpeedKmh:            touch.SpeedKmh,
		ContactHeightMeters: touch.ContactHeightMeters,
		PlayerBox:           touch.PlayerBox,
		IsConfirmed:         touch.Constraint.IsConfirmed,
	}
	if attribution.Player != (volleyball.Identity{}) {
		action.Confidence *= attribution.Probability
	}
	action.Confidence = evidence.RoundValue(action.Confidence)
	if position := touch.Position; position != nil {
		action.CourtX, action.CourtY = new(position.X), new(position.Y)
	}
	if target := touch.Target; target != nil {
		action.TargetX, action.TargetY = new(target.X), new(target.Y)
	}
	if touch.Type == volleyball.ActionBlock {
		action.Blockers = append([]volleyball.Identity{attribution.Player}, attribution.Assists...)
	}
	return action
}
