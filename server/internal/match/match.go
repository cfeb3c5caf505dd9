// Package match stores matches and grants access to their media.
package match

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/volleyball"
)

// Status says how far a match is on the way from the calendar to its statistics.
type Status string

// The statuses. Triggers on sessions set the first four, and workers the last two.
const (
	Scheduled  Status = "scheduled"
	Live       Status = "live"
	Uploading  Status = "uploading"
	Processing Status = "processing"
	Ready      Status = "ready"
	Failed     Status = "failed"
)

// Match is one game of a team, with the state of its video and a digest of its analysis.
type Match struct {
	ID         uuid.UUID
	TeamID     uuid.UUID
	Opponent   string
	Date       time.Time
	Discipline volleyball.Discipline
	Location   string
	Format     volleyball.Format `gorm:"embedded"`
	// IsBestOfAssumed is true when Format.BestOf was left at its default, so the sets that were played decide it.
	IsBestOfAssumed bool

	Status            Status
	Stage             *Stage
	StageProgress     float64
	AnalysisStartedAt *time.Time
	FailureReason     *string
	IsRetryable       bool

	VideoAssetID     *uuid.UUID
	ThumbnailID      *uuid.UUID
	DurationMs       int
	IsVideoTruncated bool
	HasMissingParts  bool

	// Notices are the codes of the analysis's limits.
	Notices           []string `gorm:"serializer:json"`
	IsSideProvisional bool
	Sets              []volleyball.SetScore `gorm:"serializer:json"`
	SetsHome          int
	SetsAway          int
	RallyCount        int

	CreatedAt time.Time
}

// Find returns the match, if the user of tx may see it.
func Find(tx *gorm.DB, id uuid.UUID) (Match, error) {
	return database.FindRow[Match](tx, "id = ?", id)
}

// Lock serializes changes to a match, its session, its jobs and its files until tx ends. Taking it first rules out
// deadlocks between them. It is an advisory lock, because a member who films may not lock the match's row, and
// because it must also cover the files of a deleted match.
func Lock(tx *gorm.DB, id uuid.UUID) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "match:"+id.String()).Error
}

// HasUsableVideo reports whether the match has a playable video, or one that processing may yet make playable.
func (m Match) HasUsableVideo() bool {
	return m.VideoAssetID != nil || m.Status == Processing || m.IsRetryable
}
