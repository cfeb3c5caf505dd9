import {useNavigation} from '@react-navigation/native';

import {hasProvisionalStats} from '../../services/api/provisionalStats';
import {formatCount} from '../Common/formatting';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';

/** Renders nothing until `match` has provisional stats. */
export function ProvisionalStatsLink({match}) {
  const navigation = useNavigation();
  if (!hasProvisionalStats(match)) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="chart-box-outline"
        title="Stats so far"
        subtitle={`Score sheet and ${formatCount(match.rallyCount, 'rally', 'rallies')}`}
        onPress={() => navigation.navigate('ProvisionalStats', {matchId: match.id})}
      />
    </ListCard>
  );
}
