// Arranges a team with one athlete, #7 Riley Okafor, whose links the coach has confirmed.
import {createTeam, signUp} from './api.mjs';
import {addMember, addPlayer} from './membership.mjs';

/** Returns `{coach, team, athlete, player, parent}`; `athlete` is the roster entry. */
export async function createAthleteTeam(athleteOverrides) {
  const coach = await signUp();
  const team = await createTeam(coach);
  const athlete = await addPlayer(coach, team, athleteOverrides);

  async function addConfirmedMember(role, displayName) {
    const member = await addMember(team, role, displayName);
    const path = `/teams/${team.id}/members/${member.user.id}/athletes`;
    await coach.put(path, {playerIds: [athlete.id]});
    return member;
  }

  const player = await addConfirmedMember('player', 'Riley Okafor');
  const parent = await addConfirmedMember('parent', 'Ada Okafor');
  return {coach, team, athlete, player, parent};
}
