/** @import {Action} from '../../services/api/schema' */
import {actionStyles} from '../../constants/theme';
import {formatCount, formatDuration} from '../Common/formatting';

export const OUTCOME_OPTIONS = [
  {value: 'continue', label: 'In play'},
  {value: 'point', label: 'Point'},
  {value: 'error', label: 'Error'},
];

const LISTED_TYPE_COUNT = 2;

export function getTeamOptions(match) {
  return [
    {value: 'home', label: match.teamName},
    {value: 'away', label: match.opponent},
  ];
}

/** @param {Action} action */
export function formatTouch({type, player}) {
  return `${actionStyles[type].label} · ${player.label}`;
}

export function formatOutcome(outcome) {
  return OUTCOME_OPTIONS.find(option => option.value === outcome)?.label ?? 'Outcome unknown';
}

/** Formats `timeMs` as "18:42.3". */
export function formatExactTime(timeMs) {
  return `${formatDuration(timeMs / 1000)}.${Math.floor(timeMs / 100) % 10}`;
}

export function sumTouchCounts(touchCounts) {
  return Object.values(touchCounts).reduce((sum, count) => sum + count, 0);
}

/** Formats counts by action type as "3 digs and 2 passes" or "9 digs, 4 passes and 3 more". */
export function formatTouchCounts(touchCounts) {
  const entries = Object.entries(touchCounts).sort((first, second) => second[1] - first[1]);
  const phrases = entries
    .slice(0, LISTED_TYPE_COUNT)
    .map(([type, count]) => formatCount(count, type, type === 'pass' ? 'passes' : undefined));
  const otherCount = sumTouchCounts(Object.fromEntries(entries.slice(LISTED_TYPE_COUNT)));
  return otherCount > 0 ? `${phrases.join(', ')} and ${otherCount} more` : phrases.join(' and ');
}
