import Animated from 'react-native-reanimated';

import {colors, radii} from '../../constants/theme';
import {usePulseStyle} from './usePulseStyle';

/** A pulsing block in the position of content that is loading. */
export function Skeleton({width, height, radius = radii.badge, style}) {
  const pulseStyle = usePulseStyle(0.5);
  return (
    <Animated.View
      style={[
        {width, height, borderRadius: radius, backgroundColor: colors.control},
        style,
        pulseStyle,
      ]}
    />
  );
}
