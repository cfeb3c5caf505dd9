import {OPPOSITE_SIDES} from '../../../constants/volleyball';

/** @import {Action, ActionUpdate, Participant} from '../../../services/api/schema' */

export const UNKNOWN_PLAYER = {
  key: 'unknown',
  kind: 'unknown',
  name: 'Not sure',
  shortName: 'Not sure',
  playerId: null,
  jersey: null,
};

const FOLLOWING_TOUCHES = {
  serve: {type: 'pass', crossesNet: true},
  pass: {type: 'set', crossesNet: false},
  dig: {type: 'set', crossesNet: false},
  set: {type: 'attack', crossesNet: false},
  attack: {type: 'dig', crossesNet: true},
  block: {type: 'dig', crossesNet: false},
};
const MAX_BLOCK_DELAY_MS = 300;

/** Returns the touch that most often comes at `tMs` in `rally`, as the start of a new one. */
export function suggestTouch(rally, tMs) {
  const touch = {rallyId: rally.id, tMs, player: UNKNOWN_PLAYER, outcome: null};
  const previous = rally.actions.findLast(action => action.tMs <= tMs);
  if (!previous) {
    return {...touch, type: 'serve', teamSide: rally.server ?? 'home'};
  }
  const {type, crossesNet} = FOLLOWING_TOUCHES[previous.type];
  const isBlock = previous.type === 'attack' && tMs - previous.tMs <= MAX_BLOCK_DELAY_MS;
  return {
    ...touch,
    type: isBlock ? 'block' : type,
    teamSide: crossesNet ? OPPOSITE_SIDES[previous.teamSide] : previous.teamSide,
  };
}

/** @param {Participant} participant */
function getPlayerFields({kind, playerId, jersey}) {
  return kind === 'jersey' ? {jerseyDetected: jersey} : {playerId};
}

/** Returns the body that adds `touch`. Without an outcome, the rally's winner decides it. */
export function toNewAction({tMs, teamSide, type, outcome, player}) {
  return {tMs, teamSide, type, ...(outcome && {outcome}), ...getPlayerFields(player)};
}

/**
 * Returns only what `edited` changes, so that another coach's change to another field is kept.
 * @param {Action} original
 * @returns {ActionUpdate}
 */
export function toActionUpdate(original, edited) {
  const {teamSide, type, outcome, player} = edited;
  const isTeamChanged = teamSide !== original.teamSide;
  // The same point or error by the other team gives the rally another winner.
  const isOutcomeChanged =
    outcome !== original.outcome || (isTeamChanged && ['point', 'error'].includes(outcome));
  return {
    ...(isTeamChanged && {teamSide}),
    ...(type !== original.type && {type}),
    ...(isOutcomeChanged && {outcome}),
    ...((isTeamChanged || player.key !== original.player.key) && getPlayerFields(player)),
  };
}
