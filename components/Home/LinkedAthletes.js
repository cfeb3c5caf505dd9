import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {usePlayers} from '../../services/api/players';
import {ListCard} from '../Common/ListCard';
import {LatestReportRow} from '../Player/LatestReportRow';
import {getLinkedPlayers} from '../Team/Members/athleteLinks';
import {PlayerHeadline} from '../Team/Roster/PlayerHeadline';
import {PlayerRow} from '../Team/Roster/PlayerRow';

/** The roster entries that the user is or follows. */
export function LinkedAthletes({team}) {
  const navigation = useNavigation();
  const {data: players = []} = usePlayers(team.id);
  const linkedPlayers = getLinkedPlayers(team.athleteLinks, players);
  if (linkedPlayers.length === 0) {
    return null;
  }
  return (
    <ListCard variant="feature">
      {linkedPlayers.map(player => (
        <View key={player.id}>
          <PlayerRow
            player={player}
            value={<PlayerHeadline player={player} />}
            subtitle={player.isConfirmed ? undefined : 'Waiting for the coach to confirm'}
            onPress={() => navigation.navigate('Player', {playerId: player.id})}
          />
          {player.isConfirmed && <LatestReportRow player={player} />}
        </View>
      ))}
    </ListCard>
  );
}
