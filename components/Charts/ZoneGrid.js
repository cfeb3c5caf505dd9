import {StyleSheet, View} from 'react-native';

import {heatScale} from '../../constants/theme';

const COLUMN_COUNT = 3;

/** Returns the `{fill, text}` colors of `intensity`, which runs from 0 to 1. */
export function getHeatColors(intensity) {
  const lastIndex = heatScale.length - 1;
  return heatScale[Math.min(lastIndex, Math.max(0, Math.round(intensity * lastIndex)))];
}

/**
 * Lays out six or nine `zones` in rows of three, as on half a court. Of two rows, the second is the
 * back court and twice as deep. `renderZone(zone)` returns a keyed cell with `flex: 1`.
 */
export function ZoneGrid({zones, gap, style, renderZone}) {
  const rowFlexes = zones.length === 2 * COLUMN_COUNT ? [1, 2] : [1, 1, 1];
  return (
    <View style={style}>
      {rowFlexes.map((flex, rowIndex) => (
        <View key={rowIndex} style={{flex}}>
          <View style={[styles.row, {gap, marginHorizontal: gap, marginVertical: gap / 2}]}>
            {zones.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT).map(renderZone)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
});
