import {FlatList, StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useRallies} from '../../services/api/rallies';
import {Divider} from '../Common/Divider';
import {ListRow} from '../Common/ListRow';
import {QueryView} from '../Common/QueryView';
import {RalliesSkeleton} from '../Match/MatchSkeleton';
import {RallyScore} from '../Match/RallyScore';
import {formatTouchCount} from '../Stats/statFormats';

function describeRally({setNo, homeRotation, actions}) {
  return [
    `Set ${setNo}`,
    homeRotation && `Rotation ${homeRotation}`,
    formatTouchCount(actions.length),
  ]
    .filter(Boolean)
    .join(' · ');
}

function renderRally({item: rally}) {
  return (
    <View accessible>
      <ListRow
        leading={<RallyScore rally={rally} />}
        title={rally.title}
        subtitle={describeRally(rally)}
      />
    </View>
  );
}

/** The rallies found so far, the latest first. */
export function ProvisionalRallies({matchId}) {
  const ralliesQuery = useRallies(matchId);
  return (
    <QueryView
      query={ralliesQuery}
      subject="The rallies"
      skeleton={<RalliesSkeleton />}
      hasOfflineBanner={false}>
      {rallies => (
        <FlatList
          data={[...rallies].reverse()}
          renderItem={renderRally}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
          indicatorStyle="white"
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.gutter},
});
