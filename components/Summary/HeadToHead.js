import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {VersusBar} from '../Charts/VersusBar';
import {Card} from '../Common/Card';
import {
  formatEfficiency,
  formatPassRating,
  formatPercent,
  hasFlaggedTouches,
} from '../Stats/statFormats';

// `field` is in a team's totals or rates. `stat` has the clips, and defaults to `field`.
const COMPARISONS = [
  {
    label: 'Attack efficiency',
    field: 'attackEfficiency',
    stat: 'attackAttempts',
    formatValue: formatEfficiency,
  },
  {label: 'Kills', field: 'kills'},
  {label: 'Aces', field: 'aces'},
  {label: 'Blocks', field: 'blockPoints'},
  {label: 'Digs', field: 'digs'},
  {label: 'Service errors', field: 'serviceErrors', isLowerBetter: true},
  {
    label: 'Pass rating',
    field: 'passRating',
    stat: 'receptionAttempts',
    formatValue: formatPassRating,
  },
  {
    label: 'Won when receiving',
    field: 'sideOutRate',
    stat: 'receiveRallies',
    formatValue: formatPercent,
  },
];

export function HeadToHead({summary, onPlay}) {
  function describeSide(teamSide, {label, field, stat = field}) {
    const {name, totals, rates} = summary[teamSide];
    const value = field in totals ? totals[field] : rates[field];
    const hasClips = stat === field ? value > 0 : value !== null;
    return {
      name,
      value,
      color: colors[teamSide],
      isFlagged: hasFlaggedTouches(totals, [stat]),
      onPress: hasClips ? () => onPlay(`${label} · ${name}`, {stats: [stat], teamSide}) : undefined,
    };
  }

  return (
    <Card style={styles.card}>
      {COMPARISONS.map(comparison => (
        <VersusBar
          key={comparison.field}
          label={comparison.label}
          left={describeSide('home', comparison)}
          right={describeSide('away', comparison)}
          formatValue={comparison.formatValue}
          isLowerBetter={comparison.isLowerBetter}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0, paddingBottom: spacing.lg + spacing.xs},
});
