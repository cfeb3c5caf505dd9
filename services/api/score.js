/** @import {NewScoreEvent, Score} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {computeScoreboard} from '../score/computeScoreboard';
import {apiClient} from './client';
import {queryClient} from './queryClient';
import {measureClockOffset} from './serverClock';

const POLL_INTERVAL_MS = 2000;
// The server corrects an event's tsMs until the video of that moment has arrived.
const EVENT_SETTLING_MS = 60000;

export const scoreKeys = {
  detail: matchId => ['score', 'detail', matchId],
  join: token => ['score', 'join', token],
};

/** Keeps the measurement with the shorter round trip, unless the phone's clock has been set since. */
function chooseClock(previous, current) {
  const isPreviousBetter =
    previous?.roundTripMs <= current.roundTripMs &&
    Math.abs(previous.clockOffsetMs - current.clockOffsetMs) <= current.roundTripMs;
  return isPreviousBetter ? previous : current;
}

/** Fetches the events from `previous.anchor`, its last settled event, and merges them into it. */
export async function fetchScore(matchId, previous) {
  const afterSeq = previous?.anchor ? previous.anchor.seq - 1 : 0;
  const {response, ...clock} = await measureClockOffset(() =>
    apiClient.get(`/matches/${matchId}/score`, {params: {afterSeq}}),
  );
  if (previous?.anchor && response.events[0]?.id !== previous.anchor.id) {
    // Discarding a recording deletes its events.
    return fetchScore(matchId);
  }
  const {format, matchStatus, scorerName, captureStartedAt, serverTime} = response;
  const settledBefore = Date.parse(serverTime) - EVENT_SETTLING_MS;
  const isSettled = ({occurredAt}) => !occurredAt || Date.parse(occurredAt) < settledBefore;
  return {
    format,
    matchStatus,
    scorerName,
    captureStartedAt,
    clock: chooseClock(previous?.clock, clock),
    events: mergeEvents(previous, response),
    anchor: response.events.findLast(isSettled) ?? null,
  };
}

/** @param {Score} response */
function mergeEvents(previous, {events}) {
  const earlierEvents = previous?.events.filter(({seq}) => seq < events[0]?.seq) ?? [];
  return [...earlierEvents, ...events];
}

const addScoreboard = score => ({
  ...score,
  scoreboard: computeScoreboard(score.format, score.events),
});

/** Every score event of a match with the resulting `scoreboard`, polled every 2 seconds. */
export function useScore(matchId, queryOptions) {
  return useQuery({
    queryKey: scoreKeys.detail(matchId),
    queryFn: ({client, queryKey}) => fetchScore(matchId, client.getQueryData(queryKey)),
    select: addScoreboard,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    ...queryOptions,
  });
}

async function cacheEvents(matchId, response) {
  const queryKey = scoreKeys.detail(matchId);
  // A poll in flight may predate the response and would remove its events again.
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(
    queryKey,
    score => score && {...score, events: mergeEvents(score, response)},
  );
}

/**
 * Posts `event` and updates the cached score, from a 409's score too.
 * @param {NewScoreEvent} event
 */
export async function postScoreEvent(matchId, event) {
  try {
    await cacheEvents(matchId, await apiClient.post(`/matches/${matchId}/score-events`, event));
  } catch (error) {
    if (error.score) {
      await cacheEvents(matchId, error.score);
    }
    throw error;
  }
}

/** Joins as a scorer. The result `{matchId, teamId}` is cached, so that Scorer reopens offline. */
export function useScorerJoin(token) {
  return useQuery({
    queryKey: scoreKeys.join(token),
    queryFn: () => apiClient.post('/scorer/join', {token}),
    staleTime: Infinity,
    // The match may have ended since the cached result.
    refetchOnMount: 'always',
  });
}
