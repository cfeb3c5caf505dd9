// The filters of the reel builder, as the parameters of `GET /teams/{id}/moments`.
const TYPES_BY_POSITION = {S: 'set', L: 'dig', DS: 'dig'};
const SUPPORTING_TYPES = new Set(['pass', 'set', 'dig']);

/** Applies a choice of `type`. Touches that rarely score would leave a filter on points empty. */
export function selectType(filters, type) {
  const isPointUnlikely = SUPPORTING_TYPES.has(type) && filters.outcome === 'point';
  return {...filters, type, outcome: isPointUnlikely ? null : filters.outcome};
}

/** Starts on the plays that `player` is known for, or without one, on the team's points. */
export function getInitialFilters(player) {
  const filters = {playerId: player?.id ?? null, outcome: 'point', matchId: null};
  return selectType(filters, TYPES_BY_POSITION[player?.position] ?? null);
}
