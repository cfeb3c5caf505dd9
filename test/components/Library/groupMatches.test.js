import {groupMatches} from '../../../components/Library/groupMatches';

const NOW = new Date(2027, 0, 8, 12);

function listSections(matches) {
  return groupMatches(matches, NOW).map(({title, data}) => [title, ...data.map(match => match.id)]);
}

test('puts upcoming games first, soonest first', () => {
  const matches = [
    {id: 'later', status: 'scheduled', date: new Date(2027, 1, 1)},
    {id: 'next', status: 'scheduled', date: new Date(2027, 0, 9)},
    {id: 'played', status: 'ready', date: new Date(2027, 0, 7)},
  ];

  expect(listSections(matches)).toEqual([
    ['Upcoming', 'next', 'later'],
    ['This week', 'played'],
  ]);
});

test('groups older matches by month', () => {
  const matches = [
    {id: 'january', status: 'ready', date: new Date(2027, 0, 1)},
    {id: 'unfilmed', status: 'scheduled', date: new Date(2026, 11, 19)},
  ];

  expect(listSections(matches)).toEqual([
    ['January 2027', 'january'],
    ['December 2026', 'unfilmed'],
  ]);
});
