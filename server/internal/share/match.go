package share

import (
	"context"
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/match"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/storage"
	"rallyline/server/internal/volleyball"
)

// MatchContent is the public part of a match.
type MatchContent struct {
	TeamName string
	Opponent string
	// Day is the match's date in the time zone of the link's creator.
	Day string
	// StartsAt is set while the match is scheduled.
	StartsAt          time.Time
	Status            match.Status
	IsSideProvisional bool
	// Live is nil unless the match is live.
	Live *LiveContent
	// Summary is nil until the match has rallies.
	Summary *stats.Summary
	Rallies []stats.RallyView
}

func (s *Service) loadMatchContent(ctx context.Context, grant Grant) (Content, error) {
	details, err := s.Matches.Get(ctx, grant.TargetID)
	if err != nil {
		return Content{}, err
	}
	date, err := s.convertToUserZone(ctx, details.Date)
	if err != nil {
		return Content{}, err
	}
	public := &MatchContent{
		TeamName: details.TeamName, Opponent: details.Opponent, Day: date.Format(dateLayout),
		Status: details.Status, IsSideProvisional: details.IsSideProvisional,
	}
	switch {
	case details.Status == match.Scheduled:
		public.StartsAt, err = s.findStartTime(ctx, details.ID)
	case details.Status == match.Live:
		public.Live, err = s.loadLiveContent(ctx, details, 0)
	case details.RallyCount > 0:
		public.Summary, public.Rallies, err = s.loadAnonymousAnalysis(ctx, details.ID)
	}

	content := Content{
		TargetType: MatchTarget, Title: details.TeamName + " vs " + details.Opponent, Description: describeMatch(public),
		VideoName: getMatchVideoName(details), Revision: getMatchRevision(details), Match: public,
	}
	if details.ThumbnailID != nil {
		content.ImageName = storage.GetThumbnailName(*details.ThumbnailID)
	}
	return content, err
}

// findStartTime returns the time of the match's scheduled stream, or else of the match.
func (s *Service) findStartTime(ctx context.Context, matchID uuid.UUID) (startsAt time.Time, err error) {
	const statement = "SELECT coalesce(scheduled_at, date) FROM matches LEFT JOIN stream_schedules ON match_id = id WHERE id = $1"
	err = s.DB.ScanRow(ctx, statement, []any{matchID}, &startsAt)
	return startsAt.UTC(), err
}

// loadAnonymousAnalysis removes every player before any text is written, so that titles and the recap can name only teams.
func (s *Service) loadAnonymousAnalysis(ctx context.Context, matchID uuid.UUID) (*stats.Summary, []stats.RallyView, error) {
	played, err := s.Analytics.GetMatch(ctx, matchID)
	if err != nil {
		return nil, nil, err
	}
	played.Roster = nil
	for _, rally := range played.Rallies {
		for index := range rally.Actions {
			rally.Actions[index].Identity, rally.Actions[index].Blockers = volleyball.Identity{}, nil
		}
	}
	return new(stats.ComputeSummary(played)), stats.DescribeRallies(played), nil
}

func describeMatch(public *MatchContent) string {
	summary := public.Summary
	switch {
	case public.Live != nil:
		return "Live now. Watch the stream and follow the score."
	case summary == nil:
		return public.Day
	case summary.IsFinal:
		return "Final " + stats.FormatScore(summary.SetsHome, summary.SetsAway) + " · " + public.Day
	default:
		return stats.FormatCount(summary.RallyCount, "rally", "rallies") + " · " + public.Day
	}
}

// getMatchVideoName returns the file that plays the match now, or "".
func getMatchVideoName(details match.Details) string {
	switch {
	// Players fail on a playlist with no segment.
	case details.Status == match.Live && details.Session.DurationMs > 0:
		return capture.PlaylistName
	case details.VideoAssetID != nil:
		return storage.GetVideoName(*details.VideoAssetID)
	default:
		return ""
	}
}
