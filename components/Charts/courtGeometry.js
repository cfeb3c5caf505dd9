const COURT_WIDTHS_METERS = {indoor: 9, beach: 8};
// The free zone that is drawn, for servers and for balls that land out.
const MARGIN_METERS = 0.45;
const ROUTE_TAP_RADIUS_METERS = 1;

/**
 * Returns a court's drawing in metres, with the acting team at the bottom and the origin at the far
 * left corner. `view` is the visible rectangle; with `isHalf` it omits the far half.
 */
export function getCourtGeometry(discipline, isHalf = false) {
  const width = COURT_WIDTHS_METERS[discipline];
  const length = 2 * width;
  const visibleLength = isHalf ? width : length;
  const view = {
    x: -MARGIN_METERS,
    y: length - visibleLength - MARGIN_METERS,
    width: width + 2 * MARGIN_METERS,
    height: visibleLength + 2 * MARGIN_METERS,
  };
  return {width, length, view};
}

/** Returns the style that lays a view over the court's `half`, which is "near" or "far". */
export function getHalfStyle({width, view}, half) {
  const top = half === 'near' ? width : 0;
  return {
    position: 'absolute',
    left: `${(-100 * view.x) / view.width}%`,
    top: `${(100 * (top - view.y)) / view.height}%`,
    width: `${(100 * width) / view.width}%`,
    height: `${(100 * width) / view.height}%`,
  };
}

/** Converts an action's coordinates to the drawing. A position beyond the margin moves into it. */
export function toCourtPoint({width, length}, courtX, courtY) {
  const limit = MARGIN_METERS * 0.6;
  const clampMeters = (value, max) => Math.min(Math.max(value, -limit), max + limit);
  return {x: clampMeters(courtX * width, width), y: clampMeters((1 - courtY) * length, length)};
}

/** Returns the ends of `route` in the drawing. They coincide when its origin is unknown. */
export function getRouteEnds(geometry, route) {
  const end = toCourtPoint(geometry, route.targetX, route.targetY);
  const start = route.courtX === null ? end : toCourtPoint(geometry, route.courtX, route.courtY);
  return {start, end};
}

function getDistanceToSegment(point, {start, end}) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = Math.min(1, Math.max(0, projection / (deltaX ** 2 + deltaY ** 2 || 1)));
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

/** Returns the route whose mark is nearest to `point`, or else whose line is, within a thumb's reach. */
export function findTappedRoute(geometry, routes, point) {
  function findNearest(getDistance) {
    const distances = routes.map(route => getDistance(getRouteEnds(geometry, route)));
    const minDistance = Math.min(...distances);
    return minDistance <= ROUTE_TAP_RADIUS_METERS
      ? routes[distances.indexOf(minDistance)]
      : undefined;
  }
  return (
    findNearest(({end}) => Math.hypot(end.x - point.x, end.y - point.y)) ??
    findNearest(ends => getDistanceToSegment(point, ends))
  );
}
