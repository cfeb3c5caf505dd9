import {formatEfficiency, formatPercent} from '../../../components/Stats/statFormats';

test.each([
  [0.4, '0.400'],
  [0.0625, '0.063'],
  [-0.0625, '-0.063'],
  [-0.0001, '0.000'],
  [null, '—'],
])('formats an efficiency of %p as %s', (efficiency, expected) => {
  expect(formatEfficiency(efficiency)).toBe(expected);
});

test.each([
  [0, '0%'],
  [0.625, '63%'],
  [null, '—'],
])('formats a rate of %p as %s', (rate, expected) => {
  expect(formatPercent(rate)).toBe(expected);
});
