import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {ATTACK_OUTCOMES, OutcomeCounts} from '../Charts/OutcomeCounts';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {Figure} from './Figure';
import {formatEfficiency} from './statFormats';

/** A large attack efficiency beside `outcomeCounts`: its kills, attacks in play and errors. */
export function EfficiencyFigures({efficiency, attemptCount, outcomeCounts, onPlay}) {
  const sample = `on ${formatCount(attemptCount, 'attempt')}`;
  return (
    <View style={styles.row}>
      <Figure
        label={`Attack efficiency ${formatEfficiency(efficiency)} ${sample}`}
        hasClips={attemptCount > 0}
        onPress={() => onPlay('Attacks', {stats: ['attackAttempts']})}
        style={styles.efficiency}>
        <Text variant="label" color={colors.textSecondary}>
          Attack efficiency
        </Text>
        <Text variant="score" numberOfLines={1} adjustsFontSizeToFit>
          {formatEfficiency(efficiency)}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {sample}
        </Text>
      </Figure>
      <OutcomeCounts outcomes={ATTACK_OUTCOMES} counts={outcomeCounts} onPlay={onPlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  efficiency: {flex: 1},
});
