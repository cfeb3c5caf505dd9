import {
  formatEfficiency,
  formatPassRating,
  formatPercent,
  formatPerSet,
} from '../Stats/statFormats';

const PERCENT = {formatValue: formatPercent, minStep: 0.05};
const PER_SET = {formatValue: formatPerSet, minStep: 0.5};

/** How each property of the API's `Rates` is named and charted. `stat` has the clips behind it. */
export const RATE_DEFINITIONS = {
  attackEfficiency: {
    name: 'Attack efficiency',
    shortName: 'Efficiency',
    stat: 'attackAttempts',
    formatValue: formatEfficiency,
    minStep: 0.05,
  },
  sideOutRate: {name: 'Side-out', shortName: 'Side-out', stat: 'receiveRallies', ...PERCENT},
  breakPointRate: {name: 'Break points', stat: 'serveRallies', ...PERCENT},
  firstBallSideOutRate: {name: 'First-ball kills', stat: 'firstBallKills', ...PERCENT},
  passRating: {
    name: 'Pass rating',
    stat: 'receptionAttempts',
    formatValue: formatPassRating,
    minStep: 0.1,
  },
  acesPerSet: {name: 'Aces per set', shortName: 'Aces / set', stat: 'aces', ...PER_SET},
  blocksPerSet: {
    name: 'Blocks per set',
    shortName: 'Blocks / set',
    stat: 'blockPoints',
    ...PER_SET,
  },
  digsPerSet: {name: 'Digs per set', stat: 'digs', ...PER_SET},
};
