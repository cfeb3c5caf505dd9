package httpapi

import (
	"context"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/playlist"
)

func (s *Server) ListPlaylists(ctx context.Context, request api.ListPlaylistsRequestObject) (api.ListPlaylistsResponseObject, error) {
	playlists, err := s.Playlists.List(ctx, request.ID)
	items := convertEach(playlists, func(item highlight.Playlist) api.Playlist { return s.toAPIPlaylist(ctx, item) })
	return api.ListPlaylists200JSONResponse{Items: items}, err
}

func (s *Server) CreatePlaylist(ctx context.Context, request api.CreatePlaylistRequestObject) (api.CreatePlaylistResponseObject, error) {
	body := request.Body
	created, err := s.Playlists.Create(ctx, playlist.Playlist{
		ID: getOrGenerateID(body.ID), MatchID: request.ID, Name: body.Name, RallyIDs: body.RallyIds,
	})
	return api.CreatePlaylist201JSONResponse(s.toAPIPlaylist(ctx, created)), err
}

func (s *Server) UpdatePlaylist(ctx context.Context, request api.UpdatePlaylistRequestObject) (api.UpdatePlaylistResponseObject, error) {
	updated, err := s.Playlists.Update(ctx, request.ID, playlist.Update{Name: request.Body.Name, RallyIDs: request.Body.RallyIds})
	return api.UpdatePlaylist200JSONResponse(s.toAPIPlaylist(ctx, updated)), err
}

func (s *Server) DeletePlaylist(ctx context.Context, request api.DeletePlaylistRequestObject) (api.DeletePlaylistResponseObject, error) {
	return api.DeletePlaylist204Response{}, s.Playlists.Delete(ctx, request.ID)
}

func (s *Server) toAPIPlaylist(ctx context.Context, unsigned highlight.Playlist) api.Playlist {
	unsigned.Clips = s.toAPIMoments(ctx, unsigned.Clips)
	return unsigned
}
