/** @import {CommentClip} from '../../services/api/schema' */
import {actionStyles} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {formatSetAndScore} from '../Video/moments';

/**
 * Formats a moment as "Attack · Set 1 · 17–16", or by its video time once no rally holds it.
 * @param {CommentClip} clip
 */
export function describeMoment(clip) {
  if (clip.setNo === null) {
    return `At ${formatDuration(clip.startMs / 1000)}`;
  }
  return `${actionStyles[clip.actionType]?.label ?? 'Rally'} · ${formatSetAndScore(clip)}`;
}

/** Says who can read a comment to `playerName`, or without one, a comment to the team. */
export function describeAudience(playerName) {
  return playerName
    ? `Only ${playerName}, their family and the coaches can read this.`
    : 'Everyone on the team can read this, families too.';
}
