package httpapi

import (
	"context"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/team"
)

func (s *Server) ListMembers(
	ctx context.Context, request api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	members, err := s.Teams.ListMembers(ctx, request.ID)
	return api.ListMembers200JSONResponse{Items: convertEach(members, toAPIMember)}, err
}

func (s *Server) UpdateMember(
	ctx context.Context, request api.UpdateMemberRequestObject,
) (api.UpdateMemberResponseObject, error) {
	member, err := s.Teams.UpdateMember(ctx, request.ID, request.UserID, team.MemberUpdate{
		Role: (*team.Role)(request.Body.Role), CanFilm: request.Body.CanFilm,
	})
	return api.UpdateMember200JSONResponse(toAPIMember(member)), err
}

func (s *Server) RemoveMember(
	ctx context.Context, request api.RemoveMemberRequestObject,
) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, s.Teams.RemoveMember(ctx, request.ID, request.UserID)
}

func (s *Server) SetAthleteLinks(
	ctx context.Context, request api.SetAthleteLinksRequestObject,
) (api.SetAthleteLinksResponseObject, error) {
	member, err := s.Teams.SetAthleteLinks(ctx, request.ID, request.UserID, request.Body.PlayerIds)
	return api.SetAthleteLinks200JSONResponse(toAPIMember(member)), err
}

func toAPIMember(member team.Member) api.Member {
	return api.Member{
		UserID:       member.UserID,
		TeamID:       member.TeamID,
		DisplayName:  member.DisplayName,
		Email:        member.Email,
		Role:         api.MemberRole(member.Role),
		CanFilm:      member.CanFilm || member.Role.IsStaff(),
		AthleteLinks: convertEach(member.AthleteLinks, toAPIAthleteLink),
		JoinedAt:     member.CreatedAt,
	}
}

func toAPIAthleteLink(link team.AthleteLink) api.AthleteLink {
	return api.AthleteLink{PlayerID: link.PlayerID, IsConfirmed: link.IsConfirmed}
}
