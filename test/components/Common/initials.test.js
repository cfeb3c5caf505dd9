import {getPersonInitials, getTeamInitials} from '../../../components/Common/initials';
import teamCases from '../../../server/internal/webpage/testdata/initials_cases.json';

test.each(teamCases)('the crest of $name reads $expected', ({name, expected}) => {
  expect(getTeamInitials(name)).toBe(expected);
});

test.each([
  ['Morgan de la Cruz', 'MC'],
  ['émile', 'É'],
])('the initials of %s are %s', (name, expected) => {
  expect(getPersonInitials(name)).toBe(expected);
});
