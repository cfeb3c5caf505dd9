package httpapi

import (
	"context"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/review"
	"rallyline/server/internal/volleyball"
)

func (s *Server) UpdateAction(ctx context.Context, request api.UpdateActionRequestObject) (api.UpdateActionResponseObject, error) {
	body := request.Body
	change := correction.TouchChange{
		TeamSide: (*volleyball.TeamSide)(body.TeamSide),
		Type:     (*volleyball.ActionType)(body.Type),
		Outcome:  (*volleyball.Outcome)(body.Outcome),
	}
	if playerID, err := body.PlayerID.Get(); err == nil {
		change.Player = &volleyball.Identity{PlayerID: &playerID}
	} else if body.PlayerID.IsNull() || body.JerseyDetected != nil {
		change.Player = &volleyball.Identity{JerseyDetected: body.JerseyDetected}
	}
	result, err := s.Review.EditTouch(ctx, request.ID, change)
	return api.UpdateAction200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) DeleteAction(ctx context.Context, request api.DeleteActionRequestObject) (api.DeleteActionResponseObject, error) {
	result, err := s.Review.RemoveTouch(ctx, request.ID)
	return api.DeleteAction200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) CreateAction(ctx context.Context, request api.CreateActionRequestObject) (api.CreateActionResponseObject, error) {
	body := request.Body
	result, err := s.Review.AddTouch(ctx, volleyball.Action{
		RallyID:  request.ID,
		TMs:      body.TMs,
		TeamSide: volleyball.TeamSide(body.TeamSide),
		Identity: fromAPIToucher(body.PlayerID, body.JerseyDetected),
		Type:     volleyball.ActionType(body.Type),
		Outcome:  (*volleyball.Outcome)(body.Outcome),
	})
	return api.CreateAction200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) UpdateRally(ctx context.Context, request api.UpdateRallyRequestObject) (api.UpdateRallyResponseObject, error) {
	body := request.Body
	result, err := s.Review.EditRally(ctx, request.ID, review.RallyUpdate{
		StartMs: body.StartMs, EndMs: body.EndMs, Winner: (*volleyball.TeamSide)(body.Winner), IsSetStart: body.IsSetStart,
	})
	return api.UpdateRally200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) DeleteRally(ctx context.Context, request api.DeleteRallyRequestObject) (api.DeleteRallyResponseObject, error) {
	result, err := s.Review.RemoveRally(ctx, request.ID)
	return api.DeleteRally200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) SplitRally(ctx context.Context, request api.SplitRallyRequestObject) (api.SplitRallyResponseObject, error) {
	result, err := s.Review.SplitRally(ctx, request.ID, request.Body.TMs)
	return api.SplitRally200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) MergeRallies(ctx context.Context, request api.MergeRalliesRequestObject) (api.MergeRalliesResponseObject, error) {
	result, err := s.Review.MergeRallies(ctx, request.ID, request.Body.RallyID)
	return api.MergeRallies200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) CreateRally(ctx context.Context, request api.CreateRallyRequestObject) (api.CreateRallyResponseObject, error) {
	span := correction.Span{StartMs: request.Body.StartMs, EndMs: request.Body.EndMs}
	result, err := s.Review.AddRally(ctx, request.ID, span, (*volleyball.TeamSide)(request.Body.Winner))
	return api.CreateRally200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) MarkDowntime(ctx context.Context, request api.MarkDowntimeRequestObject) (api.MarkDowntimeResponseObject, error) {
	result, err := s.Review.MarkDowntime(ctx, request.ID, correction.Span{StartMs: request.Body.StartMs, EndMs: request.Body.EndMs})
	return api.MarkDowntime200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) SetHomeEnd(ctx context.Context, request api.SetHomeEndRequestObject) (api.SetHomeEndResponseObject, error) {
	result, err := s.Review.SetHomeEnd(ctx, request.ID, correction.HomeEnd{TimeMs: request.Body.TMs, End: volleyball.CourtEnd(request.Body.End)})
	return api.SetHomeEnd200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) SetCourt(ctx context.Context, request api.SetCourtRequestObject) (api.SetCourtResponseObject, error) {
	result, err := s.Review.SetCourt(ctx, request.ID, *request.Body)
	return api.SetCourt200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) SetLineup(ctx context.Context, request api.SetLineupRequestObject) (api.SetLineupResponseObject, error) {
	result, err := s.Review.SetLineup(ctx, request.ID, correction.Lineup{SetNo: request.SetNo, PlayerIDs: request.Body.PlayerIds})
	return api.SetLineup200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) SetFinalScores(ctx context.Context, request api.SetFinalScoresRequestObject) (api.SetFinalScoresResponseObject, error) {
	result, err := s.Review.SetFinalScores(ctx, request.ID, request.Body.Sets, request.Body.ClearedSetNos)
	return api.SetFinalScores200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) AssignJersey(ctx context.Context, request api.AssignJerseyRequestObject) (api.AssignJerseyResponseObject, error) {
	result, err := s.Review.AssignJersey(ctx, request.ID, correction.Jersey{Number: request.Jersey, PlayerID: request.Body.PlayerID})
	return api.AssignJersey200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) NameCluster(ctx context.Context, request api.NameClusterRequestObject) (api.NameClusterResponseObject, error) {
	result, err := s.Review.NameCluster(ctx, request.ID, request.ClusterID, request.Body.PlayerID)
	return api.NameCluster200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

func (s *Server) UndoCorrection(ctx context.Context, request api.UndoCorrectionRequestObject) (api.UndoCorrectionResponseObject, error) {
	result, err := s.Review.Undo(ctx, request.ID)
	return api.UndoCorrection200JSONResponse{CorrectedJSONResponse: api.CorrectedJSONResponse(result)}, err
}

// fromAPIToucher ignores jersey when there is a playerID, since the roster decides that player's number.
func fromAPIToucher(playerID *uuid.UUID, jersey *int) volleyball.Identity {
	if playerID != nil {
		return volleyball.Identity{PlayerID: playerID}
	}
	return volleyball.Identity{JerseyDetected: jersey}
}
