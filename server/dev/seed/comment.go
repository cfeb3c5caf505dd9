package main

import (
	"context"

	"github.com/google/uuid"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/comment"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/volleyball"
)

// seedComments has the coach write to the team about a block, and to the athlete about a kill.
func (s *seeder) seedComments(coachCtx context.Context) error {
	teamName := s.teams[0].name
	for _, demo := range []struct {
		playerID   *uuid.UUID
		actionType volleyball.ActionType
		text       string
	}{
		{nil, volleyball.ActionBlock, "This is the block we practiced: feet set early, hands over the net."},
		{new(getDemoID(teamName, athleteJersey)), volleyball.ActionAttack, "You waited for the set and found the open court. What did you see here?"},
	} {
		filter := highlight.Filter{PlayerID: demo.playerID, Type: &demo.actionType, Outcome: new(volleyball.OutcomePoint)}
		page, err := s.api.Analytics.ListMoments(coachCtx, analytics.MomentQuery{TeamID: getDemoID(teamName), Filter: filter})
		if err != nil {
			return err
		}
		if len(page.Items) == 0 {
			continue
		}
		moment := page.Items[0].Moments[0]
		input := comment.Input{ID: uuid.New(), MatchID: moment.MatchID, MomentID: moment.ID, PlayerID: demo.playerID, Text: demo.text}
		if _, err := s.api.Comments.Create(coachCtx, input); err != nil {
			return err
		}
	}
	return nil
}
