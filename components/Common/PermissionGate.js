import {hasPermission} from '../../constants/permissions';

/** Renders `children` only when the user holds `permission` in `team`, or in `club`. */
export function PermissionGate({team, club, permission, children}) {
  return hasPermission(team ?? club, permission) ? children : null;
}
