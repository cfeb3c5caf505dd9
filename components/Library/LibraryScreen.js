import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useMatchPages} from '../../services/api/matches';
import {useTeams} from '../../services/api/teams';
import {useUploads} from '../../services/upload/useUploads';
import {Button} from '../Common/Button';
import {formatCount} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {ListSkeleton} from '../Common/ListSkeleton';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {SearchField} from '../Common/SearchField';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {useDebouncedValue} from '../Common/useDebouncedValue';
import {NoTeamsState} from '../Team/NoTeamsState';
import {useActiveTeam} from '../Team/useActiveTeam';
import {addLocalMatches} from './addLocalMatches';
import {LibraryFilters, NO_FILTERS} from './LibraryFilters';
import {LibraryList} from './LibraryList';
import {THUMBNAIL_ASPECT_RATIO, THUMBNAIL_WIDTH} from './MatchRow';
import {NoMatchesState} from './NoMatchesState';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const SKELETON = (
  <ListSkeleton
    leadingWidth={THUMBNAIL_WIDTH}
    leadingHeight={THUMBNAIL_WIDTH / THUMBNAIL_ASPECT_RATIO}
  />
);

export function LibraryScreen() {
  const {data: teams} = useTeams();
  const activeTeam = useActiveTeam();
  const uploads = useUploads();
  const [filters, setFilters] = useState(NO_FILTERS);
  // null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const search = useDebouncedValue(searchText?.trim() || null, SEARCH_DELAY_MS);
  const criteria = {...filters, search};
  const query = useMatchPages(criteria, {subscribed: useIsFocused(), meta: {isPersisted: !search}});
  const totalCount = query.data?.totalCount;
  const matches = addLocalMatches(query.data?.matches ?? [], uploads, criteria);
  // Queued uploads are listed even when the server's list has never loaded.
  const isLocalOnly = !query.data && !query.isFetching && matches.length > 0;

  function clearCriteria() {
    setFilters(NO_FILTERS);
    setSearchText(null);
  }

  function renderMatches() {
    if (matches.length > 0) {
      return (
        <LibraryList
          matches={matches}
          query={query}
          isScheduleOnly={filters.status === 'scheduled'}
        />
      );
    }
    if (query.isPlaceholderData) {
      return SKELETON;
    }
    if (Object.values(criteria).some(Boolean)) {
      return (
        <StateView
          icon="filter-off-outline"
          title="No matches found"
          message="Try another name, or different filters.">
          <Button label="Show all matches" variant="outline" onPress={clearCriteria} />
        </StateView>
      );
    }
    return teams?.length === 0 ? <NoTeamsState /> : <NoMatchesState team={activeTeam} />;
  }

  return (
    <Screen hasTabBar>
      <View style={styles.header}>
        {searchText === null ? (
          <>
            <Text role="heading" variant="display" style={styles.fill}>
              Library
            </Text>
            {totalCount > 0 && (
              <Text color={colors.textSecondary}>
                {formatCount(totalCount, 'match', 'matches')}
              </Text>
            )}
            <IconButton
              icon="magnify"
              label="Search matches"
              onPress={() => setSearchText('')}
              style={styles.searchButton}
            />
          </>
        ) : (
          <SearchField
            label="Search matches"
            placeholder="Opponent, team or location"
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
            onClose={() => setSearchText(null)}
            style={styles.fill}
          />
        )}
      </View>
      {teams?.length !== 0 && (
        <LibraryFilters teams={teams ?? []} filters={filters} onChange={setFilters} />
      )}
      <QueryView
        query={isLocalOnly ? {...query, data: {matches}} : query}
        subject="The Library"
        skeleton={SKELETON}>
        {renderMatches}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  fill: {flex: 1},
  searchButton: {marginRight: -spacing.sm},
});
