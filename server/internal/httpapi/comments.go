package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"rallyline/server/internal/comment"
	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi/api"
)

func (s *Server) ListMatchComments(
	ctx context.Context, request api.ListMatchCommentsRequestObject,
) (api.ListMatchCommentsResponseObject, error) {
	threads, err := s.Comments.ListByMatch(ctx, request.ID)
	return api.ListMatchComments200JSONResponse{Items: s.toAPIComments(ctx, threads)}, err
}

func (s *Server) ListTeamComments(
	ctx context.Context, request api.ListTeamCommentsRequestObject,
) (api.ListTeamCommentsResponseObject, error) {
	page, err := s.Comments.ListByTeam(ctx, comment.Filter{
		TeamID: request.ID, IsPersonal: request.Params.IsPersonal, ActiveBefore: request.Params.Cursor,
	})
	return api.ListTeamComments200JSONResponse{Items: s.toAPIComments(ctx, page.Items), NextCursor: page.NextCursor}, err
}

func (s *Server) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	body := request.Body
	thread, err := s.Comments.Create(ctx, comment.Input{
		ID: getOrGenerateID(body.ID), MatchID: request.ID, MomentID: cmp.Or(getOrZero(body.ActionID), body.RallyID),
		PlayerID: body.PlayerID, Text: body.Text,
	})
	return api.CreateComment201JSONResponse(s.toAPIComment(ctx, thread)), err
}

func (s *Server) GetComment(ctx context.Context, request api.GetCommentRequestObject) (api.GetCommentResponseObject, error) {
	thread, err := s.Comments.Get(ctx, request.ID)
	return api.GetComment200JSONResponse(s.toAPIComment(ctx, thread)), err
}

func (s *Server) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, s.Comments.Delete(ctx, request.ID)
}

func (s *Server) MarkCommentViewed(
	ctx context.Context, request api.MarkCommentViewedRequestObject,
) (api.MarkCommentViewedResponseObject, error) {
	return api.MarkCommentViewed204Response{}, s.Comments.MarkViewed(ctx, request.ID)
}

func (s *Server) CreateReply(ctx context.Context, request api.CreateReplyRequestObject) (api.CreateReplyResponseObject, error) {
	thread, err := s.Comments.CreateReply(ctx, comment.Reply{
		ID: getOrGenerateID(request.Body.ID), CommentID: request.ID, Text: request.Body.Text,
	})
	return api.CreateReply201JSONResponse(s.toAPIComment(ctx, thread)), err
}

func (s *Server) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	return api.DeleteReply204Response{}, s.Comments.DeleteReply(ctx, request.ID)
}

func (s *Server) toAPIComments(ctx context.Context, threads []comment.Thread) []api.Comment {
	return convertEach(threads, func(thread comment.Thread) api.Comment { return s.toAPIComment(ctx, thread) })
}

func (s *Server) toAPIComment(ctx context.Context, thread comment.Thread) api.Comment {
	findAuthor := func(authorID uuid.UUID) api.CommentAuthor {
		return api.CommentAuthor{Name: thread.Authors[authorID].Name, Role: thread.Authors[authorID].Role}
	}
	canDelete := func(authorID uuid.UUID) bool { return thread.CanModerate || authorID == database.GetUserID(ctx) }

	result := api.Comment{
		ID: thread.ID, Author: findAuthor(thread.AuthorID), Text: thread.Text, CreatedAt: thread.CreatedAt.UTC(),
		PlayerID: thread.PlayerID, PlayerName: thread.PlayerName, ActiveAt: thread.ActiveAt.UTC(),
		IsUnread: thread.IsUnread, CanReply: thread.CanReply, CanDelete: canDelete(thread.AuthorID),
		Clip: api.CommentClip{
			MatchID: thread.MatchID, Opponent: thread.Opponent, StartMs: thread.StartMs, EndMs: thread.EndMs,
			SetNo: thread.SetNo, PointsHome: thread.PointsHome, PointsAway: thread.PointsAway, ActionType: (*string)(thread.ActionType),
		},
		Replies: convertEach(thread.Replies, func(reply comment.Reply) api.Reply {
			return api.Reply{
				ID: reply.ID, Author: findAuthor(reply.AuthorID), Text: reply.Text,
				CreatedAt: reply.CreatedAt.UTC(), CanDelete: canDelete(reply.AuthorID),
			}
		}),
	}
	if thread.ThumbnailActionID != nil {
		result.Clip.ThumbnailURL = new(s.Stills.SignURL(ctx, *thread.ThumbnailActionID))
	}
	return result
}
