package httpapi

import (
	"context"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/playlist"
)

// ListPlaylists implements GET /matches/{id}/playlists.
func (s *Server) ListPlaylists(ctx context.Context, request api.ListPlaylistsRequestObject) (api.ListPlaylistsResponseObject, error) {
	playlists, err := s.Playlists.List(ctx, request.ID)
	items := convertEach(playlists, func(item highlight.Playlist) api.Playlist { return s.signPlaylist(ctx, item) })
	return api.ListPlaylists200JSONResponse{Items: items}, err
}

// CreatePlaylist implements POST /matches/{id}/playlists.
func (s *Server) CreatePlaylist(ctx context.Context, request api.CreatePlaylistRequestObject) (api.CreatePlaylistResponseObject, error) {
	body := request.Body
	created, err := s.Playlists.Create(ctx, playlist.Playlist{
		ID: getOrGenerateID(body.ID), MatchID: request.ID, Name: body.Name, RallyIDs: body.RallyIds,
	})
	return api.CreatePlaylist201JSONResponse(s.signPlaylist(ctx, created)), err
}

// UpdatePlaylist implements PATCH /playlists/{id}.
func (s *Server) UpdatePlaylist(ctx context.Context, request api.UpdatePlaylistRequestObject) (api.UpdatePlaylistResponseObject, error) {
	updated, err := s.Playlists.Update(ctx, request.ID, playlist.Update{Name: request.Body.Name, RallyIDs: request.Body.RallyIds})
	return api.UpdatePlaylist200JSONResponse(s.signPlaylist(ctx, updated)), err
}

// DeletePlaylist implements DELETE /playlists/{id}.
func (s *Server) DeletePlaylist(ctx context.Context, request api.DeletePlaylistRequestObject) (api.DeletePlaylistResponseObject, error) {
	return api.DeletePlaylist204Response{}, s.Playlists.Delete(ctx, request.ID)
}

func (s *Server) signPlaylist(ctx context.Context, unsigned highlight.Playlist) api.Playlist {
	unsigned.Clips = s.signMoments(ctx, unsigned.Clips)
	return unsigned
}
