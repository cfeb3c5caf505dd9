import {scaleSize} from '../../constants/theme';
import {formatEfficiency, formatPassRating} from '../Stats/statFormats';

/** `field` is a property of a box score, and `stats` are the counts whose clips are behind it. */
function createColumn(abbreviation, name, field, overrides) {
  return {abbreviation, name, field, stats: [field], width: 44, format: String, ...overrides};
}

export const SCORE_COLUMNS = [
  createColumn('PTS', 'Points', 'points', {
    stats: ['kills', 'aces', 'blockSolos', 'blockAssists'],
    definition: 'Kills, aces and solo blocks, plus half a point for each block assist.',
  }),
  createColumn('K', 'Kills', 'kills', {definition: 'Attacks that win the rally.'}),
  createColumn('E', 'Attack errors', 'attackErrors', {
    definition: 'Attacks hit out, into the net, or blocked for a point.',
  }),
  createColumn('TA', 'Attack attempts', 'attackAttempts', {
    definition: 'Kills, errors and attacks kept in play. Free balls don’t count.',
  }),
  createColumn('EFF', 'Attack efficiency', 'attackEfficiency', {
    stats: ['attackAttempts'],
    width: scaleSize(61),
    format: formatEfficiency,
    definition: '(Kills − errors) ÷ attempts. Also called hitting percentage.',
  }),
  createColumn('ACE', 'Aces', 'aces', {definition: 'Serves that win the rally.'}),
  createColumn('SE', 'Service errors', 'serviceErrors', {
    definition: 'Serves that lose the rally.',
  }),
  createColumn('SRV', 'Serves', 'serveAttempts', {
    definition: 'Aces, errors and serves kept in play.',
  }),
  createColumn('AST', 'Assists', 'assists', {
    definition: 'The last touch before a teammate’s kill.',
  }),
  createColumn('DIG', 'Digs', 'digs', {definition: 'Opposing attacks kept in play.'}),
  createColumn('BS', 'Block solos', 'blockSolos', {definition: 'Points won by blocking alone.'}),
  createColumn('BA', 'Block assists', 'blockAssists', {
    definition: 'Points won in a block of two or three. Each blocker gets one.',
  }),
  createColumn('BE', 'Block errors', 'blockErrors', {
    definition: 'Blocking faults, such as touching the net.',
  }),
  createColumn('REC', 'Receptions', 'receptionAttempts', {definition: 'Serves received.'}),
  createColumn('RE', 'Reception errors', 'receptionErrors', {
    definition: 'Aces conceded. One that nobody touched is listed as unidentified.',
  }),
  createColumn('PASS', 'Pass rating', 'passRating', {
    stats: ['receptionsRated0', 'receptionsRated1', 'receptionsRated2', 'receptionsRated3'],
    width: 56,
    format: formatPassRating,
    definition: 'The average reception, from 0 (ace or overpass) to 3 (every attacker available).',
  }),
];

/** Reports whether the figure of `column` in `boxScore` has any touches behind it. */
export function hasClips(boxScore, column) {
  const isRate = column.format !== String;
  return isRate ? boxScore[column.field] !== null : boxScore[column.field] > 0;
}

/** Sorts by `sort.field`. Rows with no value follow the others, and unidentified touches are last. */
export function sortRows(rows, {field, isDescending}) {
  const getRank = row => (row.kind === 'unknown' ? 2 : Number(row[field] === null));
  const sign = isDescending ? -1 : 1;
  return [...rows].sort(
    (first, second) => getRank(first) - getRank(second) || sign * (first[field] - second[field]),
  );
}

/** Returns the sort after a tap on `field`: reversed if it is current, or else its natural order. */
export function getNextSort(sort, field) {
  return {field, isDescending: sort.field === field ? !sort.isDescending : field !== 'jersey'};
}
