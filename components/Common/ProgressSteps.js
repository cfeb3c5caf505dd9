import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {ListCard} from './ListCard';
import {Text} from './Text';

const STEP_STYLES = {
  done: {icon: 'check-circle', color: colors.success, description: 'done'},
  active: {icon: 'progress-clock', color: colors.accentText, description: 'in progress'},
  pending: {icon: 'circle-outline', color: colors.borderStrong, description: 'waiting'},
  failed: {icon: 'alert-circle', color: colors.danger, description: 'failed'},
};

/** A card of `steps` (`{label, state, value?}`); `state` is done, active, pending or failed. */
export function ProgressSteps({steps}) {
  return (
    <ListCard>
      {steps.map(({label, state, value}) => {
        const {icon, color, description} = STEP_STYLES[state];
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${description} ${value ?? ''}`}
            style={styles.step}>
            <Icon name={icon} color={color} />
            <Text
              variant="bodyStrong"
              color={state === 'pending' ? colors.textMuted : colors.textPrimary}
              style={styles.label}>
              {label}
            </Text>
            <Text variant="number" color={colors.textSecondary}>
              {value}
            </Text>
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg},
  label: {flex: 1},
});
