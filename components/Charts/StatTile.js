import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** A large figure above its name. With `onPress` it is one of a set of choices. */
export function StatTile({value, label, isSelected, onPress}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      <Text variant="stat" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color={colors.textMuted} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Container>
  );
}

export function StatTileRow({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceElevated,
    backgroundColor: colors.surfaceElevated,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.surfaceSelected},
});
