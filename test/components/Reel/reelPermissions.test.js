import {canBuildReel} from '../../../components/Reel/reelPermissions';

const parentTeam = {
  role: 'parent',
  athleteLinks: [
    {playerId: 'confirmed', isConfirmed: true},
    {playerId: 'unconfirmed', isConfirmed: false},
  ],
};

test('a coach can build a reel of the whole team', () => {
  expect(canBuildReel({role: 'coach', athleteLinks: []})).toBe(true);
});

test('a parent can build a reel of their confirmed athlete only', () => {
  const playerIds = ['confirmed', 'unconfirmed', 'teammate', undefined];
  expect(playerIds.filter(playerId => canBuildReel(parentTeam, playerId))).toEqual(['confirmed']);
});
