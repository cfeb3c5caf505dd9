import {hasPermission, PERMISSIONS} from '../../constants/permissions';

const listPermissions = team =>
  Object.values(PERMISSIONS).filter(permission => hasPermission(team, permission));

test.each(['player', 'parent', 'viewer'])('a %s can edit and manage nothing', role => {
  expect(listPermissions({role}).filter(permission => /^(edit|manage)/.test(permission))).toEqual(
    [],
  );
});

test('permission to film adds only capturing video', () => {
  const basePermissions = listPermissions({role: 'parent'});

  const addedPermissions = listPermissions({role: 'parent', canFilm: true}).filter(
    permission => !basePermissions.includes(permission),
  );

  expect(addedPermissions).toEqual([PERMISSIONS.captureVideo]);
});

test('an unknown permission is denied even to an admin', () => {
  expect(hasPermission({role: 'admin'}, PERMISSIONS.misspelled)).toBe(false);
});

test('everything is denied without a team', () => {
  expect(listPermissions(undefined)).toEqual([]);
});
