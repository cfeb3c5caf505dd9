// Package score stores the scorers' taps and serves the scoreboard that follows from them.
package score

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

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
	Format      volleyball.Format
	MatchStatus match.Status
	// LastSeq is 0 before the first event.
	LastSeq          int
	ScorerName       *string
	CaptureStartedAt *time.Time
	// Events holds the events that the caller asked for, with corrected video times.
	Events []Event
}

const scoreQuery = `
	SELECT best_of, set_target, deciding_set_target, point_cap, status, coalesce(last_seq, 0), coalesce(history, ''),
		(SELECT display_name FROM scorers WHERE session_id = sessions.id ORDER BY joined_at DESC LIMIT 1),
		(SELECT min(captured_at) FROM camera_files WHERE session_id = sessions.id)
	FROM matches LEFT JOIN sessions ON sessions.match_id = matches.id,
		LATERAL (
			SELECT max(seq) AS last_seq, string_agg(type || ':' || server, ' ' ORDER BY seq) AS history
			FROM score_events WHERE match_id = matches.id
		) AS events
	WHERE matches.id = $1`

// Get returns the score of a match, with the events after afterSeq. Every viewer calls it every two
// seconds, so it takes one round trip unless there is a new event.
func (s *Service) Get(ctx context.Context, matchID uuid.UUID, afterSeq int) (Score, error) {
	var score Score
	var history string
	format := &score.Format
	err := s.DB.ScanRow(ctx, scoreQuery, []any{matchID},
		&format.BestOf, &format.SetTarget, &format.DecidingSetTarget, &format.PointCap, &score.MatchStatus, &score.LastSeq, &history,
		&score.ScorerName, &score.CaptureStartedAt)
	if err != nil {
		return Score{}, err
	}
	score.Scoreboard = volleyball.ComputeScoreboard(score.Format, parseHistory(history))
	if score.LastSeq > afterSeq {
		score.Events, err = database.Query(ctx, s.DB, func(tx *gorm.DB) ([]Event, error) {
			// An event stored since scoreQuery waits for the next poll, so that Events and Scoreboard agree.
			return findEventsAfter(tx.Where("seq <= ?", score.LastSeq), matchID, afterSeq)
		})
	}
	return score, err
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
	err := tx.Select("id, match_id, seq, type, server, occurred_at, coalesce(get_video_time_ms(match_id, occurred_at), ts_ms) AS ts_ms").
		Order("seq").Find(&events, "match_id = ? AND seq > ?", matchID, afterSeq).Error
	return events, err
}
