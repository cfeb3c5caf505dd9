export const SCENE_WIDTH = 640;
export const SCENE_HEIGHT = 360;

const COURT_PATH = 'M215 170H425L600 345H40Z';
const LINES_PATH = 'M200 185H440M180 205H460M145 240H495M170 205V115H470V205M170 145H470';

/** Draws a court seen from behind the end line, with the ball at `timeMs`. */
export function drawScene(context, timeMs) {
  context.fillStyle = '#3A4658';
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  context.fillStyle = '#1F8F86';
  context.fillRect(0, 150, SCENE_WIDTH, SCENE_HEIGHT);
  context.fillStyle = '#D9795A';
  context.fill(new Path2D(COURT_PATH));
  context.strokeStyle = '#FFFFFF';
  context.lineWidth = 2;
  context.stroke(new Path2D(COURT_PATH + LINES_PATH));

  const phase = timeMs / 700;
  context.fillStyle = '#F7E463';
  context.beginPath();
  context.arc(
    320 + 110 * Math.cos(phase),
    220 - 150 * Math.abs(Math.sin(phase)),
    6,
    0,
    2 * Math.PI,
  );
  context.fill();
}
