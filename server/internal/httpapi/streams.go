package httpapi

import (
	"context"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stream"
)

func (s *Server) ListStreams(ctx context.Context, _ api.ListStreamsRequestObject) (api.ListStreamsResponseObject, error) {
	streams, err := s.Streams.List(ctx)
	return api.ListStreams200JSONResponse{Items: convertEach(streams, toAPIStream)}, err
}

func (s *Server) ScheduleStream(
	ctx context.Context, request api.ScheduleStreamRequestObject,
) (api.ScheduleStreamResponseObject, error) {
	scheduled, err := s.Streams.Schedule(ctx, request.ID, request.Body.ScheduledAt)
	return api.ScheduleStream200JSONResponse(toAPIStream(scheduled)), err
}

func (s *Server) CancelStream(
	ctx context.Context, request api.CancelStreamRequestObject,
) (api.CancelStreamResponseObject, error) {
	return api.CancelStream204Response{}, s.Streams.Cancel(ctx, request.ID)
}

func toAPIStream(source stream.Stream) api.Stream {
	return api.Stream{
		MatchID: source.MatchID, TeamID: source.TeamID, TeamName: source.TeamName,
		Opponent: source.Opponent, Location: source.Location, ScheduledAt: source.ScheduledAt, IsLive: source.IsLive,
	}
}
