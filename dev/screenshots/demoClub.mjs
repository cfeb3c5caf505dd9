import {readFileSync} from 'node:fs';

import {logIn} from '../../test/e2e/support/api.mjs';
import {LOGINS_PATH} from '../scripts/processes.mjs';

/** Signs in as one of the roles in dev/logins.json. */
export function logInAs(role) {
  return logIn(JSON.parse(readFileSync(LOGINS_PATH, 'utf8'))[role]);
}

/** Returns the newest demo match with `status` for which `predicate(match)` holds. */
export async function findDemoMatch(account, status, predicate = () => true) {
  const {items} = await account.get(`/matches?status=${status}`);
  return items.find(predicate);
}

/** Returns a whole match. The demo's processing and live matches become ready with no finished set. */
export function findDemoVideo(account, discipline = 'indoor') {
  return findDemoMatch(
    account,
    'ready',
    match => match.discipline === discipline && match.videoUrl && match.setsHome > 0,
  );
}

/** Returns `{coach, match, athlete}` for the newest indoor match with video. */
export async function loadDemoMatch() {
  const coach = await logInAs('coach');
  const match = await findDemoVideo(coach);
  const {items: players} = await coach.get(`/teams/${match.teamId}/players`);
  return {coach, match, athlete: players.find(player => player.jersey === 7)};
}
