// A court is edited as six `[x, y]` points in fractions of the frame: four corners, then the net.
import {clamp} from 'react-native-reanimated';

import {fitFrame} from '../frameGeometry';

export const CORNER_COUNT = 4;

/** How far outside the frame a point may lie, as a corner behind a close camera does. */
const MAX_OVERHANG = 1.5;
const VIEW_MARGIN = 0.06;

export const COURT_VIEWS = {
  endLine: {
    label: 'Behind the court',
    netNames: ['Top of the net, left', 'Top of the net, right'],
    defaultPoints: [
      [0.12, 0.9],
      [0.88, 0.9],
      [0.66, 0.48],
      [0.34, 0.48],
      [0.27, 0.34],
      [0.73, 0.34],
    ],
  },
  side: {
    label: 'At the side',
    netNames: ['Top of the net, far', 'Top of the net, near'],
    defaultPoints: [
      [0.04, 0.86],
      [0.96, 0.86],
      [0.8, 0.52],
      [0.2, 0.52],
      [0.5, 0.34],
      [0.5, 0.6],
    ],
  },
};

const CORNER_NAMES = [
  'Near left corner',
  'Near right corner',
  'Far right corner',
  'Far left corner',
];

export const listPointNames = view => [...CORNER_NAMES, ...COURT_VIEWS[view].netNames];

const clampPoint = point => point.map(value => clamp(value, -MAX_OVERHANG, 1 + MAX_OVERHANG));

export const toPoints = outline => [...outline.corners, ...outline.netTop].map(clampPoint);

export function toOutline(points) {
  return {corners: points.slice(0, CORNER_COUNT), netTop: points.slice(CORNER_COUNT)};
}

export function movePoint(points, movedIndex, [deltaX, deltaY]) {
  return points.map(([x, y], index) =>
    index === movedIndex ? clampPoint([x + deltaX, y + deltaY]) : [x, y],
  );
}

/** Returns the rectangle at which `frame` is drawn so that it and all `points` fit in `viewport`. */
export function layOutFrame(frame, points, viewport) {
  const [horizontal, vertical] = [0, 1].map(axis => {
    const values = points.map(point => point[axis]);
    const min = Math.min(0, ...values.map(value => value - VIEW_MARGIN));
    const max = Math.max(1, ...values.map(value => value + VIEW_MARGIN));
    return {length: max - min, center: (min + max) / 2};
  });
  const {width, height} = fitFrame(frame, {
    width: viewport.width / horizontal.length,
    height: viewport.height / vertical.length,
  });
  return centerFrame({width, height}, [horizontal.center, vertical.center], viewport);
}

/** Returns the rectangle of a frame of `size` whose `point` is at the center of `viewport`. */
export function centerFrame({width, height}, [x, y], viewport) {
  return {
    width,
    height,
    left: viewport.width / 2 - x * width,
    top: viewport.height / 2 - y * height,
  };
}

export function projectPoint([x, y], rectangle) {
  return {x: rectangle.left + x * rectangle.width, y: rectangle.top + y * rectangle.height};
}

/** Returns the index of the point that is drawn nearest to `position`. */
export function findNearestPoint(points, rectangle, position) {
  const distances = points
    .map(point => projectPoint(point, rectangle))
    .map(({x, y}) => Math.hypot(x - position.x, y - position.y));
  return distances.indexOf(Math.min(...distances));
}
