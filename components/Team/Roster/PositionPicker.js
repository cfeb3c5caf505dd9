import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../constants/theme';
import {POSITION_LABELS} from '../../../constants/volleyball';
import {Field} from '../../Common/Field';
import {Text} from '../../Common/Text';
import {Touchable} from '../../Common/Touchable';

export function PositionPicker({value, onChange}) {
  return (
    <Field label={`Position · ${POSITION_LABELS[value]}`} style={styles.field}>
      <View role="radiogroup" aria-label="Position" style={styles.options}>
        {Object.entries(POSITION_LABELS).map(([position, label]) => {
          const isSelected = position === value;
          return (
            <Touchable
              key={position}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(position)}
              style={[styles.option, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? colors.background : colors.textSecondary}>
                {position === 'other' ? label : position}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: {marginBottom: spacing.sm},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  option: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  selected: {borderColor: colors.textPrimary, backgroundColor: colors.textPrimary},
});
