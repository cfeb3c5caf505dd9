/** @import {NewPlayer, Player} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {rallyKeys} from './rallies';
import {teamKeys} from './teams';
import {useApiMutation} from './useApiMutation';

const playerKeys = {
  all: ['players'],
  detail: playerId => ['players', 'detail', playerId],
  list: (teamId, includeArchived) => ['players', 'list', teamId, {includeArchived}],
};

// A roster change renames or reattributes touches, so rallies, stats and comments change with it.
const ROSTER_DEPENDENT_KEYS = [
  playerKeys.all,
  teamKeys.all,
  rallyKeys.all,
  ['stats'],
  ['comments'],
];

/** @returns {Promise<Player[]>} */
async function fetchPlayers(teamId, includeArchived) {
  const {items} = await apiClient.get(`/teams/${teamId}/players`, {params: {includeArchived}});
  return items;
}

/** A team's roster. `includeArchived` adds the removed players, whom old matches still name. */
export function usePlayers(teamId, {includeArchived = false} = {}) {
  return useQuery({
    queryKey: playerKeys.list(teamId, includeArchived),
    queryFn: () => fetchPlayers(teamId, includeArchived),
    enabled: Boolean(teamId),
  });
}

export function usePlayer(playerId) {
  return useQuery({
    queryKey: playerKeys.detail(playerId),
    queryFn: () => apiClient.get(`/players/${playerId}`),
  });
}

export function useCreatePlayer(teamId) {
  return useApiMutation(
    (/** @type {NewPlayer} */ player) => apiClient.post(`/teams/${teamId}/players`, player),
    ROSTER_DEPENDENT_KEYS,
  );
}

export function useCreatePlayers(teamId) {
  return useApiMutation(
    players => apiClient.post(`/teams/${teamId}/players/batch`, {players}),
    ROSTER_DEPENDENT_KEYS,
  );
}

export function useUpdatePlayer(playerId) {
  return useApiMutation(
    changes => apiClient.patch(`/players/${playerId}`, changes),
    ROSTER_DEPENDENT_KEYS,
  );
}

export function useArchivePlayer(playerId) {
  return useApiMutation(() => apiClient.delete(`/players/${playerId}`), ROSTER_DEPENDENT_KEYS);
}

export function useErasePlayer(playerId) {
  return useApiMutation(
    () => apiClient.post(`/players/${playerId}/erasure`),
    ROSTER_DEPENDENT_KEYS,
  );
}
