package httpapi

import (
	"context"

	"rallyline/server/internal/applink"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/share"
)

func (s *Server) ListShareLinks(ctx context.Context, request api.ListShareLinksRequestObject) (api.ListShareLinksResponseObject, error) {
	page, err := s.Shares.List(ctx, share.Filter(request.Params))
	return api.ListShareLinks200JSONResponse{Items: convertEach(page.Items, s.toAPIShareLink), NextCursor: page.NextCursor}, err
}

func (s *Server) CreateShareLink(ctx context.Context, request api.CreateShareLinkRequestObject) (api.CreateShareLinkResponseObject, error) {
	body := request.Body
	details, err := s.Shares.Create(ctx, share.Input{
		ID: getOrGenerateID(body.ID), TargetType: share.TargetType(body.TargetType), TargetID: body.TargetID, MatchID: body.MatchID,
	})
	return api.CreateShareLink201JSONResponse(s.toAPIShareLink(details)), err
}

func (s *Server) RevokeShareLink(ctx context.Context, request api.RevokeShareLinkRequestObject) (api.RevokeShareLinkResponseObject, error) {
	return api.RevokeShareLink204Response{}, s.Shares.Revoke(ctx, request.ID)
}

func (s *Server) GetShareTarget(ctx context.Context, request api.GetShareTargetRequestObject) (api.GetShareTargetResponseObject, error) {
	target, err := s.Shares.FindTarget(ctx, request.Token)
	return api.GetShareTarget200JSONResponse{
		TeamID: target.TeamID, TargetType: api.ShareTargetType(target.TargetType), TargetID: target.TargetID, IsLive: target.IsLive,
	}, err
}

func (s *Server) toAPIShareLink(details share.Details) api.ShareLink {
	return api.ShareLink{
		ID:          details.ID,
		TeamID:      details.TeamID,
		TargetType:  api.ShareTargetType(details.TargetType),
		TargetID:    details.TargetID,
		MatchID:     details.MatchID,
		Title:       details.Title,
		Token:       details.Token,
		URL:         applink.Share.BuildURL(s.Config.PublicURL, details.Token),
		CreatedBy:   details.CreatedBy,
		CreatorName: details.CreatorName,
		CreatedAt:   details.CreatedAt.UTC(),
		ExpiresAt:   details.ExpiresAt.UTC(),
	}
}
