import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {formatCount, formatDay} from '../../Common/formatting';
import {ListRow} from '../../Common/ListRow';
import {ResultBadge} from '../../Common/ResultBadge';
import {StatusBadge} from '../../Common/StatusBadge';
import {Thumbnail} from '../../Common/Thumbnail';

export function ResultRow({match}) {
  const navigation = useNavigation();
  const isReady = match.status === 'ready';
  const details = [
    formatDay(match.date),
    isReady && formatCount(match.rallyCount, 'rally', 'rallies'),
  ];
  return (
    <ListRow
      leading={<Thumbnail url={match.thumbnailUrl} width={92} />}
      title={`vs ${match.opponent}`}
      subtitle={details.filter(Boolean).join(' · ')}
      value={
        isReady ? (
          <ResultBadge match={match} />
        ) : (
          <StatusBadge status={match.status} style={styles.badge} />
        )
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Match', {matchId: match.id})}
    />
  );
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'center'},
});
