import {useClub} from '../../services/api/clubs';
import {combineQueries} from '../../services/api/combineQueries';
import {useTeams} from '../../services/api/teams';

/** A query result whose data is `{club, clubTeams}`. */
export function useClubWithTeams(clubId) {
  const select = teams => teams.filter(team => team.clubId === clubId);
  return combineQueries({club: useClub(clubId), clubTeams: useTeams({select})});
}
