import {array, assert, integer, property} from 'fast-check';

import {getAxisTicks} from '../../../components/Charts/axisTicks';

test('chooses round values', () => {
  expect(getAxisTicks([-4, 7], 1)).toEqual([-5, 0, 5, 10]);
});

test('spans any values with two to six ticks', () => {
  const spansValues = values => {
    const ticks = getAxisTicks(values, 1);
    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    expect([2, 3, 4, 5, 6]).toContain(ticks.length);
  };

  assert(property(array(integer({min: -999, max: 999}), {minLength: 1}), spansValues), {seed: 1});
});
