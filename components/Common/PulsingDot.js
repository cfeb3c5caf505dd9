import Animated from 'react-native-reanimated';

import {colors, radii} from '../../constants/theme';
import {usePulseStyle} from './usePulseStyle';

/** The dot that marks a live stream or a running recording. */
export function PulsingDot({color = colors.textPrimary, size = 6}) {
  const pulseStyle = usePulseStyle(0.3);
  return (
    <Animated.View
      style={[
        {width: size, height: size, borderRadius: radii.pill, backgroundColor: color},
        pulseStyle,
      ]}
    />
  );
}
