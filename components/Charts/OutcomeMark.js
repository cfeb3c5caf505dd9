import {Circle, Path} from 'react-native-svg';

import {colors} from '../../constants/theme';

export const OUTCOME_COLORS = {
  point: colors.success,
  continue: colors.textSecondary,
  error: colors.danger,
};

/** An SVG dot for a point, ring for a ball in play, or cross for an error, centred on `x` and `y`. */
export function OutcomeMark({outcome, x, y, radius}) {
  const color = OUTCOME_COLORS[outcome];
  if (outcome === 'point') {
    return <Circle cx={x} cy={y} r={radius} fill={color} />;
  }
  const inner = radius * 0.8;
  if (outcome === 'continue') {
    return <Circle cx={x} cy={y} r={inner} fill="none" stroke={color} strokeWidth={radius / 3} />;
  }
  return (
    <Path
      d={`M${x - inner} ${y - inner}L${x + inner} ${y + inner}M${x + inner} ${y - inner}L${x - inner} ${y + inner}`}
      stroke={color}
      strokeWidth={radius / 2}
      strokeLinecap="round"
    />
  );
}
