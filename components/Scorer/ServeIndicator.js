import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {SIDES} from '../Live/sides';

/** Marks the serving side. With `onChange`, the other side's tile gives it the serve. */
export function ServeIndicator({match, server, onChange}) {
  return (
    <View role="radiogroup" style={styles.row}>
      {SIDES.map(({side, nameKey}) => (
        <Touchable
          key={side}
          role="radio"
          aria-label={`${match[nameKey]} serves`}
          aria-checked={side === server}
          disabled={!onChange || side === server}
          onPress={() => onChange(side)}
          style={[styles.tile, onChange && styles.selectable, side === server && styles.serving]}>
          {side === server ? (
            <>
              <Icon name="volleyball" size={20} color={colors.background} />
              <Text variant="bodyStrong" color={colors.background}>
                Serving
              </Text>
            </>
          ) : (
            <Text variant="bodyStrong" color={onChange ? colors.textPrimary : colors.textMuted}>
              {onChange ? 'Give serve' : 'Receiving'}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    opacity: 1,
  },
  selectable: {borderColor: colors.borderStrong},
  serving: {borderColor: colors.textPrimary, backgroundColor: colors.textPrimary},
});
