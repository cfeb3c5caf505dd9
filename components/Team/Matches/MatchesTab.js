import {useIsFocused} from '@react-navigation/native';
import {FlatList, StyleSheet, View} from 'react-native';

import {PERMISSIONS} from '../../../constants/permissions';
import {spacing} from '../../../constants/theme';
import {combineQueries} from '../../../services/api/combineQueries';
import {useMatchPages, useUpcomingMatches} from '../../../services/api/matches';
import {Divider} from '../../Common/Divider';
import {ListSkeleton} from '../../Common/ListSkeleton';
import {PermissionGate} from '../../Common/PermissionGate';
import {QueryView} from '../../Common/QueryView';
import {SectionHeader} from '../../Common/SectionHeader';
import {useRefreshControl} from '../../Common/useRefreshControl';
import {getPagingProps} from '../../Library/getPagingProps';
import {NoMatchesState} from '../../Library/NoMatchesState';
import {FollowedAthleteHighlights} from './FollowedAthleteHighlights';
import {ResultRow} from './ResultRow';
import {SeasonRecord} from './SeasonRecord';
import {UpcomingGames} from './UpcomingGames';

export function MatchesTab({team}) {
  const queryOptions = {subscribed: useIsFocused()};
  const resultsQuery = useMatchPages({teamId: team.id, upcoming: false}, queryOptions);
  const gamesQuery = useUpcomingMatches(team.id, queryOptions);
  const query = combineQueries({results: resultsQuery, games: gamesQuery});
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView
      query={query}
      subject="The match list"
      hasOfflineBanner={false}
      skeleton={<ListSkeleton leadingWidth={92} leadingHeight={52} />}>
      {({results: {matches}, games}) => (
        <FlatList
          data={matches}
          keyExtractor={match => match.id}
          renderItem={({item}) => <ResultRow match={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <View style={styles.header}>
              <PermissionGate team={team} permission={PERMISSIONS.viewFamilyHighlights}>
                <FollowedAthleteHighlights team={team} />
              </PermissionGate>
              <SeasonRecord teamId={team.id} matches={matches} />
              <UpcomingGames team={team} games={games} />
              {matches.length > 0 && <SectionHeader title="Results" />}
            </View>
          }
          ListEmptyComponent={<NoMatchesState team={team} isCompact />}
          indicatorStyle="white"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          {...getPagingProps(resultsQuery)}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter},
  header: {gap: spacing.lg},
});
