import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {usePagedItems} from './usePagedItems';

// Moments are derived from touches, so their keys lie under 'stats' and are refreshed with them.

/** The automatic highlights of a match, or of `playerId` in it. */
export function useMatchHighlights(matchId, playerId) {
  const path = `/matches/${matchId}/highlights`;
  return useQuery({
    queryKey: ['stats', path, {playerId}],
    queryFn: () => apiClient.get(path, {params: {playerId}}),
  });
}

/** The automatic highlights of each match of a team, or of `playerId` in it, newest first. */
export function useHighlightPages(teamId, playerId) {
  return usePagedItems(['stats'], `/teams/${teamId}/highlights`, {playerId});
}

/** Each match's touches. `filters` are the parameters of `GET /teams/{id}/moments`. */
export function useMomentPages(teamId, filters) {
  return usePagedItems(['stats'], `/teams/${teamId}/moments`, filters, {
    meta: {isPersisted: false},
  });
}
