import {clamp} from 'react-native-reanimated';

const MAX_ZOOM = 3;
const PLAYER_HEIGHT_SHARE = 0.45;

export const NO_ZOOM = {scale: 1, x: 0, y: 0};

/** Returns the largest size with the proportions of `frame` that fits in `viewport`. */
export function fitFrame(frame, viewport) {
  const scale = Math.min(viewport.width / frame.width, viewport.height / frame.height);
  return {width: frame.width * scale, height: frame.height * scale};
}

/**
 * Returns the scale that enlarges `box`, and the offsets, in fractions of the frame, that bring it
 * as near to the center as the frame's edges allow. The shoulders are centered, to keep the ball in view.
 */
export function zoomToBox(box) {
  const scale = clamp(PLAYER_HEIGHT_SHARE / box.height, 1, MAX_ZOOM);
  const maxOffset = (scale - 1) / 2;
  const getOffset = center => clamp((0.5 - center) * scale, -maxOffset, maxOffset);
  return {scale, x: getOffset(box.x + box.width / 2), y: getOffset(box.y + box.height / 3)};
}
