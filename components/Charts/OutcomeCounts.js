import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

import {colors, sizes, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {OutcomeMark} from './OutcomeMark';

export const ATTACK_OUTCOMES = [
  {outcome: 'point', label: 'Kills', stat: 'kills'},
  {outcome: 'continue', label: 'In play', stat: 'attacksInPlay'},
  {outcome: 'error', label: 'Errors', stat: 'attackErrors'},
];

export const SERVE_OUTCOMES = [
  {outcome: 'point', label: 'Aces', stat: 'aces'},
  {outcome: 'continue', label: 'In play', stat: 'servesInPlay'},
  {outcome: 'error', label: 'Errors', stat: 'serviceErrors'},
];

/** The key to OutcomeMark, with one of `counts` for each of `outcomes`. A row plays its clips. */
export function OutcomeCounts({outcomes, counts, onPlay}) {
  return (
    <View style={styles.list}>
      {outcomes.map(({outcome, label, stat}, index) => (
        <Figure
          key={outcome}
          label={`${label}: ${counts[index]}`}
          hasClips={counts[index] > 0}
          onPress={() => onPlay(label, {stats: [stat]})}
          style={styles.row}>
          <Svg width={10} height={10}>
            <OutcomeMark outcome={outcome} x={5} y={5} radius={4.5} />
          </Svg>
          <Text color={colors.textSecondary} maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
          <Text variant="title">{counts[index]}</Text>
        </Figure>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {minWidth: 108},
  row: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flexGrow: 1, flexShrink: 1},
});
