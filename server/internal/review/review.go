package review

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/database"
	"rallyline/server/internal/still"
	"rallyline/server/internal/volleyball"
)

const maxListedCorrectionCount = 200

// Review is what a coach can check and state about a match. openapi/review.yaml documents its fields.
type Review struct {
	Questions      []Question          `json:"questions"`
	QuestionCount  int                 `json:"questionCount"`
	Players        []DetectedPlayer    `json:"players"`
	Frame          SetupFrame          `json:"frame"`
	Lineups        []correction.Lineup `json:"lineups"`
	Corrections    []HistoryEntry      `json:"corrections"`
	IsReprocessing bool                `json:"isReprocessing"`
}

// SetupFrame is the picture on which a coach picks our side and marks the court.
type SetupFrame struct {
	URL        *string                `json:"url"`
	TMs        int                    `json:"tMs"`
	Width      int                    `json:"width"`
	Height     int                    `json:"height"`
	IsSideView bool                   `json:"isSideView"`
	HomeEnd    *volleyball.CourtEnd   `json:"homeEnd"`
	Court      *evidence.CourtOutline `json:"court"`
}

// HistoryEntry describes a stored correction.
type HistoryEntry struct {
	ID         uuid.UUID  `json:"id"`
	Summary    string     `json:"summary"`
	PlayerID   *uuid.UUID `json:"-"`
	AuthorName *string    `json:"authorName"`
	CreatedAt  time.Time  `json:"createdAt"`
}

// Get returns the review of a match.
func (s *Service) Get(ctx context.Context, matchID uuid.UUID) (Review, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Review, error) {
		// The lock keeps the questions and the rallies that they name from coming from two results.
		state, err := lockState(tx, matchID)
		if err != nil {
			return Review{}, err
		}
		return s.buildReview(ctx, tx, state)
	})
}

func (s *Service) buildReview(ctx context.Context, tx *gorm.DB, state *matchState) (review Review, err error) {
	views := indexViews(state.Match)
	review = Review{
		Questions:     state.listQuestions(views),
		QuestionCount: len(state.questions),
		Players:       s.listDetectedPlayers(ctx, state, views),
		Lineups:       state.listLineups(),
	}
	if review.Frame, err = s.findSetupFrame(ctx, tx, state); err != nil {
		return review, err
	}
	if review.Corrections, err = state.listHistory(tx); err != nil {
		return review, err
	}
	err = tx.Raw("SELECT is_detection_pending(?)", state.ID).Scan(&review.IsReprocessing).Error
	return review, err
}

func (s *Service) findSetupFrame(ctx context.Context, tx *gorm.DB, state *matchState) (frame SetupFrame, err error) {
	frame = SetupFrame{
		Width:      state.evidence.FrameSize.Width,
		Height:     state.evidence.FrameSize.Height,
		IsSideView: state.evidence.View == camera.SideView,
		Court:      correction.FindCourt(state.corrections),
	}
	if frame.TMs, err = still.FindSetupTime(tx, state.ID); err != nil {
		return frame, err
	}
	if frame.Court == nil && state.evidence.Court != nil {
		frame.Court = &state.evidence.Court.CourtOutline
	}
	if len(state.Rallies) > 0 {
		frame.HomeEnd = state.Rallies[0].HomeEnd
	}
	if state.row.VideoAssetID != nil {
		frame.URL = new(s.Stills.SignSetupFrameURL(ctx, state.row, frame.TMs))
	}
	return frame, nil
}

func (s *matchState) listLineups() []correction.Lineup {
	latestBySetNo := map[int]correction.Lineup{}
	for _, stated := range s.corrections {
		if stated.Lineup != nil {
			latestBySetNo[stated.Lineup.SetNo] = *stated.Lineup
		}
	}
	lineups := []correction.Lineup{}
	for _, setNo := range slices.Sorted(maps.Keys(latestBySetNo)) {
		lineups = append(lineups, latestBySetNo[setNo])
	}
	return lineups
}

func (s *matchState) listHistory(tx *gorm.DB) ([]HistoryEntry, error) {
	entries := []HistoryEntry{}
	err := tx.Table("corrections").Joins("LEFT JOIN users ON users.id = author_id").
		Select("corrections.id, summary, player_id, display_name AS author_name, corrections.created_at").
		Where("match_id = ?", s.ID).Order("seq DESC").Limit(maxListedCorrectionCount).Find(&entries).Error
	for index, entry := range entries {
		entries[index].Summary = s.completeSummary(entry.Summary, entry.PlayerID)
	}
	return entries, err
}
