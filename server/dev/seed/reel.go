package main

import (
	"context"

	"gorm.io/gorm"

	"rallyline/server/internal/account"
	"rallyline/server/internal/analytics"
	"rallyline/server/internal/database"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/montage"
	"rallyline/server/internal/playlist"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/volleyball"
)

const demoClipCount = 4

// seedReel turns the athlete's first kills on video into a playlist of the coach's and a reel of the player's, which the
// first worker renders.
func (s *seeder) seedReel(coachCtx context.Context) error {
	teamName := s.teams[0].name
	page, err := s.api.Analytics.ListMoments(coachCtx, analytics.MomentQuery{TeamID: getDemoID(teamName), Filter: highlight.Filter{
		PlayerID: new(getDemoID(teamName, athleteJersey)), Type: new(volleyball.ActionAttack), Outcome: new(volleyball.OutcomePoint),
	}})
	if err != nil || len(page.Items) == 0 {
		return err
	}
	kills := page.Items[0].Moments
	demoPlaylist := playlist.Playlist{ID: getDemoID(teamName, "playlist"), MatchID: kills[0].MatchID, Name: "Outside attack"}
	demoReel := reel.Input{
		ID: getDemoID(teamName, "reel"), Title: "My best kills",
		Style: montage.Style{Orientation: montage.Landscape, HasTitleCard: true, HasMarker: true},
	}
	for _, kill := range kills[:min(len(kills), demoClipCount)] {
		demoPlaylist.RallyIDs = append(demoPlaylist.RallyIDs, kill.RallyID)
		demoReel.Clips = append(demoReel.Clips, reel.Clip{ID: kill.ID})
	}
	if _, err := s.api.Playlists.Create(coachCtx, demoPlaylist); err != nil {
		return err
	}
	return s.exportAsPlayer(coachCtx, demoReel)
}

func (s *seeder) exportAsPlayer(ctx context.Context, input reel.Input) error {
	player, err := database.Query(ctx, s.worker.DB, func(tx *gorm.DB) (account.User, error) {
		return database.FindRow[account.User](tx, "email = ?", s.logins.Player.Email)
	})
	if err != nil {
		return err
	}
	ctx = database.WithUserID(ctx, player.ID)
	if _, err := s.api.Reels.Create(ctx, input); err != nil {
		return err
	}
	_, err = s.api.Reels.Render(ctx, input.ID)
	return err
}
