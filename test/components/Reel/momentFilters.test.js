import {getInitialFilters, selectType} from '../../../components/Reel/momentFilters';

test('a hitter starts on their points', () => {
  expect(getInitialFilters({id: 'a', position: 'OH'})).toMatchObject({
    type: null,
    outcome: 'point',
  });
});

test('a libero starts on all their digs', () => {
  expect(getInitialFilters({id: 'a', position: 'L'})).toMatchObject({type: 'dig', outcome: null});
});

test('choosing passes keeps a filter on errors', () => {
  expect(selectType({outcome: 'error'}, 'pass')).toEqual({type: 'pass', outcome: 'error'});
});
