/** @import {NewPlaylist, Playlist, PlaylistUpdate} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {useApiMutation} from './useApiMutation';

// Playlists are derived from rallies, so their key lies under 'stats' and is refreshed with them.
export const getPlaylistsKey = matchId => ['stats', 'playlists', matchId];

/** @returns {Promise<Playlist[]>} */
async function fetchPlaylists(matchId) {
  const {items} = await apiClient.get(`/matches/${matchId}/playlists`);
  return items;
}

export function usePlaylists(matchId) {
  return useQuery({queryKey: getPlaylistsKey(matchId), queryFn: () => fetchPlaylists(matchId)});
}

export function useCreatePlaylist(matchId) {
  return useApiMutation(
    (/** @type {NewPlaylist} */ playlist) =>
      apiClient.post(`/matches/${matchId}/playlists`, playlist),
    [getPlaylistsKey(matchId)],
  );
}

export function useUpdatePlaylist(matchId, playlistId) {
  return useApiMutation(
    (/** @type {PlaylistUpdate} */ changes) => apiClient.patch(`/playlists/${playlistId}`, changes),
    [getPlaylistsKey(matchId)],
  );
}

export function deletePlaylist(playlistId) {
  return apiClient.delete(`/playlists/${playlistId}`);
}
