import {ROLES, STAFF_ROLES} from './roles';

const {admin, coach, player, parent, viewer} = ROLES;

// This table only decides which controls are shown. The database enforces access.
const ROLES_BY_PERMISSION = {
  keepScore: [admin, coach, player, parent],
  viewAnalytics: [admin, coach, player, viewer],
  viewFamilyHighlights: [parent],
  linkAthletes: [player, parent],
  captureVideo: STAFF_ROLES,
  editRoster: STAFF_ROLES,
  editMatches: STAFF_ROLES,
  scheduleStreams: STAFF_ROLES,
  reviewMatches: STAFF_ROLES,
  shareMatches: STAFF_ROLES,
  editPlaylists: STAFF_ROLES,
  buildTeamReels: STAFF_ROLES,
  actForAnyAthlete: STAFF_ROLES,
  inviteMembers: STAFF_ROLES,
  manageMembers: STAFF_ROLES,
  editTeam: STAFF_ROLES,
  manageAdmins: [admin],
  manageClub: [admin],
};

export const PERMISSIONS = Object.fromEntries(
  Object.keys(ROLES_BY_PERMISSION).map(permission => [permission, permission]),
);

/**
 * Whether the user holds `permission` in `scope`: a team or a club from the API, which carries the
 * user's `role`. An unknown permission or a missing scope is denied.
 */
export function hasPermission(scope, permission) {
  if (permission === PERMISSIONS.captureVideo && scope?.canFilm) {
    return true;
  }
  return ROLES_BY_PERMISSION[permission]?.includes(scope?.role) ?? false;
}

/** Whether the user is on the staff of `team`, or has a confirmed link to its player `playerId`. */
export function canActForAthlete(team, playerId) {
  return (
    hasPermission(team, PERMISSIONS.actForAnyAthlete) ||
    (team?.athleteLinks.some(link => link.isConfirmed && link.playerId === playerId) ?? false)
  );
}
