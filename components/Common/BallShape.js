import {Circle, G, Path} from 'react-native-svg';

import {colors} from '../../constants/theme';

const DRAWN_RADIUS = 23;
const SEAM_PATH =
  'M0 0A22 22 0 0 1 14.06-20.52M-7.88 2.65A30 30 0 0 1 4.59-24.43M-15.94 2.21A38 38 0 0 1-7.75-23.65';
const SEAM_ANGLES = [15, 135, 255];

/** The logo's ball, for use inside an `Svg`, centered on `x`, `y`. */
export function BallShape({x, y, radius}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / DRAWN_RADIUS})`}>
      <Circle r={DRAWN_RADIUS} fill={colors.away} />
      {SEAM_ANGLES.map(angle => (
        <Path
          key={angle}
          d={SEAM_PATH}
          transform={`rotate(${angle})`}
          fill="none"
          stroke={colors.background}
          strokeWidth={1.9}
        />
      ))}
    </G>
  );
}
