import {formatDay, formatDuration, formatSentBytes} from '../../../components/Common/formatting';

const NOW = new Date(2027, 0, 8, 0, 30);
const MEGABYTE = 1024 ** 2;

test.each([
  [new Date(2027, 0, 8, 23), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 9), 'Tomorrow'],
  [new Date(2027, 0, 2).toISOString(), 'Sat, Jan 2'],
  [new Date(2026, 11, 19), 'Dec 19, 2026'],
])('formats the day of %p as %s', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [1122, '18:42'],
  [3605, '1:00:05'],
])('formats %p seconds as %s', (totalSeconds, expected) => {
  expect(formatDuration(totalSeconds)).toBe(expected);
});

test.each([
  [1229, 2150, '1.2 of 2.1 GB'],
  [120, 2150, '0.1 of 2.1 GB'],
  [4, 820, '4 of 820 MB'],
  [0.4, 2.5, '0.4 of 2.5 MB'],
])('formats %p of %p megabytes as %s', (sentMegabytes, totalMegabytes, expected) => {
  expect(formatSentBytes(sentMegabytes * MEGABYTE, totalMegabytes * MEGABYTE)).toBe(expected);
});
