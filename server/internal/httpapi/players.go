package httpapi

import (
	"context"

	"github.com/google/uuid"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/team"
	"rallyline/server/internal/volleyball"
)

func (s *Server) ListPlayers(
	ctx context.Context, request api.ListPlayersRequestObject,
) (api.ListPlayersResponseObject, error) {
	players, err := s.Teams.ListPlayers(ctx, request.ID, getOrZero(request.Params.IncludeArchived))
	return api.ListPlayers200JSONResponse{Items: convertEach(players, toAPIPlayer)}, err
}

func (s *Server) CreatePlayer(
	ctx context.Context, request api.CreatePlayerRequestObject,
) (api.CreatePlayerResponseObject, error) {
	player, err := s.Teams.CreatePlayer(ctx, fromAPINewPlayer(request.ID, *request.Body))
	return api.CreatePlayer201JSONResponse(toAPIPlayer(player)), err
}

func (s *Server) CreatePlayers(
	ctx context.Context, request api.CreatePlayersRequestObject,
) (api.CreatePlayersResponseObject, error) {
	players, err := s.Teams.CreatePlayers(ctx, convertEach(request.Body.Players, func(player api.NewPlayer) team.Player {
		return fromAPINewPlayer(request.ID, player)
	}))
	return api.CreatePlayers201JSONResponse{Items: convertEach(players, toAPIPlayer)}, err
}

func (s *Server) GetPlayer(ctx context.Context, request api.GetPlayerRequestObject) (api.GetPlayerResponseObject, error) {
	player, err := s.Teams.GetPlayer(ctx, request.ID)
	return api.GetPlayer200JSONResponse(toAPIPlayer(player)), err
}

func (s *Server) UpdatePlayer(
	ctx context.Context, request api.UpdatePlayerRequestObject,
) (api.UpdatePlayerResponseObject, error) {
	body := request.Body
	player, err := s.Teams.UpdatePlayer(ctx, request.ID, team.PlayerUpdate{
		Name: body.Name, Jersey: body.Jersey, Position: (*volleyball.Position)(body.Position),
	})
	return api.UpdatePlayer200JSONResponse(toAPIPlayer(player)), err
}

func (s *Server) ArchivePlayer(
	ctx context.Context, request api.ArchivePlayerRequestObject,
) (api.ArchivePlayerResponseObject, error) {
	return api.ArchivePlayer204Response{}, s.Teams.ArchivePlayer(ctx, request.ID)
}

func (s *Server) ErasePlayer(
	ctx context.Context, request api.ErasePlayerRequestObject,
) (api.ErasePlayerResponseObject, error) {
	return api.ErasePlayer204Response{}, s.Teams.ErasePlayer(ctx, request.ID)
}

func fromAPINewPlayer(teamID uuid.UUID, player api.NewPlayer) team.Player {
	return team.Player{
		ID: getOrGenerateID(player.ID), TeamID: teamID,
		Name: player.Name, Jersey: player.Jersey, Position: volleyball.Position(player.Position),
	}
}

func toAPIPlayer(player team.Player) api.Player {
	return api.Player{
		ID: player.ID, TeamID: player.TeamID,
		Name: player.Name, Jersey: player.Jersey, Position: api.Position(player.Position),
		IsArchived: player.ArchivedAt != nil,
	}
}
