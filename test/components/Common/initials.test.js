import {getPersonInitials, getTeamInitials} from '../../../components/Common/initials';

test.each([
  ['Harbor 17U', 'H17'],
  ['U14 Storm', 'S14'],
  ['Harbor Beach 2027', 'HB'],
  ['Eastlake', 'EAS'],
  ['Costa / Webb', 'CW'],
  ['🏐 Aces', '🏐A'],
  [' ', ''],
])('the crest of %j reads %j', (name, expected) => {
  expect(getTeamInitials(name)).toBe(expected);
});

test.each([
  ['Morgan de la Cruz', 'MC'],
  ['émile', 'É'],
])('the initials of %s are %s', (name, expected) => {
  expect(getPersonInitials(name)).toBe(expected);
});
