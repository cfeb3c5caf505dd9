/** @import {CorrectionResult, Review} from './schema' */
import {useMutation, useMutationState, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {apiClient} from './client';
import {matchKeys} from './matches';
import {rallyKeys} from './rallies';

const REPROCESSING_POLL_INTERVAL_MS = 1500;

// A review is derived from the rallies, so its key lies under theirs and is refreshed with them.
const getReviewKey = matchId => [...rallyKeys.list(matchId), 'review'];
const getCorrectionKey = matchId => ['corrections', matchId];

const createRequest = (method, url, data) => ({method, url, data});

/** Builds the requests that useCorrectionMutation sends, by their operation ids in the contract. */
export const corrections = {
  createAction: (rallyId, action) => createRequest('post', `/rallies/${rallyId}/actions`, action),
  updateAction: (id, changes) => createRequest('patch', `/actions/${id}`, changes),
  deleteAction: id => createRequest('delete', `/actions/${id}`),
  createRally: (matchId, rally) => createRequest('post', `/matches/${matchId}/rallies`, rally),
  updateRally: (id, changes) => createRequest('patch', `/rallies/${id}`, changes),
  deleteRally: id => createRequest('delete', `/rallies/${id}`),
  splitRally: (id, tMs) => createRequest('post', `/rallies/${id}/split`, {tMs}),
  mergeRallies: (id, rallyId) => createRequest('post', `/rallies/${id}/merge`, {rallyId}),
  markDowntime: (matchId, span) => createRequest('post', `/matches/${matchId}/downtime`, span),
  setHomeEnd: (matchId, homeEnd) => createRequest('put', `/matches/${matchId}/home-end`, homeEnd),
  setCourt: (matchId, outline) => createRequest('put', `/matches/${matchId}/court`, outline),
  setFinalScores: (matchId, sets, clearedSetNos) =>
    createRequest('put', `/matches/${matchId}/set-scores`, {sets, clearedSetNos}),
  setLineup: (matchId, setNo, playerIds) =>
    createRequest('put', `/matches/${matchId}/sets/${setNo}/lineup`, {playerIds}),
  assignJersey: (matchId, jersey, playerId) =>
    createRequest('put', `/matches/${matchId}/jerseys/${jersey}`, {playerId}),
  nameCluster: (matchId, clusterId, playerId) =>
    createRequest('put', `/matches/${matchId}/clusters/${clusterId}`, {playerId}),
  undoCorrection: id => createRequest('delete', `/corrections/${id}`),
};

/** @returns {Promise<Review>} */
const fetchReview = matchId => apiClient.get(`/matches/${matchId}/review`);

export function useReview(matchId, queryOptions) {
  return useQuery({
    queryKey: getReviewKey(matchId),
    queryFn: () => fetchReview(matchId),
    refetchInterval: ({state}) => state.data?.isReprocessing && REPROCESSING_POLL_INTERVAL_MS,
    meta: {isPersisted: false},
    ...queryOptions,
  });
}

/** Refetches whatever is computed from a match's rallies. Returns the promises of two of them. */
function refreshResults(queryClient, matchId) {
  for (const queryKey of [['stats'], ['comments'], ['reels'], matchKeys.lists]) {
    queryClient.invalidateQueries({queryKey});
  }
  return {
    matchRefresh: queryClient.invalidateQueries({queryKey: matchKeys.detail(matchId)}),
    rallyRefresh: queryClient.invalidateQueries({queryKey: rallyKeys.list(matchId), exact: true}),
  };
}

/** Refetches a match's results once a worker has finished replacing them. */
export function useReprocessingRefresh(matchId, isReprocessing) {
  const queryClient = useQueryClient();
  const wasReprocessing = useRef(isReprocessing);
  useEffect(() => {
    if (wasReprocessing.current && !isReprocessing) {
      refreshResults(queryClient, matchId);
    }
    wasReprocessing.current = isReprocessing;
  }, [queryClient, matchId, isReprocessing]);
}

/**
 * Sends one of `corrections`. With `waitsForRallies` it stays pending until the rally list shows the
 * change; the queue does without that download.
 */
export function useCorrectionMutation(matchId, {waitsForRallies = false} = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getCorrectionKey(matchId),
    mutationFn: request => apiClient.request(request),
    onSuccess: async (/** @type {CorrectionResult} */ {review}) => {
      await queryClient.cancelQueries({queryKey: getReviewKey(matchId)});
      const {matchRefresh, rallyRefresh} = refreshResults(queryClient, matchId);
      await Promise.all([matchRefresh, waitsForRallies && rallyRefresh]);
      queryClient.setQueryData(getReviewKey(matchId), review);
    },
    // Another coach may have changed the subject, or a request that timed out may have been saved.
    onError: () => {
      queryClient.invalidateQueries({queryKey: getReviewKey(matchId)});
      refreshResults(queryClient, matchId);
    },
  });
}

/** Returns the state of this phone's latest successful correction or undo of a match, if any. */
export function useLatestCorrection(matchId) {
  const filters = {mutationKey: getCorrectionKey(matchId), status: 'success'};
  return useMutationState({filters}).at(-1);
}
