/** @import {MatchReel, Moment, Reel, ReelInput} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {useApiMutation} from './useApiMutation';
import {getPagedItems, usePagedItems} from './usePagedItems';

const POLL_INTERVAL_MS = 1000;

const reelKeys = {
  all: ['reels'],
  lists: ['reels', 'list'],
  ofMatch: matchId => ['reels', 'match', matchId],
  detail: reelId => ['reels', 'detail', reelId],
  clips: reelId => ['reels', 'clips', reelId],
};

/** @param {Reel[]} reels */
function getPollInterval(reels) {
  return reels.some(reel => reel?.status === 'rendering') && POLL_INTERVAL_MS;
}

/** Reels, newest first and polled while one renders. `filters` are the parameters of `GET /reels`. */
export function useReels(filters) {
  return usePagedItems(reelKeys.lists, '/reels', filters, {
    refetchInterval: ({state}) => getPollInterval(getPagedItems(state.data)),
  });
}

/** One reel, polled while it renders. Its video can be withdrawn at any time, so it is never fresh. */
export function useReel(reelId) {
  return useQuery({
    queryKey: reelKeys.detail(reelId),
    queryFn: () => apiClient.get(`/reels/${reelId}`),
    staleTime: 0,
    refetchInterval: ({state}) => getPollInterval([state.data]),
  });
}

/** @returns {Promise<Moment[]>} */
async function fetchReelClips(reelId) {
  const {items} = await apiClient.get(`/reels/${reelId}/clips`);
  return items;
}

export function useReelClips(reelId) {
  return useQuery({
    queryKey: reelKeys.clips(reelId),
    queryFn: () => fetchReelClips(reelId),
    staleTime: 0,
  });
}

/** @returns {Promise<MatchReel[]>} */
async function fetchMatchReels(matchId) {
  const {items} = await apiClient.get(`/matches/${matchId}/reels`);
  return items;
}

/** The reels that have clips from a match. It informs a deletion, so it is not cached. */
export function useMatchReels(matchId) {
  return useQuery({
    queryKey: reelKeys.ofMatch(matchId),
    queryFn: () => fetchMatchReels(matchId),
    gcTime: 0,
    meta: {isPersisted: false},
  });
}

const renderReel = reelId => apiClient.post(`/reels/${reelId}/render`);

/** Creates or replaces a reel, and starts rendering it. Repeating it after a failure is safe. */
export function useExportReel(reelId) {
  return useApiMutation(
    async (/** @type {ReelInput} */ input) => {
      await apiClient.put(`/reels/${reelId}`, input);
      return renderReel(reelId);
    },
    [reelKeys.all],
  );
}

export function useRenderReel(reelId) {
  return useApiMutation(() => renderReel(reelId), [reelKeys.all]);
}

export function useDeleteReel(reelId) {
  return useApiMutation(() => apiClient.delete(`/reels/${reelId}`), [reelKeys.lists]);
}
