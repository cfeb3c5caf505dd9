const hasHomeStat =
  (...stats) =>
  rally =>
    rally.actions.some(
      action => action.teamSide === 'home' && action.stats.some(stat => stats.includes(stat)),
    );

/** The chips above the rally list. Every filter except the first selects our team's plays. */
export const RALLY_FILTERS = [
  {label: 'All', matches: () => true},
  {label: 'Kills', matches: hasHomeStat('kills')},
  {label: 'Aces', matches: hasHomeStat('aces')},
  {label: 'Blocks', matches: hasHomeStat('blockPoints')},
  {label: 'Digs', matches: hasHomeStat('digs')},
  {
    label: 'Errors',
    matches: rally =>
      rally.actions.some(action => action.teamSide === 'home' && action.outcome === 'error'),
  },
];
