import {StatTile} from '../Charts/StatTile';
import {RATE_DEFINITIONS} from './rateDefinitions';

export function RateTile({rates, rateKey, ...tileProps}) {
  const {shortName, formatValue} = RATE_DEFINITIONS[rateKey];
  return <StatTile label={shortName} value={formatValue(rates[rateKey])} {...tileProps} />;
}
