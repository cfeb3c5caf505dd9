import {parseInviteCode} from '../../../components/Team/inviteCode';

test.each([
  'K7QM4XPD',
  ' k7qm 4xpd\n',
  'K7QM-4XPD',
  'https://rallyline.example/join/K7QM4XPD',
  'Hi all, our code is K7QM 4XPD. See you Monday!',
  'Invite code: k7qm4xpd',
])('finds the code in %j', text => {
  expect(parseInviteCode(text)).toBe('K7QM4XPD');
});

test('keeps a partly typed code', () => {
  expect(parseInviteCode('k7q')).toBe('K7Q');
});
