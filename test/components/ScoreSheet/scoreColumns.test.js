import {
  getNextSort,
  hasClips,
  SCORE_COLUMNS,
  sortRows,
} from '../../../components/ScoreSheet/scoreColumns';

const findColumn = field => SCORE_COLUMNS.find(column => column.field === field);

test.each([
  [true, [0.3, -0.1, null]],
  [false, [-0.1, 0.3, null]],
])('sorts players with no attempts last when isDescending is %p', (isDescending, expected) => {
  const rows = [null, -0.1, 0.3].map(attackEfficiency => ({kind: 'roster', attackEfficiency}));

  const actual = sortRows(rows, {field: 'attackEfficiency', isDescending});

  expect(actual.map(row => row.attackEfficiency)).toEqual(expected);
});

test('keeps unidentified touches below every player', () => {
  const rows = [
    {kind: 'unknown', kills: 9},
    {kind: 'roster', kills: 1},
  ];

  expect(sortRows(rows, {field: 'kills', isDescending: true}).at(-1).kind).toBe('unknown');
});

test('a second tap on a header reverses the order', () => {
  expect(getNextSort({field: 'kills', isDescending: true}, 'kills').isDescending).toBe(false);
});

test('an efficiency of zero has clips', () => {
  expect(hasClips({attackEfficiency: 0}, findColumn('attackEfficiency'))).toBe(true);
});

test('a count of zero has no clips', () => {
  expect(hasClips({kills: 0}, findColumn('kills'))).toBe(false);
});
