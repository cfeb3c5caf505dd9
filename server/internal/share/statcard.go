package share

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/statcard"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/team"
	"rallyline/server/internal/volleyball"
)

// cardPeriod is the match or the season that a stat card covers.
type cardPeriod struct {
	caption  string
	boxScore stats.BoxScore
}

// GetStatCard returns a player's card for a match, or for the season when matchID is nil. It requires a staff role or
// a confirmed link to the player.
func (s *Service) GetStatCard(ctx context.Context, playerID uuid.UUID, matchID *uuid.UUID) (statcard.Card, error) {
	player, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (team.Player, error) { return findShareablePlayer(tx, playerID) })
	if err != nil {
		return statcard.Card{}, err
	}
	var period cardPeriod
	if matchID == nil {
		period, err = s.loadSeasonPeriod(ctx, player)
	} else {
		period, err = s.loadMatchPeriod(ctx, player, *matchID)
	}
	if err != nil {
		return statcard.Card{}, err
	}
	return statcard.Card{
		Name: player.Name, Jersey: player.Jersey, Caption: period.caption, Figures: statcard.SelectFigures(player.Position, period.boxScore),
	}, nil
}

// SignStatCardURL returns the URL at which the user in ctx can download the picture of card.
func (s *Service) SignStatCardURL(ctx context.Context, card statcard.Card, playerID uuid.UUID, matchID *uuid.UUID) string {
	url := s.PublicURL + "/stat-cards/" + s.Tokens.Sign(ctx, playerID, time.Unix(0, 0)) + "/" + card.GetFileName()
	if matchID != nil {
		url += "?matchId=" + matchID.String()
	}
	return url
}

// GetSignedStatCard is GetStatCard for the user and the player of a token from SignStatCardURL.
func (s *Service) GetSignedStatCard(ctx context.Context, token string, matchID *uuid.UUID) (statcard.Card, error) {
	ctx, playerID, err := s.Tokens.Verify(ctx, token)
	if err != nil {
		return statcard.Card{}, err
	}
	return s.GetStatCard(ctx, playerID, matchID)
}

func findShareablePlayer(tx *gorm.DB, playerID uuid.UUID) (team.Player, error) {
	player, err := database.FindRow[team.Player](tx, "id = ?", playerID)
	if err != nil {
		return team.Player{}, err
	}
	return player, tx.Exec("SELECT require_access(true, ? IN (SELECT get_private_player_ids()))", playerID).Error
}

func (s *Service) loadSeasonPeriod(ctx context.Context, player team.Player) (cardPeriod, error) {
	cardTeam, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (team.Team, error) {
		return database.FindRow[team.Team](tx, "id = ?", player.TeamID)
	})
	if err != nil {
		return cardPeriod{}, err
	}
	profile, err := s.Analytics.GetProfile(ctx, player.ID)
	return cardPeriod{caption: cardTeam.Name + " · " + cardTeam.Season, boxScore: profile.Totals.BoxScore}, err
}

func (s *Service) loadMatchPeriod(ctx context.Context, player team.Player, matchID uuid.UUID) (cardPeriod, error) {
	played, err := s.Analytics.GetMatch(ctx, matchID)
	if err != nil {
		return cardPeriod{}, err
	}
	if played.TeamID != player.TeamID {
		return cardPeriod{}, apperror.ErrNotFound
	}
	result := "vs"
	if home, away := volleyball.CountSetsWon(played.Sets); (volleyball.Format{BestOf: played.BestOf}).IsMatchComplete(home, away) {
		result = stats.FormatScore(home, away)
	}
	date, err := s.convertToUserZone(ctx, played.Date)
	period := cardPeriod{caption: fmt.Sprintf("%s %s %s · %s", played.TeamName, result, played.Opponent, date.Format(dateLayout))}
	for _, row := range stats.ComputeScoreSheet(played, 0).Home.Players {
		if row.PlayerID != nil && *row.PlayerID == player.ID {
			period.boxScore = row.BoxScore
		}
	}
	return period, err
}
