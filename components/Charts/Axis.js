import {G, Line, Text as SvgText} from 'react-native-svg';

import {colors, fonts} from '../../constants/theme';

const LABEL_FONT_SIZE = 13;
const LABEL_GAP = 8;

export function AxisLabel({children, ...position}) {
  return (
    <SvgText
      fill={colors.textMuted}
      fontFamily={fonts.condensedSemiBold}
      fontSize={LABEL_FONT_SIZE}
      {...position}>
      {children}
    </SvgText>
  );
}

/** A horizontal grid line from `left` to `right` for each of `ticks`, labelled on its left. */
export function GridLines({ticks, left, right, getY, formatTick}) {
  return ticks.map(tick => (
    <G key={tick}>
      <Line x1={left} x2={right} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
      <AxisLabel x={left - LABEL_GAP} y={getY(tick) + LABEL_FONT_SIZE / 3} textAnchor="end">
        {formatTick(tick)}
      </AxisLabel>
    </G>
  ));
}
