package stats

import (
	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

const (
	// A rally's clip shows the toss before the serve and the reaction after the dead ball.
	rallyLeadMs = 1500
	rallyTailMs = 1000
	// A touch's clip shows the two touches that built up to it, and its result.
	actionLeadMs = 4000
	actionTailMs = 3000
)

// Clip is a stretch of a match's video that shows one touch with its build-up, or one rally.
type Clip struct {
	// ID is ActionID, or RallyID for a whole rally.
	ID         uuid.UUID              `json:"id"`
	MatchID    uuid.UUID              `json:"matchId"`
	RallyID    uuid.UUID              `json:"rallyId"`
	ActionID   *uuid.UUID             `json:"actionId"`
	ActionType *volleyball.ActionType `json:"actionType"`
	TeamSide   volleyball.TeamSide    `json:"teamSide"`
	Title      string                 `json:"title"`
	StartMs    int                    `json:"startMs"`
	EndMs      int                    `json:"endMs"`
	TMs        int                    `json:"tMs"`
	SetNo      int                    `json:"setNo"`
	PointsHome int                    `json:"pointsHome"`
	PointsAway int                    `json:"pointsAway"`
	Opponent   string                 `json:"opponent"`
	IsFlagged  bool                   `json:"isFlagged"`
}

// ListClips returns, in time order, one clip for each touch or rally that filter counts in set setNo, or in the whole
// match when setNo is 0.
func ListClips(match *Match, setNo int, filter Filter) []Clip {
	participants := indexParticipants(match)
	clips := []Clip{}
	isListed := map[uuid.UUID]bool{}
	for _, credit := range ListCredits(match.selectRallies(setNo)) {
		if !filter.Matches(&credit.Key) {
			continue
		}
		if clip := makeClip(credit, participants); !isListed[clip.ID] {
			isListed[clip.ID] = true
			clips = append(clips, clip)
		}
	}
	return clips
}

func makeClip(credit Credit, participants *participantIndex) Clip {
	rally, action := credit.Rally, credit.Action
	clip := Clip{
		ID:         rally.ID,
		MatchID:    participants.match.ID,
		RallyID:    rally.ID,
		TeamSide:   credit.TeamSide,
		Title:      formatRallyTitle(rally, participants),
		StartMs:    max(rally.StartMs-rallyLeadMs, 0),
		EndMs:      rally.EndMs + rallyTailMs,
		TMs:        rally.StartMs,
		SetNo:      rally.SetNo,
		PointsHome: rally.PointsHome,
		PointsAway: rally.PointsAway,
		Opponent:   participants.match.Opponent,
		IsFlagged:  credit.IsFlagged(),
	}
	if action == nil {
		return clip
	}
	clip.ID, clip.ActionID, clip.ActionType, clip.TMs = action.ID, &action.ID, &action.Type, action.TMs
	clip.StartMs = max(clip.StartMs, action.TMs-actionLeadMs)
	clip.EndMs = min(clip.EndMs, action.TMs+actionTailMs)
	// An untouched ace, credited to the receiving team, keeps the rally's title.
	if action.TeamSide == credit.TeamSide {
		clip.Title = formatActionTitle(action, participants.find(credit.TeamSide, credit.Player))
	}
	return clip
}
