import {z} from 'zod';

import {canActForAthlete, hasPermission, PERMISSIONS} from '../../constants/permissions';
import {ROLES} from '../../constants/roles';
import {createTextSchema} from '../Common/schemas';

const MAX_TEXT_LENGTH = 1000;

export const replySchema = z.object({
  text: createTextSchema('Write something first', MAX_TEXT_LENGTH),
});

export const commentSchema = replySchema.extend({
  actionId: z.string().nullable(),
  playerId: z.string().nullable(),
});

/**
 * Returns whom the user may write to, as `{playerId, name, label}`. A null `playerId` is the team.
 * This only decides what is offered; the database enforces access.
 */
export function listAddressees(team, players) {
  const athletes = players
    .filter(player => canActForAthlete(team, player.id))
    .map(({id, jersey, name}) => ({playerId: id, name, label: `#${jersey} ${name}`}));
  const canAddressTeam =
    hasPermission(team, PERMISSIONS.actForAnyAthlete) ||
    (team?.role === ROLES.player && athletes.length > 0);
  return canAddressTeam ? [{playerId: null, label: 'Whole team'}, ...athletes] : athletes;
}
