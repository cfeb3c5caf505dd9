// Arranges rosters, members and clubs through the real API.
import {signUp} from './api.mjs';
import {waitForMail} from './mail.mjs';

export function addPlayer(coach, team, overrides) {
  const player = {name: 'Riley Okafor', jersey: 7, position: 'OH', ...overrides};
  return coach.post(`/teams/${team.id}/players`, player);
}

/** Returns a new account that has joined `team` as `role` and picked the roster entries `players`. */
export async function addMember(team, role, displayName, players = []) {
  const member = await signUp(displayName);
  await member.post('/teams/join', {inviteCode: team.inviteCode, role});
  await member.put(`/teams/${team.id}/members/${member.user.id}/athletes`, {
    playerIds: players.map(player => player.id),
  });
  return member;
}

/** Returns the path of the link in the latest matching mail, which the app opens as its own. */
export async function waitForLinkPath(address, subjectPattern) {
  const {text} = await waitForMail(address, subjectPattern);
  return new URL(text.match(/http\S+/)[0]).pathname;
}

/** Returns a new account that has accepted an invitation to the staff of `club`. */
export async function addClubCoach(admin, club, displayName) {
  const coach = await signUp(displayName);
  await admin.post(`/clubs/${club.id}/invitations`, {email: coach.email, role: 'coach'});
  const token = (await waitForLinkPath(coach.email, /staff/)).split('/').at(-1);
  await coach.post('/clubs/join', {token});
  return coach;
}
