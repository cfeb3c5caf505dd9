import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const TILE_MARGIN = 3;

/** Wraps `ChoiceTile`s into rows. */
export function TileGrid({style, ...viewProps}) {
  return <View style={[styles.grid, style]} {...viewProps} />;
}

/** A picture, `children`, above a label. A row of a `TileGrid` holds `columnCount` of them. */
export function ChoiceTile({label, columnCount, isSelected, children, ...touchableProps}) {
  return (
    <View style={[styles.cell, {width: `${Math.floor(10000 / columnCount) / 100}%`}]}>
      <Touchable
        aria-label={label}
        style={[styles.tile, isSelected && styles.selected]}
        {...touchableProps}>
        {children}
        {Boolean(label) && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN},
  cell: {padding: TILE_MARGIN},
  tile: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceElevated,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.surfaceSelected},
});
