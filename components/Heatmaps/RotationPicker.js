import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {getHeatColors, ZoneGrid} from '../Charts/ZoneGrid';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {ZONE_MEASURES} from './zoneMeasures';

export function formatRotation(rotation) {
  return rotation === null ? 'All rotations' : `Rotation ${rotation}`;
}

/** A miniature map of all rotations, whose value is null, and of each one in `distribution`. */
export function RotationPicker({distribution, value, onChange}) {
  const choices = [{rotation: null, zones: distribution.zones}, ...distribution.rotations];
  return (
    <View role="radiogroup" aria-label="Rotation" style={styles.row}>
      {choices.map(({rotation, zones}) => (
        <Touchable
          key={String(rotation)}
          role="radio"
          aria-label={formatRotation(rotation)}
          aria-checked={rotation === value}
          onPress={() => onChange(rotation)}
          style={[styles.choice, rotation === value && styles.selected]}>
          <ZoneGrid
            zones={zones}
            gap={1}
            style={styles.miniature}
            renderZone={zone => {
              const {fill} = getHeatColors(ZONE_MEASURES.sets.getIntensity(zone, zones));
              return <View key={zone.zone} style={[styles.zone, {backgroundColor: fill}]} />;
            }}
          />
          <Text variant="label" color={rotation === value ? colors.textPrimary : colors.textMuted}>
            {rotation === null ? 'All' : `R${rotation}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 3},
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 7,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.textPrimary},
  miniature: {width: 32, height: 32},
  zone: {flex: 1, borderRadius: 2},
});
