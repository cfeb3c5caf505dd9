import {getMatchWinner} from '../../../components/Common/getMatchWinner';

test.each([
  [3, 1, 5, 'home'],
  [1, 2, 3, 'away'],
  [2, 0, 5, null],
  [0, 0, 3, null],
])('%i–%i in a best of %i is won by %p', (setsHome, setsAway, bestOf, expected) => {
  expect(getMatchWinner({setsHome, setsAway, format: {bestOf}})).toBe(expected);
});
