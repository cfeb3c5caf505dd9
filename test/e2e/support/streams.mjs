// Arranges streams and their scores through the real API.
import {expect} from '@playwright/test';

import {createMatch} from './api.mjs';
import {encodeCameraFile} from './camera.mjs';
import {addMember} from './membership.mjs';

const PACKAGING_TIMEOUT_MS = 20000;

export function addTeammate(team, displayName = 'Jamie Park') {
  return addMember(team, 'player', displayName);
}

/** Creates a match against Eastlake that is live but has no video yet. */
export async function startStream(coach, team, matchOverrides) {
  const match = await createMatch(coach, team, {opponent: 'Eastlake', ...matchOverrides});
  const body = {kind: 'live', state: 'capturing'};
  return {match, session: await coach.post(`/matches/${match.id}/sessions`, body)};
}

/** Sends `fileCount` 10-second files and waits until the live playlist has them all. */
export async function sendLiveFiles(coach, session, fileCount) {
  for (let index = 0; index < fileCount; index++) {
    const path = `/sessions/${session.id}/chunks/${index}?fileIndex=${index}&isFileEnd=true`;
    await coach.put(path, encodeCameraFile(index, 10));
  }
  const getDurationMs = async () => (await coach.get(`/sessions/${session.id}`)).durationMs;
  await expect
    .poll(getDurationMs, {timeout: PACKAGING_TIMEOUT_MS * fileCount})
    .toBeGreaterThanOrEqual(10000 * fileCount);
}

/** Scores one point for each letter of `winners`: h for home, a for away. */
export async function scorePoints(account, match, winners, tsMs = 0) {
  let {lastSeq: seq} = await account.get(`/matches/${match.id}/score`);
  for (const winner of winners) {
    const type = winner === 'h' ? 'point_home' : 'point_away';
    await account.post(`/matches/${match.id}/score-events`, {
      seq: ++seq,
      tsMs,
      type,
      server: 'home',
    });
  }
}
