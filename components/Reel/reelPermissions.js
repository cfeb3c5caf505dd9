// These rules only decide which controls are shown. The database enforces access.
import {canActForAthlete, hasPermission, PERMISSIONS} from '../../constants/permissions';
import {useTeam} from '../../services/api/teams';
import {useAuthenticationStore} from '../../stores/authentication';

/** Whether the user may build a reel of `playerId` in `team`, or without one, of the whole team. */
export function canBuildReel(team, playerId) {
  return playerId
    ? canActForAthlete(team, playerId)
    : hasPermission(team, PERMISSIONS.buildTeamReels);
}

export function canBuildAnyReel(team) {
  return canBuildReel(team) || (team?.athleteLinks.some(link => link.isConfirmed) ?? false);
}

/** Whether the user may edit, render and delete `reel`. */
export function useCanEditReel(reel) {
  const {data: team} = useTeam(reel.teamId);
  const userId = useAuthenticationStore(state => state.userId);
  return reel.ownerId === userId || hasPermission(team, PERMISSIONS.buildTeamReels);
}
