import {useId} from 'react';
import {View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import Svg, {Circle, Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';

import {colors} from '../../constants/theme';
import {ScrubArea} from '../Video/ScrubArea';
import {AxisLabel, GridLines} from './Axis';
import {createVerticalScale, getAxisTicks} from './axisTicks';
import {useLayoutWidth} from './useLayoutWidth';

const HEIGHT = 140;
const PLOT = {left: 46, top: 10, bottom: 114, rightInset: 8};
// With more points than this, their markers would hide the line.
const MAX_MARKER_COUNT = 24;

/**
 * A line through `points` (`{value, label}`, at least one), with a dashed line at `average`. A tap,
 * a drag or a screen reader's step calls `onSelect(index)`. `minStep` is the finest axis interval.
 */
export function TrendChart({
  label,
  points,
  average,
  formatValue,
  minStep,
  selectedIndex,
  onSelect,
}) {
  const [width, onLayout] = useLayoutWidth();
  const lastIndex = points.length - 1;
  const right = width - PLOT.rightInset;
  const ticks = getAxisTicks([average, ...points.map(point => point.value)], minStep);
  const getX = index =>
    PLOT.left + (lastIndex === 0 ? 0.5 : index / lastIndex) * (right - PLOT.left);
  const getY = createVerticalScale(ticks, PLOT);

  const selectIndex = index => onSelect(clamp(Math.round(index), 0, lastIndex));
  const selectAt = fraction =>
    selectIndex(((fraction * width - PLOT.left) / (right - PLOT.left)) * lastIndex);
  const selected = points[selectedIndex];

  return (
    <ScrubArea
      label={label}
      valueText={`${selected.label}: ${formatValue(selected.value)}`}
      onDrag={selectAt}
      onRelease={selectAt}
      onStep={step => selectIndex(selectedIndex + step)}>
      <View onLayout={onLayout} style={{height: HEIGHT}}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <GridLines
              ticks={ticks}
              left={PLOT.left - 6}
              right={width}
              getY={getY}
              formatTick={formatValue}
            />
            <Line
              x1={PLOT.left - 6}
              x2={width}
              y1={getY(average)}
              y2={getY(average)}
              stroke={colors.textMuted}
              strokeDasharray="3 4"
            />
            <Series
              positions={points.map((point, index) => ({x: getX(index), y: getY(point.value)}))}
              selectedIndex={selectedIndex}
            />
            {getLabelAnchors(lastIndex).map(([index, textAnchor]) => (
              <AxisLabel key={index} x={getX(index)} y={HEIGHT - 4} textAnchor={textAnchor}>
                {points[index].label}
              </AxisLabel>
            ))}
          </Svg>
        )}
      </View>
    </ScrubArea>
  );
}

function Series({positions, selectedIndex}) {
  const gradientId = useId();
  const linePath = `M${positions.map(({x, y}) => `${x} ${y}`).join('L')}`;
  const selected = positions[selectedIndex];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${PLOT.bottom}H${positions[0].x}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {positions.length <= MAX_MARKER_COUNT &&
        positions.map(({x, y}) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={3}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={6}
        fill={colors.textPrimary}
        stroke={colors.accent}
        strokeWidth={2}
      />
    </>
  );
}

/** Returns `[index, textAnchor]` for the first, middle and last points. */
function getLabelAnchors(lastIndex) {
  const middle = [Math.floor(lastIndex / 2), 'middle'];
  if (lastIndex === 0) {
    return [middle];
  }
  const ends = [
    [0, 'start'],
    [lastIndex, 'end'],
  ];
  return lastIndex === 1 ? ends : [...ends, middle];
}
