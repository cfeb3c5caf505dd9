import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet} from 'react-native';

import {scaleSize, spacing} from '../../constants/theme';
import {useReels} from '../../services/api/reels';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {useActiveTeam} from '../Team/useActiveTeam';
import {ReelCaption} from './ReelCaption';
import {canBuildAnyReel} from './reelPermissions';
import {ReelThumbnail} from './ReelThumbnail';

/** The reels that the user has built, in every team, and the way to build one in the active team. */
export function OwnReels() {
  const navigation = useNavigation();
  const team = useActiveTeam();
  const {data: reels = [], hasNextPage, isFetching, fetchNextPage} = useReels({isOwn: true});
  const openBuilder =
    canBuildAnyReel(team) && (() => navigation.navigate('ReelBuilder', {teamId: team.id}));

  if (reels.length === 0) {
    return (
      openBuilder && (
        <ListCard variant="feature">
          <ListRow
            icon="movie-open-plus-outline"
            title="Build a reel"
            subtitle="Turn the best plays into one video to share"
            onPress={openBuilder}
          />
        </ListCard>
      )
    );
  }
  return (
    <Section title="Your reels" actionLabel="New reel" onAction={openBuilder}>
      <FlatList
        horizontal
        data={reels}
        renderItem={({item: reel}) => (
          <Touchable
            onPress={() => navigation.navigate('Reel', {reelId: reel.id})}
            style={styles.tile}>
            <ReelThumbnail reel={reel} />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {reel.title}
            </Text>
            <ReelCaption reel={reel} />
          </Touchable>
        )}
        onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.gutter},
  content: {gap: spacing.md, paddingHorizontal: spacing.gutter},
  tile: {width: scaleSize(156)},
  title: {marginTop: 6},
});
