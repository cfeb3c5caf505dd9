import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Rect} from 'react-native-svg';

import {colors, withOpacity} from '../../constants/theme';
import {getCourtGeometry} from './courtGeometry';

const ATTACK_LINE_METERS = 3;
const POST_OFFSET_METERS = 0.28;
const LINE_PROPS = {stroke: colors.textMuted, strokeWidth: 0.04};

/** An SVG layer over the court, in metres. */
export function CourtLayer({geometry: {view}, children}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
      style={styles.layer}>
      {children}
    </Svg>
  );
}

/**
 * A court as wide as its parent, with the acting team at the bottom. `isHalf` omits the far half.
 * `children(geometry)` returns the layers on it.
 */
export function Court({discipline, isHalf = false, children}) {
  const geometry = getCourtGeometry(discipline, isHalf);
  const {width, length, view} = geometry;
  const netY = length / 2;
  const postXs = [-POST_OFFSET_METERS, width + POST_OFFSET_METERS];
  const attackLineYs =
    discipline === 'indoor' ? [netY - ATTACK_LINE_METERS, netY + ATTACK_LINE_METERS] : [];
  return (
    <View style={{aspectRatio: view.width / view.height}}>
      <CourtLayer geometry={geometry}>
        <Rect
          width={width}
          height={length}
          fill={withOpacity(colors.accentDark, 0.65)}
          {...LINE_PROPS}
        />
        {attackLineYs.map(y => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} {...LINE_PROPS} />
        ))}
        <Line
          x1={postXs[0]}
          x2={postXs[1]}
          y1={netY}
          y2={netY}
          stroke={colors.textPrimary}
          strokeWidth={0.1}
        />
        {postXs.map(x => (
          <Circle key={x} cx={x} cy={netY} r={0.11} fill={colors.textPrimary} />
        ))}
      </CourtLayer>
      {children(geometry)}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
