import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {colors, durations, radii} from '../../constants/theme';

/** A thin bar filled to `progress` (0–1). `label` is its accessible name. */
export function ProgressBar({progress, color = colors.accent, label, style}) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: durations.progress}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <Animated.View style={[styles.fill, {backgroundColor: color}, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.control, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.pill},
});
