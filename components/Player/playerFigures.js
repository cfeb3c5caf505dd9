import {hasClips, SCORE_COLUMNS} from '../ScoreSheet/scoreColumns';
import {formatDecimal, formatPercent, formatPerSet} from '../Stats/statFormats';

const BLOCK_STATS = ['blockSolos', 'blockAssists'];
const MIN_TREND_ATTEMPT_COUNT = 5;
const ATTEMPT_FIELDS_BY_RATE = {
  attackEfficiency: 'attackAttempts',
  passRating: 'receptionAttempts',
  serveInRate: 'serveAttempts',
};

function createPerSetFigure(name, countField, stats = [countField]) {
  return {name, field: `${countField}PerSet`, countField, stats, format: formatPerSet};
}

/**
 * Each property of the API's `PlayerFigures` as `{name, field, stats, format}`, like a column of the
 * score sheet. `countField` is the property that counts the clips behind a rate.
 */
export const FIGURES = Object.fromEntries(
  [
    ...SCORE_COLUMNS,
    {name: 'Blocks', field: 'blocks', stats: BLOCK_STATS, format: String},
    {name: 'Serves in', field: 'serveInRate', stats: ['serveAttempts'], format: formatPercent},
    createPerSetFigure('Kills per set', 'kills'),
    createPerSetFigure('Aces per set', 'aces'),
    createPerSetFigure('Blocks per set', 'blocks', BLOCK_STATS),
    createPerSetFigure('Digs per set', 'digs'),
    createPerSetFigure('Assists per set', 'assists'),
  ].map(figure => [figure.field, figure]),
);

const TRENDS = [
  {...FIGURES.attackEfficiency, label: 'Efficiency', minStep: 0.05, digitCount: 3},
  {...FIGURES.killsPerSet, label: 'Kills', minStep: 0.5, digitCount: 1},
  {...FIGURES.acesPerSet, label: 'Aces', minStep: 0.2, digitCount: 1},
  {...FIGURES.blocksPerSet, label: 'Blocks', minStep: 0.2, digitCount: 1},
  {...FIGURES.digsPerSet, label: 'Digs', minStep: 0.5, digitCount: 1},
  {...FIGURES.passRating, label: 'Passing', minStep: 0.1, digitCount: 2},
  {...FIGURES.serveInRate, label: 'Serves in', minStep: 0.05, digitCount: 2},
  {...FIGURES.assistsPerSet, label: 'Assists', minStep: 0.5, digitCount: 1},
];

const HITTER_FIELDS = {main: 'attackEfficiency', totals: ['kills', 'aces', 'blocks', 'digs']};
const PASSER_FIELDS = {
  main: 'passRating',
  totals: ['digs', 'receptionAttempts', 'aces', 'assists'],
};
const FIELDS_BY_POSITION = {
  S: {main: 'assistsPerSet', totals: ['assists', 'aces', 'digs', 'kills']},
  L: PASSER_FIELDS,
  DS: PASSER_FIELDS,
};

/** Returns the rate and the four counts that best describe `position`. */
export function getKeyFigures(position) {
  const {main, totals} = FIELDS_BY_POSITION[position] ?? HITTER_FIELDS;
  return {mainFigure: FIGURES[main], totalFigures: totals.map(field => FIGURES[field])};
}

export function hasFigureClips(totals, figure) {
  return figure.countField ? totals[figure.countField] > 0 : hasClips(totals, figure);
}

/** Reports whether a match's `totals` have enough attempts for a point on the chart of `trend`. */
export function hasEnoughAttempts(totals, trend) {
  const attemptField = ATTEMPT_FIELDS_BY_RATE[trend.field];
  return !attemptField || totals[attemptField] >= MIN_TREND_ATTEMPT_COUNT;
}

/** Returns the trends that the season's `totals` have touches for, the main one of `position` first. */
export function listTrends(totals, position) {
  const isMain = trend => trend.field === getKeyFigures(position).mainFigure.field;
  return TRENDS.filter(trend => hasFigureClips(totals, trend)).sort(
    (first, second) => isMain(second) - isMain(first),
  );
}

/** Returns `value` minus `average` as `trend` displays them, so that the three figures agree. */
export function subtractRounded(value, average, {digitCount}) {
  return Number(formatDecimal(value, digitCount)) - Number(formatDecimal(average, digitCount));
}
