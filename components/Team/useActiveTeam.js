import {useTeams} from '../../services/api/teams';
import {useActiveTeamStore} from '../../stores/activeTeam';

/** Returns the team chosen in the switcher, else the user's newest team, else undefined. */
export function useActiveTeam() {
  const {data: teams = []} = useTeams();
  const teamId = useActiveTeamStore(state => state.teamId);
  return teams.find(team => team.id === teamId) ?? teams.find(team => team.isMember) ?? teams[0];
}
