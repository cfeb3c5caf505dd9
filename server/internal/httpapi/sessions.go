package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/api"
)

func (s *Server) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	body := request.Body
	details, err := s.Capture.Create(ctx, capture.NewSession{
		ID:                 getOrGenerateID(body.ID),
		MatchID:            request.ID,
		Kind:               capture.Kind(body.Kind),
		State:              capture.State(getOrZero(body.State)),
		ExpectedByteCount:  body.ByteCount,
		ExpectedDurationMs: getOrZero(body.DurationMs),
	})
	return api.CreateSession201JSONResponse(s.toAPISession(details)), err
}

func (s *Server) GetSession(ctx context.Context, request api.GetSessionRequestObject) (api.GetSessionResponseObject, error) {
	details, err := s.Capture.Get(ctx, request.ID)
	return api.GetSession200JSONResponse(s.toAPISession(details)), err
}

func (s *Server) UpdateSession(ctx context.Context, request api.UpdateSessionRequestObject) (api.UpdateSessionResponseObject, error) {
	details, err := s.Capture.ReportState(ctx, request.ID, capture.State(request.Body.State))
	return api.UpdateSession200JSONResponse(s.toAPISession(details)), err
}

func (s *Server) DiscardSession(ctx context.Context, request api.DiscardSessionRequestObject) (api.DiscardSessionResponseObject, error) {
	return api.DiscardSession204Response{}, s.Capture.Discard(ctx, request.ID)
}

func (s *Server) FinishSession(ctx context.Context, request api.FinishSessionRequestObject) (api.FinishSessionResponseObject, error) {
	details, err := s.Capture.Finish(ctx, request.ID, request.Body.ChunkCount)
	if missing, ok := errors.AsType[*capture.MissingChunksError](err); ok {
		return api.FinishSession409JSONResponse{
			Code: "missing_chunks", Message: "Part of the video hasn't arrived yet", MissingChunks: missing.Indexes,
		}, nil
	}
	return api.FinishSession200JSONResponse(s.toAPISession(details)), err
}

// putChunk implements PUT /sessions/{id}/chunks/{n}. A generated handler would hold the body in memory.
func (s *Server) putChunk(c *fiber.Ctx) error {
	chunk, err := parseChunk(c)
	if err != nil {
		return apperror.ErrInvalidRequest
	}
	var body io.Reader = http.NoBody
	if chunk.ByteCount > 0 {
		body = c.Context().RequestBodyStream()
	}
	if err := s.Capture.PutChunk(c.UserContext(), chunk, body); err != nil {
		return err
	}
	return c.JSON(api.ChunkReceipt{Index: chunk.Index, ByteCount: chunk.ByteCount})
}

func parseChunk(c *fiber.Ctx) (capture.Chunk, error) {
	sessionID, idErr := uuid.Parse(c.Params("id"))
	index, indexErr := c.ParamsInt("n")
	chunk := capture.Chunk{
		SessionID: sessionID,
		Index:     index,
		FileIndex: c.QueryInt("fileIndex"),
		IsFileEnd: c.QueryBool("isFileEnd"),
		ByteCount: int64(max(0, c.Request().Header.ContentLength())),
	}
	var timeErr error
	if text := c.Query("capturedAt"); text != "" {
		chunk.CapturedAt = new(time.Time)
		timeErr = chunk.CapturedAt.UnmarshalText([]byte(text))
	}
	return chunk, errors.Join(idErr, indexErr, timeErr)
}

func (s *Server) toAPISession(details capture.Details) api.Session {
	state := details.State
	if details.IsAbandoned {
		state = capture.Ended
	}
	return api.Session{
		ID:          details.ID,
		MatchID:     details.MatchID,
		Kind:        api.SessionKind(details.Kind),
		State:       api.SessionState(state),
		ChunkCount:  details.ChunkCount,
		ByteCount:   details.ByteCount,
		DurationMs:  details.DurationMs,
		ScheduledAt: details.ScheduledAt,
		ScorerToken: details.ScorerToken,
		ServerTime:  s.Clock.Now().UTC(),
	}
}
