/** @import {Stream} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {matchKeys} from './matches';
import {useApiMutation} from './useApiMutation';

// Under the match lists' key, so that any change to a match refreshes its stream.
const STREAMS_KEY = [...matchKeys.lists, 'streams'];

/** @returns {Promise<Stream[]>} */
export async function fetchStreams() {
  const {items} = await apiClient.get('/streams');
  return items;
}

/** The live and scheduled streams of all the user's teams. */
export function useStreams(queryOptions) {
  return useQuery({queryKey: STREAMS_KEY, queryFn: fetchStreams, ...queryOptions});
}

const selectScheduled = streams => streams.filter(stream => !stream.isLive);

export function useScheduledStreams() {
  return useStreams({select: selectScheduled});
}

export function useScheduledStream(matchId) {
  return useScheduledStreams().data?.find(stream => stream.matchId === matchId);
}

/** Schedules or moves the stream of `match`, which is created first when `isNewMatch`. */
export function useScheduleStream() {
  return useApiMutation(
    async ({match, isNewMatch, scheduledAt}) => {
      if (isNewMatch) {
        await apiClient.post('/matches', {...match, date: scheduledAt});
      }
      return apiClient.put(`/matches/${match.id}/schedule`, {scheduledAt});
    },
    [matchKeys.all],
  );
}

export function useCancelStream() {
  return useApiMutation(
    matchId => apiClient.delete(`/matches/${matchId}/schedule`),
    [matchKeys.all],
  );
}
