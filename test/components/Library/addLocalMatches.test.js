import {addLocalMatches} from '../../../components/Library/addLocalMatches';

const UPLOAD = {
  matchId: 'local',
  isMatchCreated: false,
  match: {id: 'local', teamId: 'harbor', opponent: 'Eastlake'},
};

const listIds = (matches, filters) =>
  addLocalMatches(matches, [UPLOAD], filters).map(match => match.id);

test('lists a match that exists only on this phone first', () => {
  expect(listIds([{id: 'stored'}], {})).toEqual(['local', 'stored']);
});

test('does not repeat a match that the server lists', () => {
  expect(listIds([{id: 'local'}], {})).toEqual(['local']);
});

test.each([{teamId: 'other'}, {status: 'ready'}, {search: 'north'}])(
  'applies the filter %j',
  filters => {
    expect(listIds([], filters)).toEqual([]);
  },
);
