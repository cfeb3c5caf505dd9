import {AttackEfficiencyMap} from './AttackEfficiencyMap';
import {AttackRoutesMap} from './AttackRoutesMap';
import {ServeMap} from './ServeMap';
import {SetDistributionMap} from './SetDistributionMap';
import {SetterTendenciesMap} from './SetterTendenciesMap';

const SETS = {kind: 'set-distribution', label: 'Sets', noun: 'set', Component: SetDistributionMap};
const ROUTES = {kind: 'attack-routes', label: 'Routes', noun: 'attack', Component: AttackRoutesMap};
const SERVES = {kind: 'serve-map', label: 'Serves', noun: 'serve', Component: ServeMap};
const EFFICIENCY = {
  kind: 'attack-efficiency',
  label: 'Efficiency',
  noun: 'attack',
  Component: AttackEfficiencyMap,
};
const SETTER = {
  kind: 'setter-tendencies',
  label: 'Setter',
  noun: 'set',
  Component: SetterTendenciesMap,
  hasPassFilter: true,
};

/** The maps of each discipline; the first opens by default. A pair has no rotations and no setter. */
export const HEATMAP_KINDS = {
  indoor: [SETS, ROUTES, SERVES, EFFICIENCY, SETTER],
  beach: [SERVES, ROUTES, EFFICIENCY],
};
