// Package score stores the scorers' taps and serves the scoreboard that follows from them.
package score

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/volleyball"
)

// Service performs the operations on a match's score.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// Score is what a scorer or a viewer needs to show a match's scoreboard.
type Score struct {
	volleyball.Scoreboard
	MatchState
	// Events holds the events that the caller asked for, with corrected video times.
	Events []Event
}

// MatchState is the part of a Score that does not follow from the rules.
type MatchState struct {
	Format volleyball.Format `gorm:"embedded"`
	Status match.Status
	// LastSeq is 0 before the first event.
	LastSeq          int
	ScorerName       *string
	CaptureStartedAt *time.Time
}

// Get returns the score of a match, with the events after afterSeq.
func (s *Service) Get(ctx context.Context, matchID uuid.UUID, afterSeq int) (Score, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Score, error) { return findScore(tx, matchID, afterSeq) })
}

// ListEvents returns every event of a match in seq order, with corrected video times.
func ListEvents(tx *gorm.DB, matchID uuid.UUID) ([]volleyball.ScoreEvent, error) {
	events, err := findEventsAfter(tx, matchID, 0)
	result := make([]volleyball.ScoreEvent, len(events))
	for index, event := range events {
		result[index] = event.ScoreEvent
	}
	return result, err
}

// findScore needs one statement when there is no new event, which is the usual answer to a poll.
func findScore(tx *gorm.DB, matchID uuid.UUID, afterSeq int) (Score, error) {
	var row struct {
		MatchState
		History string
	}
	result := tx.Raw(`SELECT best_of, set_target, deciding_set_target, point_cap, status, last_seq, history,
			(SELECT display_name FROM scorers WHERE session_id = sessions.id ORDER BY joined_at DESC LIMIT 1) AS scorer_name,
			(SELECT min(captured_at) FROM camera_files WHERE session_id = sessions.id) AS capture_started_at
		FROM matches LEFT JOIN sessions ON sessions.match_id = matches.id,
			LATERAL (
				SELECT max(seq) AS last_seq, string_agg(type || ':' || server, ' ' ORDER BY seq) AS history
				FROM score_events WHERE match_id = matches.id
			) AS events
		WHERE matches.id = ?`, matchID).Scan(&row)
	if result.Error != nil {
		return Score{}, result.Error
	}
	if result.RowsAffected == 0 {
		return Score{}, apperror.ErrNotFound
	}

	score := Score{MatchState: row.MatchState, Scoreboard: volleyball.ComputeScoreboard(row.Format, parseHistory(row.History))}
	if score.LastSeq <= afterSeq {
		return score, nil
	}
	var err error
	// An event committed since the first statement waits for the next poll, so that both parts agree.
	score.Events, err = findEventsAfter(tx.Where("seq <= ?", score.LastSeq), matchID, afterSeq)
	return score, err
}

// parseHistory decodes a space-separated list of "type:server", which is all that the rules need.
func parseHistory(history string) []volleyball.ScoreEvent {
	entries := strings.Fields(history)
	events := make([]volleyball.ScoreEvent, len(entries))
	for index, entry := range entries {
		eventType, server, _ := strings.Cut(entry, ":")
		events[index] = volleyball.ScoreEvent{Seq: index, Type: volleyball.ScoreEventType(eventType), Server: volleyball.TeamSide(server)}
	}
	return events
}

func findEventsAfter(tx *gorm.DB, matchID uuid.UUID, afterSeq int) ([]Event, error) {
	var events []Event
	err := tx.Select("id, seq, type, server, occurred_at, coalesce(get_video_time_ms(match_id, occurred_at), ts_ms) AS ts_ms").
		Order("seq").Find(&events, "match_id = ? AND seq > ?", matchID, afterSeq).Error
	return events, err
}
