package stats

import "rallyline/server/internal/volleyball"

// ClipBuilder builds the clip of any touch or rally of one match, whether or not a statistic counts it.
type ClipBuilder struct {
	participants *participantIndex
}

// NewClipBuilder returns the ClipBuilder of match.
func NewClipBuilder(match *Match) ClipBuilder {
	return ClipBuilder{participants: indexParticipants(match)}
}

// BuildActionClip returns the clip of one touch of rally.
func (b ClipBuilder) BuildActionClip(rally *volleyball.Rally, action *volleyball.Action) Clip {
	return makeClip(Credit{Key: Key{Dimensions: getPlayerDimensions(action)}, Rally: rally, Action: action}, b.participants)
}

// BuildRallyClip returns the clip of a whole rally.
func (b ClipBuilder) BuildRallyClip(rally *volleyball.Rally) Clip {
	return makeClip(Credit{Key: Key{Dimensions: Dimensions{TeamSide: volleyball.Home}}, Rally: rally}, b.participants)
}
