import {getNextSeasonLabel, getSeasonLabel} from '../../../components/Team/seasonLabels';

test('a season runs from July to June', () => {
  expect(getSeasonLabel(new Date(2027, 5, 30))).toBe('2026–27');
  expect(getSeasonLabel(new Date(2027, 6, 1))).toBe('2027–28');
});

test.each([
  ['2026–27', '2027–28'],
  ['2026/2027', '2027/2028'],
  ['Fall 2026', 'Fall 2027'],
  ['08-09', '09-10'],
  ['Spring league', ''],
])('the season after %j is %j', (label, expected) => {
  expect(getNextSeasonLabel(label)).toBe(expected);
});
