import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {Line, Polygon} from 'react-native-svg';

import {colors} from '../../../constants/theme';
import {SignedImage} from '../SignedImage';
import {CORNER_COUNT, projectPoint} from './courtPoints';

/**
 * Draws `frame` at `rectangle` within `viewport`, under the court's lines and the SVG `children`.
 * A drag calls `onDragStart({x, y})`, then `onDrag([deltaX, deltaY])` in fractions of the frame.
 */
export function CourtCanvas({
  frame,
  points,
  viewport,
  rectangle,
  label,
  onDragStart,
  onDrag,
  onDragEnd,
  style,
  children,
}) {
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 1,
    onBegin: event => onDragStart?.(event),
    onUpdate: event => onDrag([event.changeX / rectangle.width, event.changeY / rectangle.height]),
    onFinalize: () => onDragEnd?.(),
  });
  const positions = points.map(point => projectPoint(point, rectangle));
  const corners = positions.slice(0, CORNER_COUNT);
  const [netStart, netEnd] = positions.slice(CORNER_COUNT);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={[styles.canvas, viewport, style]}>
        <View style={styles.layers}>
          <SignedImage url={frame.url} contentFit="fill" style={[styles.frame, rectangle]} />
          <Svg {...viewport} style={StyleSheet.absoluteFill}>
            <Polygon
              points={corners.map(({x, y}) => `${x},${y}`).join(' ')}
              fill={colors.accent}
              fillOpacity={0.16}
              stroke={colors.accentText}
              strokeWidth={1.5}
            />
            <Line
              x1={netStart.x}
              y1={netStart.y}
              x2={netEnd.x}
              y2={netEnd.y}
              stroke={colors.warning}
              strokeWidth={1.5}
            />
            {children}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {backgroundColor: colors.surface, overflow: 'hidden'},
  layers: {flex: 1, pointerEvents: 'none'},
  frame: {position: 'absolute'},
});
