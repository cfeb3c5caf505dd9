import {formatEfficiency, formatPercent} from '../Stats/statFormats';

// An efficiency at or above this gets the brightest color, whatever the other zones have.
const EXCELLENT_EFFICIENCY = 0.4;
// A zone with fewer attempts stays darker, so that one lucky swing does not dominate the map.
const FULL_COLOR_ATTEMPT_COUNT = 8;

const SHARE = {
  formatValue: zone => formatPercent(zone.share),
  getIntensity: (zone, zones) => zone.share / (Math.max(...zones.map(({share}) => share)) || 1),
};

/** What a zone shows. `getIntensity(zone, zones)` is its heat among `zones`, from 0 to 1. */
export const ZONE_MEASURES = {
  sets: {...SHARE, stat: 'setAttempts', noun: 'set', titlePrefix: 'Sets to'},
  serves: {
    ...SHARE,
    stat: 'serveAttempts',
    noun: 'serve',
    titlePrefix: 'Serves to',
    isOnFarHalf: true,
  },
  efficiency: {
    stat: 'attackAttempts',
    noun: 'attempt',
    titlePrefix: 'Attacks from',
    formatValue: zone => formatEfficiency(zone.efficiency),
    getIntensity: ({efficiency, attempts}) =>
      Math.min(efficiency / EXCELLENT_EFFICIENCY, attempts / FULL_COLOR_ATTEMPT_COUNT),
  },
};
