/**
 * Returns the `matches` for which `hasEnoughData(match)` holds, or all of them if none does. A rate
 * from a few touches would otherwise set the chart's scale.
 */
export function selectTrendMatches(matches, hasEnoughData) {
  return matches.some(hasEnoughData) ? matches.filter(hasEnoughData) : matches;
}
