import {layOutFrame, projectPoint} from '../../../components/Review/Setup/courtPoints';

const VIEWPORT = {width: 360, height: 216};
const POINTS = [
  [-0.8, 1.4],
  [1.2, 1.1],
  [0.5, 0.3],
];

it.each([
  ['landscape', {width: 1920, height: 1080}],
  ['portrait', {width: 1080, height: 1920}],
])('keeps points outside a %s frame in view', (_, frame) => {
  const rectangle = layOutFrame(frame, POINTS, VIEWPORT);
  const isHidden = ({x, y}) => x < 0 || y < 0 || x > VIEWPORT.width || y > VIEWPORT.height;
  expect(POINTS.map(point => projectPoint(point, rectangle)).filter(isHidden)).toEqual([]);
});
