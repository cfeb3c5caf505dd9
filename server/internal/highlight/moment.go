// Package highlight chooses the moments of a match that are worth watching, with no I/O.
package highlight

import (
	"github.com/google/uuid"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

const (
	// trimMarginMs is how far a moment can be extended beyond its rally.
	trimMarginMs  = 4000
	minDurationMs = 1000
)

// Moment is a clip with the play that it shows.
type Moment struct {
	stats.Clip
	MinStartMs int `json:"minStartMs"`
	MaxEndMs   int `json:"maxEndMs"`
	// ThumbnailURL is signed for one user, so this package leaves it nil.
	ThumbnailURL *string           `json:"thumbnailUrl"`
	Rally        *volleyball.Rally `json:"-"`
	// Action is nil for a whole rally.
	Action *volleyball.Action `json:"-"`
}

// Trim returns the moment with new bounds. If they are too close together or outside its limits, it returns the moment
// unchanged and false.
func (m Moment) Trim(startMs, endMs int) (trimmed Moment, isValid bool) {
	if startMs < m.MinStartMs || endMs > m.MaxEndMs || endMs-startMs < minDurationMs {
		return m, false
	}
	m.StartMs, m.EndMs = startMs, endMs
	return m, true
}

// GetThumbnailAction returns the moment's touch, or the last one of a whole rally, or nil when the rally has none.
func (m Moment) GetThumbnailAction() *volleyball.Action {
	if m.Action != nil || len(m.Rally.Actions) == 0 {
		return m.Action
	}
	return &m.Rally.Actions[len(m.Rally.Actions)-1]
}

// Filter selects touches of our team. A nil field matches any value.
type Filter struct {
	PlayerID *uuid.UUID
	Type     *volleyball.ActionType
	Outcome  *volleyball.Outcome
}

func (f Filter) matches(action *volleyball.Action) bool {
	return action.TeamSide == volleyball.Home &&
		(f.PlayerID == nil || action.PlayerID != nil && *action.PlayerID == *f.PlayerID) &&
		(f.Type == nil || action.Type == *f.Type) &&
		(f.Outcome == nil || action.HasOutcome(*f.Outcome))
}

// Catalog finds the moments of one match.
type Catalog struct {
	Match *stats.Match
	clips stats.ClipBuilder
}

// NewCatalog returns the Catalog of match. Its moments point into match.
func NewCatalog(match *stats.Match) Catalog {
	return Catalog{Match: match, clips: stats.NewClipBuilder(match)}
}

// FindMoment returns the moment of the touch or rally with id.
func (c Catalog) FindMoment(id uuid.UUID) (moment Moment, isFound bool) {
	for index := range c.Match.Rallies {
		if rally := &c.Match.Rallies[index]; rally.ID == id {
			return c.buildRallyMoment(rally), true
		}
	}
	rally, action := volleyball.FindAction(c.Match.Rallies, id)
	if action == nil {
		return Moment{}, false
	}
	return c.buildActionMoment(rally, action), true
}

// ListMoments returns the touches that filter selects, in time order.
func (c Catalog) ListMoments(filter Filter) []Moment {
	var moments []Moment
	for rallyIndex := range c.Match.Rallies {
		rally := &c.Match.Rallies[rallyIndex]
		for index := range rally.Actions {
			if action := &rally.Actions[index]; filter.matches(action) {
				moments = append(moments, c.buildActionMoment(rally, action))
			}
		}
	}
	return moments
}

func (c Catalog) buildActionMoment(rally *volleyball.Rally, action *volleyball.Action) Moment {
	return newMoment(c.clips.BuildActionClip(rally, action), rally, action)
}

func (c Catalog) buildRallyMoment(rally *volleyball.Rally) Moment {
	return newMoment(c.clips.BuildRallyClip(rally), rally, nil)
}

func newMoment(clip stats.Clip, rally *volleyball.Rally, action *volleyball.Action) Moment {
	return Moment{
		Clip: clip, MinStartMs: max(0, rally.StartMs-trimMarginMs), MaxEndMs: rally.EndMs + trimMarginMs, Rally: rally, Action: action,
	}
}
