import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {useTeam} from '../../services/api/teams';

export function useCanReview(match) {
  const {data: team} = useTeam(match.teamId);
  return hasPermission(team, PERMISSIONS.reviewMatches);
}
