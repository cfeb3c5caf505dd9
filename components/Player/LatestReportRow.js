import {useNavigation} from '@react-navigation/native';

import {usePlayerStats} from '../../services/api/playerStats';
import {Divider} from '../Common/Divider';
import {ListRow} from '../Common/ListRow';

/** Opens the report on the latest match of `player`. Renders nothing before their first. */
export function LatestReportRow({player}) {
  const navigation = useNavigation();
  const match = usePlayerStats(player.id).data?.matches.at(-1);
  if (!match) {
    return null;
  }
  const params = {playerId: player.id, tab: 'report', matchId: match.matchId};
  return (
    <>
      <Divider />
      <ListRow
        icon="lightbulb-on-outline"
        title={`Report vs ${match.opponent}`}
        onPress={() => navigation.navigate('Player', params)}
      />
    </>
  );
}
