import {useEffect} from 'react';
import {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

import {durations} from '../../constants/theme';

const REPEAT_FOREVER = -1;

/** Returns an animated style whose opacity alternates between 1 and `minOpacity`. */
export function usePulseStyle(minOpacity) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(minOpacity, {duration: durations.pulse});
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [minOpacity, opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}
