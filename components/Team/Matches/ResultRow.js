import {StyleSheet} from 'react-native';

import {formatCount, formatDay} from '../../Common/formatting';
import {ListRow} from '../../Common/ListRow';
import {ResultBadge} from '../../Common/ResultBadge';
import {StatusBadge} from '../../Common/StatusBadge';
import {Thumbnail} from '../../Common/Thumbnail';
import {useOpenMatch} from '../../Library/useOpenMatch';

export function ResultRow({match}) {
  const openMatch = useOpenMatch(match);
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
      onPress={openMatch}
    />
  );
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'center'},
});
