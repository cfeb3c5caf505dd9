import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';

const toPercent = fraction => `${100 * Math.min(1, Math.max(0, fraction))}%`;

/** A decorative bar filled to `fraction`, with a tick at `markerFraction` unless that is null. */
export function ShareBar({fraction, markerFraction = null, color = colors.accent, height = 5}) {
  return (
    <View style={[styles.track, {height}]}>
      <View style={[styles.fill, {width: toPercent(fraction), backgroundColor: color}]} />
      {markerFraction !== null && (
        <View style={[styles.marker, {left: toPercent(markerFraction)}]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, backgroundColor: colors.control},
  fill: {height: '100%', borderRadius: radii.pill},
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 5,
    marginLeft: -2.5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
});
