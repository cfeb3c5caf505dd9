/** @import {Match, Rally} from './schema' */
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {apiClient} from './client';

export const rallyKeys = {
  all: ['rallies'],
  list: matchId => ['rallies', matchId],
};

/** @returns {Promise<Rally[]>} */
async function fetchRallies(matchId) {
  const {items} = await apiClient.get(`/matches/${matchId}/rallies`);
  return items;
}

export function useRallies(matchId, queryOptions) {
  return useQuery({
    queryKey: rallyKeys.list(matchId),
    queryFn: () => fetchRallies(matchId),
    ...queryOptions,
  });
}

/**
 * Refetches rallies and statistics when an analysis of `match` finishes.
 * @param {Match} match
 */
export function useAnalysisRefresh({id, status}) {
  const queryClient = useQueryClient();
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status === 'ready' && previousStatus.current !== 'ready') {
      queryClient.invalidateQueries({queryKey: rallyKeys.list(id)});
      queryClient.invalidateQueries({queryKey: ['stats']});
    }
    previousStatus.current = status;
  }, [queryClient, id, status]);
}
