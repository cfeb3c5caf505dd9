import {
  getSetScoreValues,
  listClearedSetNos,
  setScoresSchema,
} from '../../../components/Review/Setup/setScoresForm';

const parseSet = (pointsHome, pointsAway) =>
  setScoresSchema.safeParse({sets: [{setNo: 1, pointsHome, pointsAway}]});

it('reads a typed score', () => {
  expect(parseSet(' 25', '0').data).toEqual({sets: [{setNo: 1, pointsHome: 25, pointsAway: 0}]});
});

it('leaves out a blank set', () => {
  expect(parseSet('', ' ').data).toEqual({sets: []});
});

it.each([
  ['half a score', '25', ''],
  ['a tie', '25', '25'],
])('rejects %s', (_, pointsHome, pointsAway) => {
  expect(parseSet(pointsHome, pointsAway).error.issues[0].path).toEqual(['sets', 0, 'pointsAway']);
});

it('does not offer the score of an unfinished set as final', () => {
  const sets = [{setNo: 1, pointsHome: 13, pointsAway: 10, isComplete: false}];
  expect(getSetScoreValues({format: {bestOf: 3}, sets}).sets[0].pointsHome).toBe('');
});

test('only a row that was emptied counts as cleared', () => {
  const kept = {setNo: 1, pointsHome: '25', pointsAway: '20'};
  const emptied = {...kept, setNo: 2};
  const blank = {setNo: 3, pointsHome: '', pointsAway: ''};
  expect(listClearedSetNos({sets: [kept, emptied, blank]}, [kept])).toEqual([2]);
});
