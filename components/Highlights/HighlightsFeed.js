import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useHighlightPages} from '../../services/api/highlights';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {describeClips} from '../ClipEditor/clipFormats';
import {Button} from '../Common/Button';
import {Divider} from '../Common/Divider';
import {Footer} from '../Common/Footer';
import {formatDay} from '../Common/formatting';
import {QueryView} from '../Common/QueryView';
import {SectionHeader} from '../Common/SectionHeader';
import {StateView} from '../Common/StateView';
import {Thumbnail} from '../Common/Thumbnail';
import {useRefreshControl} from '../Common/useRefreshControl';
import {getPagingProps} from '../Library/getPagingProps';
import {canBuildReel} from '../Reel/reelPermissions';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {VideoRow} from '../Video/VideoRow';
import {formatHighlightsTitle} from './formatHighlightsTitle';
import {HighlightsCard} from './HighlightsCard';

/**
 * The automatic highlights of `playerId`, or of the team: the latest match's, then `children`, then
 * those of earlier matches.
 */
export function HighlightsFeed({team, playerId, emptyMessage, children}) {
  const navigation = useNavigation();
  const query = useHighlightPages(team.id, playerId);
  const refreshControl = useRefreshControl(refetchActiveQueries);
  const openHighlights = ({matchId}) =>
    navigation.navigate('Highlights', {teamId: team.id, matchId, playerId});

  return (
    <>
      <QueryView
        query={query}
        subject="The highlights"
        skeleton={<CardsSkeleton heights={[196, 64, 64, 64]} />}
        hasOfflineBanner={false}>
        {([latest, ...earlier]) => (
          <FlatList
            data={earlier}
            keyExtractor={highlights => highlights.matchId}
            renderItem={({item: highlights}) => (
              <VideoRow
                picture={<Thumbnail url={highlights.thumbnailUrl} />}
                title={formatHighlightsTitle(highlights)}
                subtitle={`${formatDay(highlights.date)} · ${describeClips(highlights.clips)}`}
                onPress={() => openHighlights(highlights)}
              />
            )}
            ItemSeparatorComponent={Divider}
            ListHeaderComponentStyle={!latest && styles.fill}
            ListHeaderComponent={
              <View style={styles.header}>
                {latest ? (
                  <HighlightsCard
                    highlights={latest}
                    title={formatHighlightsTitle(latest)}
                    note={formatDay(latest.date)}
                    onPress={() => openHighlights(latest)}
                  />
                ) : (
                  <StateView
                    isNested
                    icon="star-four-points"
                    title="No highlights yet"
                    message={emptyMessage}
                  />
                )}
                {children}
                {earlier.length > 0 && <SectionHeader title="Earlier matches" />}
              </View>
            }
            refreshControl={refreshControl}
            indicatorStyle="white"
            contentContainerStyle={styles.content}
            {...getPagingProps(query)}
          />
        )}
      </QueryView>
      {query.data?.length > 0 && canBuildReel(team, playerId) && (
        <Footer>
          <Button
            label="Build a reel"
            icon="movie-open-plus-outline"
            onPress={() => navigation.navigate('ReelBuilder', {teamId: team.id, playerId})}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
  header: {flexGrow: 1, gap: spacing.lg},
  fill: {flexGrow: 1},
});
