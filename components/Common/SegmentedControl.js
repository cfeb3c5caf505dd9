import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SEGMENT_INSET = 3;

/** A radio group of `options` (`{value, label}`). `label` is the group's accessible name. */
export function SegmentedControl({label, options, value, onChange, style}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                align="center"
                numberOfLines={2}
                color={isSelected ? colors.textPrimary : colors.textMuted}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {flex: 1, minHeight: sizes.target, padding: SEGMENT_INSET},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  selected: {backgroundColor: colors.accentDeep},
});
