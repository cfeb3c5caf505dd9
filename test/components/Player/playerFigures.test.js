import {listTrends, subtractRounded} from '../../../components/Player/playerFigures';

const LIBERO_TOTALS = {
  attackEfficiency: null,
  serveInRate: null,
  passRating: 2.1,
  kills: 0,
  aces: 0,
  blocks: 0,
  assists: 0,
  digs: 30,
};

test('lists the trends that have touches, starting with the main one of the position', () => {
  expect(listTrends(LIBERO_TOTALS, 'L').map(trend => trend.label)).toEqual(['Passing', 'Digs']);
});

test('a difference agrees with the two figures as they are displayed', () => {
  expect(subtractRounded(0.4615, 0.2574, {digitCount: 3})).toBeCloseTo(0.462 - 0.257, 6);
});
