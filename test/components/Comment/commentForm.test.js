import {listAddressees} from '../../../components/Comment/commentForm';

const PLAYERS = [
  {id: 'riley', jersey: 7, name: 'Riley Okafor'},
  {id: 'quinn', jersey: 11, name: 'Quinn Adler'},
];
const CONFIRMED_LINKS = [{playerId: 'riley', isConfirmed: true}];
const UNCONFIRMED_LINKS = [{playerId: 'riley', isConfirmed: false}];

test.each([
  ['a coach the team and everyone', 'coach', [], [null, 'riley', 'quinn']],
  ['a player the team and themselves', 'player', CONFIRMED_LINKS, [null, 'riley']],
  ['a parent only their athlete', 'parent', CONFIRMED_LINKS, ['riley']],
  ['an unconfirmed player nobody', 'player', UNCONFIRMED_LINKS, []],
])('offers %s', (_, role, athleteLinks, expected) => {
  const actual = listAddressees({role, athleteLinks}, PLAYERS);
  expect(actual.map(addressee => addressee.playerId)).toEqual(expected);
});
