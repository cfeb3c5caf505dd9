import {
  findCurrentRallyIndex,
  findNearestRally,
  getSkipTargetMs,
} from '../../../components/Video/rallyPosition';

const rallies = [
  {startMs: 10000, endMs: 15000},
  {startMs: 30000, endMs: 36000},
  {startMs: 37000, endMs: 40000},
];

describe('getSkipTargetMs', () => {
  test('jumps from the end of a rally to 2 s before the next serve', () => {
    expect(getSkipTargetMs(rallies, 15000)).toBe(28000);
  });

  test('skips the warm-up', () => {
    expect(getSkipTargetMs(rallies, 0)).toBe(8000);
  });

  test('does not jump when the next serve is less than 2 s away', () => {
    expect(getSkipTargetMs(rallies, 36000)).toBeNull();
  });

  test('does not jump after the last rally', () => {
    expect(getSkipTargetMs(rallies, 41000)).toBeNull();
  });
});

describe('findCurrentRallyIndex', () => {
  test.each([
    ['no rally before the first lead-in', 7999, -1],
    ['a rally during its lead-in', 8000, 0],
    ['the previous rally during downtime', 20000, 0],
    ['a rally whose end overlaps the next lead-in', 35500, 1],
    ['the last rally after its end', 50000, 2],
  ])('selects %s', (_, positionMs, expectedIndex) => {
    expect(findCurrentRallyIndex(rallies, positionMs)).toBe(expectedIndex);
  });
});

test('findNearestRally measures to the nearer edge of each rally', () => {
  expect(findNearestRally(rallies, 22000)).toBe(rallies[0]);
});
