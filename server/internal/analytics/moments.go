package analytics

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// A page ends with the match that reaches any of these counts. The first two bound its time, since each match is loaded
// whole, and the third its size.
const momentPageMatchCount, momentPageRallyCount, momentPageMomentCount = 3, 150, 100

// MatchMoments is a selection from one match.
type MatchMoments struct {
	Match   *stats.Match
	Moments []highlight.Moment
}

// MomentPage has selections from a few matches, newest first.
type MomentPage struct {
	Items []MatchMoments
	// NextMatchID starts the next page, and is nil on the last one.
	NextMatchID *uuid.UUID
}

// MomentQuery selects touches from a team's matches that have video.
type MomentQuery struct {
	highlight.Filter
	TeamID uuid.UUID
	// MatchID, if not nil, is the only match searched.
	MatchID *uuid.UUID
	// FirstMatchID defaults to the newest match.
	FirstMatchID *uuid.UUID
}

// LoadCatalog returns the moments of a match.
func LoadCatalog(tx *gorm.DB, matchID uuid.UUID) (highlight.Catalog, error) {
	match, err := LoadMatch(tx, matchID)
	if err != nil {
		return highlight.Catalog{}, err
	}
	return highlight.NewCatalog(match), nil
}

// ListMoments returns every touch that query selects.
func (s *Service) ListMoments(ctx context.Context, query MomentQuery) (MomentPage, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (MomentPage, error) {
		return loadMomentPage(tx, query, selectTouches(tx, query), func(catalog highlight.Catalog) []highlight.Moment {
			return catalog.ListMoments(query.Filter)
		})
	})
}

// ListHighlights returns the highlights of each match, or those of query.PlayerID in it, best first.
func (s *Service) ListHighlights(ctx context.Context, query MomentQuery) (MomentPage, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (MomentPage, error) {
		candidates := selectTouches(tx, query).Where("outcome IS DISTINCT FROM ?", volleyball.OutcomeError)
		return loadMomentPage(tx, query, candidates, func(catalog highlight.Catalog) []highlight.Moment {
			return catalog.SelectHighlights(query.PlayerID)
		})
	})
}

// selectTouches returns a subquery for the touches that query selects in the outer query's match.
func selectTouches(tx *gorm.DB, query MomentQuery) *gorm.DB {
	// GORM leaves nil fields out of the condition.
	condition := struct {
		MatchID, PlayerID *uuid.UUID
		Type              *volleyball.ActionType
		Outcome           *volleyball.Outcome
	}{query.MatchID, query.PlayerID, query.Type, query.Outcome}
	return tx.Table("actions").Where("match_id = matches.id AND team_side = ?", volleyball.Home).Where(&condition)
}

// loadMomentPage applies selectMoments to the matches in which the subquery touches finds a row.
func loadMomentPage(
	tx *gorm.DB, query MomentQuery, touches *gorm.DB, selectMoments func(highlight.Catalog) []highlight.Moment,
) (page MomentPage, err error) {
	if _, err := findSeason(tx, query.TeamID); err != nil {
		return page, err
	}
	var matchIDs []uuid.UUID
	err = tx.Table("matches").Where("team_id = ? AND video_asset_id IS NOT NULL AND EXISTS (?)", query.TeamID, touches).
		Order("date DESC, id").Pluck("id", &matchIDs).Error
	if err != nil {
		return page, err
	}
	if query.FirstMatchID != nil {
		firstIndex := slices.Index(matchIDs, *query.FirstMatchID)
		if firstIndex < 0 {
			return page, nil
		}
		matchIDs = matchIDs[firstIndex:]
	}
	var rallyCount, momentCount int
	for _, matchID := range matchIDs {
		if len(page.Items) == momentPageMatchCount || rallyCount >= momentPageRallyCount || momentCount >= momentPageMomentCount {
			page.NextMatchID = &matchID
			break
		}
		catalog, err := LoadCatalog(tx, matchID)
		if err != nil {
			return page, err
		}
		moments := selectMoments(catalog)
		page.Items = append(page.Items, MatchMoments{Match: catalog.Match, Moments: moments})
		rallyCount += len(catalog.Match.Rallies)
		momentCount += len(moments)
	}
	return page, nil
}
