/** The API's roles. A `viewer` is a club's coach looking at a team that they have not joined. */
export const ROLES = {
  admin: 'admin',
  coach: 'coach',
  player: 'player',
  parent: 'parent',
  viewer: 'viewer',
};

export const STAFF_ROLES = [ROLES.admin, ROLES.coach];

export const ROLE_LABELS = {
  admin: 'Admin',
  coach: 'Coach',
  player: 'Player',
  parent: 'Parent',
  viewer: 'Club staff',
};
