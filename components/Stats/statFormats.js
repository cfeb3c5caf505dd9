import {formatCount} from '../Common/formatting';

const NO_VALUE = '—';

/** Rounds halves away from zero, as the exports do. A null `value` has a zero denominator. */
export function formatDecimal(value, digitCount) {
  if (value === null) {
    return NO_VALUE;
  }
  const scale = 10 ** digitCount;
  const magnitude = Math.round(Math.abs(value) * scale) / scale;
  return (Math.sign(value) * magnitude).toFixed(digitCount);
}

export function formatEfficiency(efficiency) {
  return formatDecimal(efficiency, 3);
}

export function formatPassRating(rating) {
  return formatDecimal(rating, 2);
}

export function formatPerSet(rate) {
  return formatDecimal(rate, 1);
}

export function formatPercent(rate) {
  return rate === null ? NO_VALUE : `${formatDecimal(rate * 100, 0)}%`;
}

export function formatTouchCount(count) {
  return formatCount(count, 'touch', 'touches');
}

/** Reports whether any of `stats` rests on a flagged touch in `boxScore`. */
export function hasFlaggedTouches(boxScore, stats) {
  return stats.some(stat => stat in boxScore.flaggedCounts);
}
