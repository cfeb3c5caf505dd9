import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {spacing} from '../../constants/theme';
import {Button} from '../Common/Button';
import {formatCount} from '../Common/formatting';
import {StateView} from '../Common/StateView';
import {findCurrentRallyIndex} from '../Video/rallyPosition';
import {useScrollToIndex} from '../Video/useScrollToIndex';
import {MatchNotices} from './MatchNotices';
import {NoticeLine} from './NoticeLine';
import {RallyFilterChips} from './RallyFilterChips';
import {RALLY_FILTERS} from './rallyFilters';
import {RallyRow} from './RallyRow';

/** The rallies of the playing set. The list follows playback. */
export function RalliesTab({match, rallies, playback, reviewCount, onPlayFrom, onOpenReview}) {
  const currentRally = useStore(
    playback.store,
    ({positionMs}) => rallies[findCurrentRallyIndex(rallies, positionMs)],
  );
  const [filter, setFilter] = useState(RALLY_FILTERS[0]);
  const {setNo} = currentRally ?? rallies[0];
  const listedRallies = useMemo(
    () => rallies.filter(rally => rally.setNo === setNo && filter.matches(rally)),
    [rallies, setNo, filter],
  );
  const nextSetRally = rallies.find(rally => rally.setNo > setNo);
  const scrollProps = useScrollToIndex(listedRallies.indexOf(currentRally));

  return (
    <FlatList
      {...scrollProps}
      data={listedRallies}
      keyExtractor={rally => rally.id}
      extraData={currentRally}
      renderItem={({item}) => (
        <RallyRow
          match={match}
          rally={item}
          isCurrent={item === currentRally}
          playback={playback}
          onPlayFrom={onPlayFrom}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <RallyFilterChips filter={filter} onChange={setFilter} />
          <View style={styles.notices}>
            {reviewCount > 0 && (
              <NoticeLine
                icon="flag"
                text={`${formatCount(reviewCount, 'thing')} to check in Review`}
                onPress={onOpenReview}
              />
            )}
            <MatchNotices match={match} />
          </View>
        </View>
      }
      ListEmptyComponent={
        <StateView
          isCompact
          icon="filter-outline"
          title={`No ${filter.label.toLowerCase()} in set ${setNo}`}
          message="Pick another set, or show all rallies."
        />
      }
      ListFooterComponent={
        nextSetRally && (
          <Button
            label={`Play set ${nextSetRally.setNo}`}
            icon="skip-next"
            variant="neutral"
            onPress={() => onPlayFrom(nextSetRally.startMs)}
            style={styles.footer}
          />
        )
      }
      // Android dismisses a sheet whose row is clipped, as happens when the keyboard opens.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.sm},
  notices: {marginHorizontal: spacing.gutter},
  footer: {margin: spacing.gutter},
});
