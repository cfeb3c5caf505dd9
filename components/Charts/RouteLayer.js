import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {Line} from 'react-native-svg';

import {CourtLayer} from './Court';
import {findTappedRoute, getRouteEnds} from './courtGeometry';
import {OUTCOME_COLORS, OutcomeMark} from './OutcomeMark';
import {useLayoutWidth} from './useLayoutWidth';

const MARK_RADIUS_METERS = 0.16;
const MAX_TAP_DISTANCE = 10;
// With more routes than this, balls kept in play lose their lines so that the others stay readable.
const MAX_FULL_ROUTE_COUNT = 20;

const LINE_PROPS = {
  point: {strokeWidth: 0.05, strokeOpacity: 0.7},
  continue: {strokeWidth: 0.04, strokeOpacity: 0.55},
  error: {strokeWidth: 0.04, strokeOpacity: 0.7, strokeDasharray: [0.15, 0.15]},
};

/** Draws `routes` on a Court. A tap calls `onSelect` with the nearest one. */
export function RouteLayer({geometry, label, routes, onSelect}) {
  const [width, onLayout] = useLayoutWidth();
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      const {view} = geometry;
      const metersPerPoint = view.width / width;
      const point = {x: view.x + x * metersPerPoint, y: view.y + y * metersPerPoint};
      const route = findTappedRoute(geometry, routes, point);
      if (route) {
        onSelect(route);
      }
    },
  });

  const drawnRoutes = routes.map(route => ({...route, ...getRouteEnds(geometry, route)}));
  const hasLine = ({outcome}) => outcome !== 'continue' || routes.length <= MAX_FULL_ROUTE_COUNT;
  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}>
        <CourtLayer geometry={geometry}>
          {drawnRoutes.filter(hasLine).map(({actionId, outcome, start, end}) => (
            <Line
              key={actionId}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={OUTCOME_COLORS[outcome]}
              {...LINE_PROPS[outcome]}
            />
          ))}
          {drawnRoutes.map(({actionId, outcome, end}) => (
            <OutcomeMark key={actionId} outcome={outcome} radius={MARK_RADIUS_METERS} {...end} />
          ))}
        </CourtLayer>
      </View>
    </GestureDetector>
  );
}
