package httpapi

import (
	"context"

	"rallyline/server/internal/applink"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/team"
	"rallyline/server/internal/volleyball"
)

func (s *Server) ListTeams(ctx context.Context, _ api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	views, err := s.Teams.List(ctx)
	return api.ListTeams200JSONResponse{Items: convertEach(views, s.toAPITeam)}, err
}

func (s *Server) CreateTeam(ctx context.Context, request api.CreateTeamRequestObject) (api.CreateTeamResponseObject, error) {
	body := request.Body
	view, err := s.Teams.Create(ctx, team.Team{
		ID: getOrGenerateID(body.ID), ClubID: body.ClubID,
		Name: body.Name, Discipline: volleyball.Discipline(body.Discipline), Season: body.Season,
	})
	return api.CreateTeam201JSONResponse(s.toAPITeam(view)), err
}

func (s *Server) JoinTeam(ctx context.Context, request api.JoinTeamRequestObject) (api.JoinTeamResponseObject, error) {
	// Accounts are free, so the limit for each user alone would not stop codes being guessed.
	if err := s.limitAddress(ctx); err != nil {
		return nil, err
	}
	view, err := s.Teams.Join(ctx, request.Body.InviteCode, team.Role(request.Body.Role))
	return api.JoinTeam200JSONResponse(s.toAPITeam(view)), err
}

func (s *Server) GetTeam(ctx context.Context, request api.GetTeamRequestObject) (api.GetTeamResponseObject, error) {
	view, err := s.Teams.Get(ctx, request.ID)
	return api.GetTeam200JSONResponse(s.toAPITeam(view)), err
}

func (s *Server) UpdateTeam(ctx context.Context, request api.UpdateTeamRequestObject) (api.UpdateTeamResponseObject, error) {
	body := request.Body
	view, err := s.Teams.Update(ctx, request.ID, team.Update{
		Name: body.Name, Discipline: (*volleyball.Discipline)(body.Discipline), Season: body.Season,
	})
	return api.UpdateTeam200JSONResponse(s.toAPITeam(view)), err
}

func (s *Server) DeleteTeam(ctx context.Context, request api.DeleteTeamRequestObject) (api.DeleteTeamResponseObject, error) {
	return api.DeleteTeam204Response{}, s.Teams.Delete(ctx, request.ID)
}

func (s *Server) RegenerateInviteCode(
	ctx context.Context, request api.RegenerateInviteCodeRequestObject,
) (api.RegenerateInviteCodeResponseObject, error) {
	view, err := s.Teams.RegenerateInviteCode(ctx, request.ID)
	return api.RegenerateInviteCode200JSONResponse(s.toAPITeam(view)), err
}

func (s *Server) InviteToTeam(
	ctx context.Context, request api.InviteToTeamRequestObject,
) (api.InviteToTeamResponseObject, error) {
	return api.InviteToTeam204Response{}, s.Teams.Invite(ctx, request.ID, request.Body.Emails)
}

func (s *Server) CreateSeason(
	ctx context.Context, request api.CreateSeasonRequestObject,
) (api.CreateSeasonResponseObject, error) {
	body := request.Body
	view, err := s.Teams.CreateSeason(ctx, request.ID, team.NewSeason{
		TeamID: getOrGenerateID(body.ID), Season: body.Season, Name: body.Name, PlayerIDs: getOrZero(body.PlayerIds),
	})
	return api.CreateSeason201JSONResponse(s.toAPITeam(view)), err
}

func (s *Server) toAPITeam(view team.View) api.Team {
	result := api.Team{
		ID:                   view.ID,
		ClubID:               view.ClubID,
		Name:                 view.Name,
		Discipline:           api.Discipline(view.Discipline),
		Season:               view.Season,
		URL:                  applink.Team.BuildURL(s.Config.PublicURL, view.ID.String()),
		InviteCode:           view.InviteCode,
		Role:                 api.TeamRole(view.Role),
		CanFilm:              view.CanFilm,
		IsMember:             view.IsMember,
		AthleteLinks:         convertEach(view.AthleteLinks, toAPIAthleteLink),
		PlayerCount:          view.PlayerCount,
		UnconfirmedLinkCount: view.UnconfirmedLinkCount,
	}
	if view.InviteCode != nil {
		result.InviteURL = new(applink.Join.BuildURL(s.Config.PublicURL, *view.InviteCode))
	}
	return result
}
