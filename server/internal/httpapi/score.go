package httpapi

import (
	"context"
	"errors"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/score"
	"rallyline/server/internal/volleyball"
)

func (s *Server) JoinAsScorer(
	ctx context.Context, request api.JoinAsScorerRequestObject,
) (api.JoinAsScorerResponseObject, error) {
	session, err := s.Scores.Join(ctx, request.Body.Token)
	return api.JoinAsScorer200JSONResponse{MatchID: session.MatchID, TeamID: session.TeamID}, err
}

func (s *Server) GetScore(ctx context.Context, request api.GetScoreRequestObject) (api.GetScoreResponseObject, error) {
	current, err := s.Scores.Get(ctx, request.ID, getOrZero(request.Params.AfterSeq))
	return api.GetScore200JSONResponse(s.toAPIScore(current)), err
}

func (s *Server) CreateScoreEvent(
	ctx context.Context, request api.CreateScoreEventRequestObject,
) (api.CreateScoreEventResponseObject, error) {
	body := request.Body
	err := s.Scores.AppendEvent(ctx, score.Event{
		ID: getOrGenerateID(body.ID), MatchID: request.ID, OccurredAt: body.OccurredAt,
		ScoreEvent: volleyball.ScoreEvent{
			Seq: body.Seq, TsMs: body.TSMs, Type: volleyball.ScoreEventType(body.Type), Server: volleyball.TeamSide(body.Server),
		},
	})
	if conflict, ok := errors.AsType[*apperror.Error](err); ok && conflict.Kind == apperror.Conflict {
		current, err := s.Scores.Get(ctx, request.ID, 0)
		return api.CreateScoreEvent409JSONResponse{Code: conflict.Code, Message: conflict.Message, Score: s.toAPIScore(current)}, err
	}
	if err != nil {
		return nil, err
	}
	current, err := s.Scores.Get(ctx, request.ID, body.Seq-1)
	return api.CreateScoreEvent201JSONResponse(s.toAPIScore(current)), err
}

func (s *Server) toAPIScore(current score.Score) api.Score {
	return api.Score{
		SetNo:            current.SetNo,
		PointsHome:       current.PointsHome,
		PointsAway:       current.PointsAway,
		SetsHome:         current.SetsHome,
		SetsAway:         current.SetsAway,
		Server:           (*api.TeamSide)(current.Server),
		Sets:             convertEach(current.Sets, toAPIMatchSet),
		RecentPoints:     convertEach(current.RecentPoints, func(side volleyball.TeamSide) api.TeamSide { return api.TeamSide(side) }),
		IsSetComplete:    current.IsSetComplete,
		IsMatchComplete:  current.IsMatchComplete,
		Format:           toAPIMatchFormat(current.Format),
		MatchStatus:      api.MatchStatus(current.MatchStatus),
		LastSeq:          current.LastSeq,
		Events:           convertEach(current.Events, toAPIScoreEvent),
		ScorerName:       current.ScorerName,
		CaptureStartedAt: current.CaptureStartedAt,
		ServerTime:       s.Clock.Now(),
	}
}

func toAPIScoreEvent(event score.Event) api.ScoreEvent {
	return api.ScoreEvent{
		ID: event.ID, MatchID: event.MatchID, Seq: event.Seq, TSMs: event.TsMs, OccurredAt: event.OccurredAt,
		Type: api.ScoreEventType(event.Type), Server: api.TeamSide(event.Server),
	}
}
