import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {BarChart} from '../Charts/BarChart';
import {Card} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {formatPercent} from '../Stats/statFormats';

// `played`, `won` and `rate` are properties of the API's `RotationRates`; `played` is also a stat.
const PHASES = [
  {
    title: 'Side-out by rotation',
    verb: 'receiving',
    played: 'receiveRallies',
    won: 'sideOuts',
    rate: 'sideOutRate',
  },
  {
    title: 'Break points by rotation',
    verb: 'serving',
    played: 'serveRallies',
    won: 'breakPoints',
    rate: 'breakPointRate',
  },
];

/** A chart for each phase of play in which a rotation is known. The bars of `weaknesses` stand out. */
export function RotationCards({rotations, weaknesses, onPlay}) {
  function createBar(entry, {verb, played, won, rate}) {
    const {rotation} = entry;
    const name = `Rotation ${rotation} ${verb}`;
    return {
      label: `R${rotation}`,
      caption: `${entry[won]}/${entry[played]}`,
      accessibleLabel: `${name}: ${formatPercent(entry[rate])}, won ${entry[won]} of ${entry[played]}`,
      value: entry[rate],
      isHighlighted: weaknesses.some(
        ({filter}) => filter.rotation === rotation && filter.stats.includes(played),
      ),
      onPress: entry[played] > 0 ? () => onPlay(name, {stats: [played], rotation}) : undefined,
    };
  }

  return PHASES.filter(({played}) => rotations.some(entry => entry[played] > 0)).map(phase => (
    <Card key={phase.title}>
      <SectionHeader title={phase.title} />
      <Text variant="caption" color={colors.textMuted} style={styles.subtitle}>
        Rallies won when {phase.verb}
      </Text>
      <BarChart
        bars={rotations.map(entry => createBar(entry, phase))}
        formatValue={formatPercent}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  subtitle: {marginBottom: spacing.md},
});
