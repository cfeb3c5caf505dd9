import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';

// These keys lie under 'stats', so that a correction refreshes them with the other statistics.

export function usePlayerStats(playerId) {
  const path = `/players/${playerId}/stats`;
  return useQuery({queryKey: ['stats', path], queryFn: () => apiClient.get(path)});
}

/** The personal report on `matchId`, or on the season when it is null. */
export function usePlayerReport(playerId, matchId) {
  const path = `/players/${playerId}/report`;
  return useQuery({
    queryKey: ['stats', path, {matchId}],
    queryFn: () => apiClient.get(path, {params: {matchId}}),
  });
}
