import {usePlayers} from '../../../services/api/players';
import {LatestHighlights} from '../../Player/LatestHighlights';
import {getLinkedPlayers} from '../Members/athleteLinks';

/** The latest highlights of the first athlete whom the user follows in `team`. */
export function FollowedAthleteHighlights({team}) {
  const {data: players = []} = usePlayers(team.id);
  const [athlete] = getLinkedPlayers(team.athleteLinks, players);
  return athlete ? (
    <LatestHighlights player={athlete} title={`${athlete.name}’s highlights`} />
  ) : null;
}
