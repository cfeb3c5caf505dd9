import {
  findTappedRoute,
  getCourtGeometry,
  toCourtPoint,
} from '../../../components/Charts/courtGeometry';

const geometry = getCourtGeometry('indoor');
const lineShot = {courtX: 0, courtY: 0.5, targetX: 0, targetY: 1};
const tip = {courtX: null, courtY: null, targetX: 0.1, targetY: 0.6};

test('draws a beach court at 16 by 8 metres', () => {
  expect(getCourtGeometry('beach')).toMatchObject({length: 16, width: 8});
});

test('puts the acting team’s end line at the bottom', () => {
  expect(toCourtPoint(geometry, 1, 0)).toEqual({x: 9, y: 18});
});

test('keeps a ball that landed far out visible, and outside the lines', () => {
  const {y} = toCourtPoint(geometry, 0.5, 1.4);

  expect(y).toBeLessThan(0);
  expect(y).toBeGreaterThan(geometry.view.y);
});

test('a tap prefers a mark to a nearer line', () => {
  expect(findTappedRoute(geometry, [lineShot, tip], {x: 0.2, y: 7.2})).toBe(tip);
});

test('a tap away from every mark selects the line under it', () => {
  expect(findTappedRoute(geometry, [lineShot, tip], {x: 0.2, y: 4})).toBe(lineShot);
});

test('a tap on empty court selects nothing', () => {
  expect(findTappedRoute(geometry, [lineShot, tip], {x: 8, y: 16})).toBeUndefined();
});
