package httpapi

import (
	"context"

	"rallyline/server/internal/account"
	"rallyline/server/internal/httpapi/api"
)

func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	body := request.Body
	authentication, err := s.Accounts.SignUp(ctx, account.Registration{
		Email: body.Email, Password: body.Password, DisplayName: body.DisplayName, TimeZone: getOrZero(body.TimeZone),
	})
	return api.SignUp201JSONResponse(toAPIAuthentication(authentication)), err
}

func (s *Server) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	authentication, err := s.Accounts.LogIn(ctx, request.Body.Email, request.Body.Password)
	return api.LogIn200JSONResponse(toAPIAuthentication(authentication)), err
}

func (s *Server) SendMagicLink(
	ctx context.Context, request api.SendMagicLinkRequestObject,
) (api.SendMagicLinkResponseObject, error) {
	return api.SendMagicLink204Response{}, s.Accounts.SendMagicLink(ctx, request.Body.Email)
}

func (s *Server) VerifyMagicLink(
	ctx context.Context, request api.VerifyMagicLinkRequestObject,
) (api.VerifyMagicLinkResponseObject, error) {
	authentication, err := s.Accounts.VerifyMagicLink(ctx, request.Body.Token)
	return api.VerifyMagicLink200JSONResponse(toAPIAuthentication(authentication)), err
}

func (s *Server) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, s.Accounts.LogOut(ctx)
}

func (s *Server) LogOutOthers(ctx context.Context, _ api.LogOutOthersRequestObject) (api.LogOutOthersResponseObject, error) {
	return api.LogOutOthers204Response{}, s.Accounts.LogOutOthers(ctx)
}

func (s *Server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	profile, err := s.Accounts.GetProfile(ctx)
	return api.GetMe200JSONResponse(toAPIUser(profile)), err
}

func (s *Server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	body := request.Body
	profile, err := s.Accounts.UpdateProfile(ctx, account.ProfileUpdate{
		DisplayName: body.DisplayName, TimeZone: body.TimeZone, IsStreamMailEnabled: body.IsStreamMailEnabled,
	})
	return api.UpdateMe200JSONResponse(toAPIUser(profile)), err
}

func (s *Server) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, s.Accounts.DeleteUser(ctx)
}

func (s *Server) SetPassword(
	ctx context.Context, request api.SetPasswordRequestObject,
) (api.SetPasswordResponseObject, error) {
	err := s.Accounts.SetPassword(ctx, getOrZero(request.Body.CurrentPassword), request.Body.NewPassword)
	return api.SetPassword204Response{}, err
}

func (s *Server) ExportMe(ctx context.Context, _ api.ExportMeRequestObject) (api.ExportMeResponseObject, error) {
	export, err := s.Accounts.ExportUser(ctx)
	return api.ExportMe200JSONResponse(export), err
}

func toAPIAuthentication(authentication account.Authentication) api.Authentication {
	return api.Authentication{Token: authentication.Token, User: toAPIUser(authentication.Profile)}
}

func toAPIUser(profile account.Profile) api.User {
	return api.User{
		ID:                        profile.ID,
		Email:                     profile.Email,
		DisplayName:               profile.DisplayName,
		TimeZone:                  profile.TimeZone,
		IsStreamMailEnabled:       profile.IsStreamMailEnabled,
		HasPassword:               profile.HasPassword,
		IsCurrentPasswordRequired: profile.IsCurrentPasswordRequired,
		CreatedAt:                 profile.CreatedAt,
	}
}
