/** @import {PlayerMatch} from '../../services/api/schema' */
import {format} from 'date-fns';

import {formatScore} from '../Common/formatting';

const RESULT_LABELS = {home: 'Won', away: 'Lost'};

/**
 * Formats a match as "Jan 2 · Won 3–1".
 * @param {PlayerMatch} match
 */
export function describeMatch({date, winner, setsHome, setsAway}) {
  const day = format(date, 'MMM d');
  return winner ? `${day} · ${RESULT_LABELS[winner]} ${formatScore(setsHome, setsAway)}` : day;
}

/** Returns the options of an `OptionSheet` for a player's `matches`, newest first. */
export function listMatchOptions(matches) {
  return matches
    .map(match => ({
      value: match.matchId,
      label: `vs ${match.opponent}`,
      description: describeMatch(match),
    }))
    .reverse();
}
