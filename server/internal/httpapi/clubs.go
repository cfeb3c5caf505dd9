package httpapi

import (
	"context"

	"rallyline/server/internal/club"
	"rallyline/server/internal/httpapi/api"
)

func (s *Server) ListClubs(ctx context.Context, _ api.ListClubsRequestObject) (api.ListClubsResponseObject, error) {
	views, err := s.Clubs.List(ctx)
	return api.ListClubs200JSONResponse{Items: convertEach(views, toAPIClub)}, err
}

func (s *Server) CreateClub(ctx context.Context, request api.CreateClubRequestObject) (api.CreateClubResponseObject, error) {
	view, err := s.Clubs.Create(ctx, getOrGenerateID(request.Body.ID), request.Body.Name)
	return api.CreateClub201JSONResponse(toAPIClub(view)), err
}

func (s *Server) JoinClub(ctx context.Context, request api.JoinClubRequestObject) (api.JoinClubResponseObject, error) {
	view, err := s.Clubs.Join(ctx, request.Body.Token)
	return api.JoinClub200JSONResponse(toAPIClub(view)), err
}

func (s *Server) GetClub(ctx context.Context, request api.GetClubRequestObject) (api.GetClubResponseObject, error) {
	view, err := s.Clubs.Get(ctx, request.ID)
	return api.GetClub200JSONResponse(toAPIClub(view)), err
}

func (s *Server) RenameClub(ctx context.Context, request api.RenameClubRequestObject) (api.RenameClubResponseObject, error) {
	view, err := s.Clubs.Rename(ctx, request.ID, request.Body.Name)
	return api.RenameClub200JSONResponse(toAPIClub(view)), err
}

func (s *Server) DeleteClub(ctx context.Context, request api.DeleteClubRequestObject) (api.DeleteClubResponseObject, error) {
	return api.DeleteClub204Response{}, s.Clubs.Delete(ctx, request.ID)
}

func (s *Server) TransferClub(
	ctx context.Context, request api.TransferClubRequestObject,
) (api.TransferClubResponseObject, error) {
	view, err := s.Clubs.Transfer(ctx, request.ID, request.Body.UserID)
	return api.TransferClub200JSONResponse(toAPIClub(view)), err
}

func (s *Server) AddClubTeam(
	ctx context.Context, request api.AddClubTeamRequestObject,
) (api.AddClubTeamResponseObject, error) {
	return api.AddClubTeam204Response{}, s.Clubs.AddTeam(ctx, request.ID, request.TeamID)
}

func (s *Server) RemoveClubTeam(
	ctx context.Context, request api.RemoveClubTeamRequestObject,
) (api.RemoveClubTeamResponseObject, error) {
	return api.RemoveClubTeam204Response{}, s.Clubs.RemoveTeam(ctx, request.ID, request.TeamID)
}

func (s *Server) UpdateClubStaff(
	ctx context.Context, request api.UpdateClubStaffRequestObject,
) (api.UpdateClubStaffResponseObject, error) {
	view, err := s.Clubs.SetStaffRole(ctx, request.ID, request.UserID, club.Role(request.Body.Role))
	return api.UpdateClubStaff200JSONResponse(toAPIClub(view)), err
}

func (s *Server) RemoveClubStaff(
	ctx context.Context, request api.RemoveClubStaffRequestObject,
) (api.RemoveClubStaffResponseObject, error) {
	return api.RemoveClubStaff204Response{}, s.Clubs.RemoveStaff(ctx, request.ID, request.UserID)
}

func (s *Server) InviteClubStaff(
	ctx context.Context, request api.InviteClubStaffRequestObject,
) (api.InviteClubStaffResponseObject, error) {
	view, err := s.Clubs.Invite(ctx, request.ID, request.Body.Email, club.Role(request.Body.Role))
	return api.InviteClubStaff201JSONResponse(toAPIClub(view)), err
}

func (s *Server) RevokeClubInvitation(
	ctx context.Context, request api.RevokeClubInvitationRequestObject,
) (api.RevokeClubInvitationResponseObject, error) {
	return api.RevokeClubInvitation204Response{}, s.Clubs.RevokeInvitation(ctx, request.ID)
}

func toAPIClub(view club.View) api.Club {
	return api.Club{
		ID:          view.ID,
		Name:        view.Name,
		OwnerID:     view.OwnerID,
		Role:        api.ClubRole(view.Role),
		Staff:       convertEach(view.Staff, toAPIClubStaffMember),
		Invitations: convertEach(view.Invitations, toAPIClubInvitation),
	}
}

func toAPIClubStaffMember(member club.StaffMember) api.ClubStaffMember {
	return api.ClubStaffMember{
		UserID: member.UserID, DisplayName: member.DisplayName, Email: member.Email,
		Role: api.ClubRole(member.Role), TeamIds: member.TeamIDs,
	}
}

func toAPIClubInvitation(invitation club.Invitation) api.ClubInvitation {
	return api.ClubInvitation{
		ID: invitation.ID, Email: invitation.Email, Role: api.ClubRole(invitation.Role), ExpiresAt: invitation.ExpiresAt,
	}
}
