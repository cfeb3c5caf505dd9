package capture

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/match"
	"rallyline/server/internal/storage"
)

const (
	// PlaylistName is the asset name of the live playlist.
	PlaylistName = "live.m3u8"
	// targetDurationSeconds admits a camera's 10-second file that runs a little long. HLS forbids changing it.
	targetDurationSeconds = 11
	// interruptionTimeout is the silence, three files long, after which viewers are told that a stream is interrupted.
	interruptionTimeout = 30 * time.Second
)

type playlistEntry struct {
	ID         uuid.UUID
	DurationMs int
}

// BuildPlaylist returns the HLS playlist of a match's camera files. It lists them all, so the playback position is
// video time and viewers can rewind to the start.
func (s *Service) BuildPlaylist(ctx context.Context, target match.Match) (string, error) {
	var entries []playlistEntry
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return tx.Raw(`
			SELECT id, end_ms - start_ms AS duration_ms FROM camera_files
			WHERE session_id = (SELECT id FROM sessions WHERE match_id = ?) AND end_ms > start_ms
			ORDER BY first_chunk_index`, target.ID).Scan(&entries).Error
	})
	canGrow := target.Status == match.Live || target.Status == match.Uploading || target.IsAtStage(match.Preparing)
	return formatPlaylist(entries, canGrow), err
}

func formatPlaylist(entries []playlistEntry, canGrow bool) string {
	targetDuration := targetDurationSeconds
	for _, entry := range entries {
		targetDuration = max(targetDuration, (entry.DurationMs+500)/1000)
	}
	var playlist strings.Builder
	fmt.Fprintf(&playlist, "#EXTM3U\n#EXT-X-VERSION:3\n#EXT-X-PLAYLIST-TYPE:EVENT\n#EXT-X-TARGETDURATION:%d\n"+
		"#EXT-X-MEDIA-SEQUENCE:0\n#EXT-X-INDEPENDENT-SEGMENTS\n", targetDuration)
	for _, entry := range entries {
		fmt.Fprintf(&playlist, "#EXTINF:%.3f,\n%s\n", float64(entry.DurationMs)/1000, storage.GetSegmentName(entry.ID))
	}
	if !canGrow {
		playlist.WriteString("#EXT-X-ENDLIST\n")
	}
	return playlist.String()
}

// IsStreamInterrupted reports whether the camera of a live match has stopped sending video.
func (s *Service) IsStreamInterrupted(session match.SessionSummary) bool {
	return State(session.State) == Interrupted || s.Clock.Since(session.LastActivityAt) >= interruptionTimeout
}
