package share

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/montage"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/statcard"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/storage"
	"rallyline/server/internal/team"
)

const dateLayout = "Jan 2, 2006"

// Content is all that a link's visitor may see. It has no location, and names no person but the athlete whose card or
// reel it is.
type Content struct {
	TargetType  TargetType
	Title       string
	Description string
	// ImageName and VideoName are files under the link's media path, or empty.
	ImageName string
	VideoName string
	Revision  string

	// The field of TargetType is set.
	Match *MatchContent
	Reel  *ReelContent
	Card  *statcard.Card
}

// ReelContent is the public part of a reel.
type ReelContent struct {
	IsPortrait  bool
	IsRendering bool
}

// GetMediaPath returns the path at which the link with token serves the file called name.
func GetMediaPath(token, name string) string { return "/share-media/" + token + "/" + name }

// GetContent returns what the link with token shows. It fails with ErrUnavailable.
func (s *Service) GetContent(ctx context.Context, token string) (Content, error) {
	ctx, grant, err := s.Authorize(ctx, token)
	if err != nil {
		return Content{}, err
	}
	switch grant.TargetType {
	case MatchTarget:
		return s.loadMatchContent(ctx, grant)
	case ReelTarget:
		return s.loadReelContent(ctx, grant)
	default:
		return s.loadCardContent(ctx, grant)
	}
}

func (s *Service) loadCardContent(ctx context.Context, grant Grant) (Content, error) {
	card, err := s.GetStatCard(ctx, grant.TargetID, grant.MatchID)
	return Content{
		TargetType: StatTarget, Title: card.Name + " · " + card.Caption, Description: card.FormatFigures(),
		ImageName: card.GetFileName(), Card: &card,
	}, err
}

func (s *Service) loadReelContent(ctx context.Context, grant Grant) (Content, error) {
	details, err := s.Reels.Get(ctx, grant.TargetID)
	if err != nil {
		return Content{}, err
	}
	content := Content{
		TargetType: ReelTarget, Title: details.Title, Revision: getReelRevision(details.Reel),
		Reel: &ReelContent{IsPortrait: details.Orientation == montage.Portrait, IsRendering: details.Status == reel.Rendering},
	}
	if details.AssetID != nil {
		content.VideoName, content.ImageName = storage.GetVideoName(*details.AssetID), storage.GetThumbnailName(*details.AssetID)
	}
	content.Description, err = database.Query(ctx, s.DB, func(tx *gorm.DB) (string, error) { return describeReel(tx, details) })
	return content, err
}

// describeReel returns text such as "#7 Riley Okafor · Harbor 17U · 3 clips".
func describeReel(tx *gorm.DB, details reel.Details) (string, error) {
	var facts []string
	if details.PlayerID != nil {
		athlete, err := database.FindRow[team.Player](tx, "id = ?", details.PlayerID)
		if err != nil {
			return "", err
		}
		facts = append(facts, fmt.Sprintf("#%d %s", athlete.Jersey, athlete.Name))
	}
	reelTeam, err := database.FindRow[team.Team](tx, "id = ?", details.TeamID)
	facts = append(facts, reelTeam.Name, stats.FormatCount(details.ClipCount, "clip", "clips"))
	return strings.Join(facts, " · "), err
}

// convertToUserZone returns instant in the time zone of the user in ctx, so that an evening match keeps its date.
func (s *Service) convertToUserZone(ctx context.Context, instant time.Time) (time.Time, error) {
	var zoneName string
	if err := s.DB.ScanRow(ctx, "SELECT time_zone FROM users WHERE id = get_user_id()", nil, &zoneName); err != nil {
		return time.Time{}, err
	}
	zone, err := time.LoadLocation(zoneName)
	if err != nil {
		return time.Time{}, err
	}
	return instant.In(zone), nil
}
