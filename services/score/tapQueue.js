import {randomUUID} from 'expo-crypto';
import {useShallow} from 'zustand/react/shallow';

import {useAuthenticationStore} from '../../stores/authentication';
import {useScorerStore} from '../../stores/scorer';
import {queryClient} from '../api/queryClient';
import {postScoreEvent, scoreKeys} from '../api/score';

let isSending = false;

function listOwnTaps(matchId) {
  const {userId} = useAuthenticationStore.getState();
  const {taps} = useScorerStore.getState();
  return taps.filter(tap => tap.userId === userId && (!matchId || tap.matchId === matchId));
}

function replaceTaps(oldTaps, newTaps) {
  useScorerStore.setState(({taps}) => ({
    taps: [...newTaps, ...taps.filter(tap => !oldTaps.includes(tap))],
  }));
}

function getLastStoredSeq(matchId) {
  return queryClient.getQueryData(scoreKeys.detail(matchId))?.events.at(-1)?.seq ?? 0;
}

/** Queues a score event for a match whose score is cached. */
export function queueTap(matchId, {type, server}) {
  const {clock, captureStartedAt} = queryClient.getQueryData(scoreKeys.detail(matchId));
  const occurredAt = Date.now() + clock.clockOffsetMs;
  const event = {
    id: randomUUID(),
    seq: 1 + (listOwnTaps(matchId).at(-1)?.event.seq ?? getLastStoredSeq(matchId)),
    type,
    server,
    occurredAt: new Date(occurredAt).toISOString(),
    tsMs: captureStartedAt ? Math.max(0, occurredAt - Date.parse(captureStartedAt)) : 0,
  };
  const {userId} = useAuthenticationStore.getState();
  useScorerStore.setState(({taps}) => ({taps: [...taps, {userId, matchId, event, refusal: null}]}));
}

function findNextTap() {
  return listOwnTaps().find(({matchId}) => !listOwnTaps(matchId)[0].refusal);
}

/**
 * Sends the signed-in user's taps in order, until none is left or the server is unreachable. A
 * refused tap holds back the later taps of its match. `onDuplicate` follows a dropped duplicate.
 */
export async function sendQueuedTaps({onDuplicate}) {
  if (isSending) {
    return;
  }
  isSending = true;
  for (let tap = findNextTap(); tap; tap = findNextTap()) {
    try {
      await postScoreEvent(tap.matchId, tap.event);
      replaceTaps([tap], []);
    } catch ({code, message, status, isTransient}) {
      if (isTransient || status === 401) {
        break;
      }
      if (code === 'duplicate_point') {
        replaceTaps([tap], []);
        onDuplicate();
      } else {
        replaceTaps([tap], [{...tap, refusal: {code, message}}]);
      }
    }
  }
  isSending = false;
}

/** Renumbers the refused taps of a match to follow the server's last event. */
export function reapplyTaps(matchId) {
  const taps = listOwnTaps(matchId);
  const firstSeq = getLastStoredSeq(matchId) + 1;
  replaceTaps(
    taps,
    taps.map((tap, index) => ({
      ...tap,
      refusal: null,
      event: {...tap.event, seq: firstSeq + index},
    })),
  );
}

export function dropTaps(matchId) {
  replaceTaps(listOwnTaps(matchId), []);
}

/** Returns the signed-in user's unsent taps, in order. */
export function useQueuedTaps() {
  const userId = useAuthenticationStore(state => state.userId);
  return useScorerStore(useShallow(({taps}) => taps.filter(tap => tap.userId === userId)));
}
