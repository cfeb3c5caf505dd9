package comment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/team"
	"rallyline/server/internal/volleyball"
)

const pageSize = 20

// Thread is a comment with its replies, as one user sees it.
type Thread struct {
	Comment
	Opponent   string
	PlayerName *string
	// SetNo, PointsHome and PointsAway are those of the rally that now holds the moment, and nil when none does.
	SetNo, PointsHome, PointsAway *int
	// ActionType is nil for a whole rally, and for a touch that has since been removed.
	ActionType *volleyball.ActionType
	// ThumbnailActionID is the touch nearest to the moment.
	ThumbnailActionID *uuid.UUID
	// ActiveAt is the time of the latest reply, or else of the comment.
	ActiveAt time.Time
	// IsUnread is true when someone else has written since the user last opened the thread.
	IsUnread, CanReply, CanModerate bool

	Replies []Reply `gorm:"-"`
	// Authors has the author of the comment and of each reply.
	Authors map[uuid.UUID]Author `gorm:"-"`
}

// Author is what readers may know of a writer.
type Author struct {
	ID   uuid.UUID
	Name string
	// Role is nil for a club's admin who is not a member, and for someone who has left.
	Role *string
}

// Filter selects a page of a team's threads.
type Filter struct {
	TeamID uuid.UUID
	// IsPersonal selects the comments to a player, or those to the team. Nil selects both.
	IsPersonal *bool
	// ActiveBefore is the NextCursor of the previous page.
	ActiveBefore *time.Time
}

// Page is a page of threads, the most recently active first.
type Page struct {
	Items []Thread
	// NextCursor is nil on the last page.
	NextCursor *time.Time
}

// Get returns one thread.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (Thread, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Thread, error) { return findThread(tx, id) })
}

// ListByMatch returns a match's threads in the order of the video.
func (s *Service) ListByMatch(ctx context.Context, matchID uuid.UUID) ([]Thread, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) ([]Thread, error) {
		if _, err := match.Find(tx, matchID); err != nil {
			return nil, err
		}
		return loadThreads(tx, selectComments(tx).Where("match_id = ?", matchID), "comments.t_ms, comments.created_at")
	})
}

// ListByTeam returns a page of a team's threads.
func (s *Service) ListByTeam(ctx context.Context, filter Filter) (Page, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (page Page, err error) {
		if _, err := database.FindRow[team.Team](tx, "id = ?", filter.TeamID); err != nil {
			return page, err
		}
		const order = "active_at DESC"
		comments := selectComments(tx).Where("team_id = ?", filter.TeamID).Order(order).Limit(pageSize + 1)
		if filter.IsPersonal != nil {
			comments = comments.Where("(player_id IS NOT NULL) = ?", *filter.IsPersonal)
		}
		if filter.ActiveBefore != nil {
			comments = comments.Where("active_at < ?", *filter.ActiveBefore)
		}
		page.Items, err = loadThreads(tx, comments, order)
		if len(page.Items) > pageSize {
			page.Items, page.NextCursor = page.Items[:pageSize], new(page.Items[pageSize-1].ActiveAt.UTC())
		}
		return page, err
	})
}

func findThread(tx *gorm.DB, id uuid.UUID) (Thread, error) {
	threads, err := loadThreads(tx, selectComments(tx).Where("id = ?", id), "comments.id")
	if err != nil {
		return Thread{}, err
	}
	if len(threads) == 0 {
		return Thread{}, apperror.ErrNotFound
	}
	return threads[0], nil
}

// selectComments selects from comments with the column active_at added.
func selectComments(tx *gorm.DB) *gorm.DB {
	return tx.Table("(?) AS comments", tx.Table("comments").
		Select("*, greatest(created_at, (SELECT max(created_at) FROM comment_replies WHERE comment_id = comments.id)) AS active_at"))
}

const threadQuery = `
	SELECT comments.*, matches.opponent, players.name AS player_name, rally.*, actions.type AS action_type,
		(SELECT id FROM actions AS nearest
			WHERE nearest.match_id = comments.match_id AND nearest.rally_id = rally.rally_id
			ORDER BY nearest.id = comments.action_id DESC, abs(nearest.t_ms - comments.t_ms) LIMIT 1) AS thumbnail_action_id,
		can_write_comment(comments.team_id, comments.player_id) AS can_reply,
		comments.team_id = ANY(ARRAY(SELECT get_staff_team_ids())) AS can_moderate,
		(viewed_at IS NULL AND comments.author_id <> get_user_id()) OR EXISTS (
			SELECT FROM comment_replies AS reply
			WHERE reply.comment_id = comments.id AND reply.author_id <> get_user_id()
				AND reply.created_at > coalesce(viewed_at, '-infinity')) AS is_unread
	FROM (?) AS comments
	JOIN matches ON matches.id = comments.match_id
	LEFT JOIN players ON players.id = comments.player_id
	LEFT JOIN actions ON actions.id = comments.action_id
	LEFT JOIN comment_views ON comment_id = comments.id AND user_id = get_user_id()
	LEFT JOIN LATERAL (
		SELECT id AS rally_id, set_no, points_home, points_away FROM rallies
		WHERE match_id = comments.match_id AND start_ms < comments.end_ms AND end_ms > comments.start_ms
		ORDER BY greatest(start_ms - comments.t_ms, comments.t_ms - end_ms) LIMIT 1
	) AS rally ON true
	ORDER BY `

// loadThreads returns the threads of comments, which are all of one team. order is a constant list of columns.
func loadThreads(tx, comments *gorm.DB, order string) ([]Thread, error) {
	var threads []Thread
	if err := tx.Raw(threadQuery+order, comments).Scan(&threads).Error; err != nil || len(threads) == 0 {
		return nil, err
	}
	ids := make([]uuid.UUID, len(threads))
	for index, thread := range threads {
		ids[index] = thread.ID
	}
	repliesByCommentID, err := loadReplies(tx, ids)
	if err != nil {
		return nil, err
	}
	authorsByID, err := loadAuthors(tx, ids)
	for index, thread := range threads {
		threads[index].Replies, threads[index].Authors = repliesByCommentID[thread.ID], authorsByID
	}
	return threads, err
}

func loadReplies(tx *gorm.DB, commentIDs []uuid.UUID) (map[uuid.UUID][]Reply, error) {
	var replies []Reply
	err := tx.Where("comment_id IN ?", commentIDs).Order("created_at").Find(&replies).Error
	repliesByCommentID := map[uuid.UUID][]Reply{}
	for _, reply := range replies {
		repliesByCommentID[reply.CommentID] = append(repliesByCommentID[reply.CommentID], reply)
	}
	return repliesByCommentID, err
}

func loadAuthors(tx *gorm.DB, commentIDs []uuid.UUID) (map[uuid.UUID]Author, error) {
	var authors []Author
	err := tx.Raw("SELECT * FROM list_comment_authors(ARRAY(SELECT id FROM comments WHERE id IN ?))", commentIDs).Scan(&authors).Error
	authorsByID := map[uuid.UUID]Author{}
	for _, author := range authors {
		authorsByID[author.ID] = author
	}
	return authorsByID, err
}
