const STEP_MULTIPLES = [1, 2, 5, 10];
const MAX_INTERVAL_COUNT = 4;

/** Returns evenly spaced round values that span `values`, at least `minStep` apart. */
export function getAxisTicks(values, minStep) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const smallestStep = Math.max((max - min) / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step = magnitude * STEP_MULTIPLES.find(multiple => multiple * magnitude >= smallestStep);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns the function that maps the first of `ticks` to `bottom` and the last to `top`. */
export function createVerticalScale(ticks, {top, bottom}) {
  return value => bottom - ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (bottom - top);
}
