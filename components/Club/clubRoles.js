import {ROLE_LABELS, ROLES} from '../../constants/roles';

export const CLUB_ROLE_DESCRIPTIONS = {
  [ROLES.coach]: 'Sees the dashboard and every team, and edits their own teams.',
  [ROLES.admin]: 'Manages the club, its staff and every team.',
};

export const CLUB_ROLE_OPTIONS = Object.keys(CLUB_ROLE_DESCRIPTIONS).map(role => ({
  value: role,
  label: ROLE_LABELS[role],
}));
