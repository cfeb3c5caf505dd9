/** @import {Match, MatchList, MatchUpdate} from './schema' */
import {onlineManager, useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';

import {apiClient} from './client';
import {filterMatches} from './filterMatches';
import {rallyKeys} from './rallies';
import {useApiMutation} from './useApiMutation';

export const MAX_PAGE_SIZE = 100;
const POLL_INTERVALS_MS = {processing: 1000, live: 3000, uploading: 3000};

export const matchKeys = {
  all: ['matches'],
  lists: ['matches', 'list'],
  list: filters => ['matches', 'list', 'firstPage', filters],
  pages: filters => ['matches', 'list', 'pages', filters],
  detail: matchId => ['matches', 'detail', matchId],
};

/** @param {Match[]} matches */
function getPollInterval(matches) {
  const intervals = matches.map(match => POLL_INTERVALS_MS[match.status]).filter(Boolean);
  return intervals.length > 0 && Math.min(...intervals);
}

/** Returns the matches in the cached data of either kind of list query. */
function getListedMatches(listData) {
  return listData?.pages?.flatMap(page => page.items) ?? listData?.items ?? [];
}

/** Returns the latest copy of every match in the cached lists, by id. */
function getCachedMatches(queryClient) {
  const matches = queryClient
    .getQueryCache()
    .findAll({queryKey: matchKeys.lists})
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(query => getListedMatches(query.state.data));
  return new Map(matches.map(match => [match.id, match]));
}

/** Answers a paged list query from the other cached lists, so that filters and search work offline. */
function createOfflinePages(queryClient, filters) {
  const items = filterMatches([...getCachedMatches(queryClient).values()], filters).sort(
    (first, second) => new Date(second.date) - new Date(first.date),
  );
  return items.length > 0
    ? {pages: [{items, totalCount: items.length}], pageParams: [null]}
    : undefined;
}

const getListPollInterval = query => getPollInterval(getListedMatches(query.state.data));

/** @returns {Promise<MatchList>} */
function fetchMatchPage({status, ...filters}, cursor) {
  const statusList = status && [status].flat().join(',');
  return apiClient.get('/matches', {params: {...filters, status: statusList, cursor}});
}

/** The first page of matches, as an array. `filters` are the parameters of `GET /matches`. */
export function useMatches(filters, queryOptions) {
  return useQuery({
    queryKey: matchKeys.list(filters),
    queryFn: () => fetchMatchPage(filters),
    select: getListedMatches,
    refetchInterval: getListPollInterval,
    ...queryOptions,
  });
}

/** A team's games that are yet to be played, soonest first. */
export function useUpcomingMatches(teamId, queryOptions) {
  return useMatches({teamId, upcoming: true, limit: MAX_PAGE_SIZE}, queryOptions);
}

const selectPages = data => ({
  matches: getListedMatches(data),
  totalCount: data.pages[0].totalCount,
});

/** Every loaded page as `{matches, totalCount}`. The last result stays while new `filters` load. */
export function useMatchPages(filters, queryOptions) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: matchKeys.pages(filters),
    queryFn: ({pageParam}) => fetchMatchPage(filters, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectPages,
    placeholderData: previousData =>
      onlineManager.isOnline() ? previousData : createOfflinePages(queryClient, filters),
    refetchInterval: getListPollInterval,
    ...queryOptions,
  });
  const {data, error, refetch} = query;
  const offlinePages = !data && error?.isTransient && createOfflinePages(queryClient, filters);
  return offlinePages ? {data: selectPages(offlinePages), error, refetch} : query;
}

/** One match, polled while it is live, uploading or processing. It starts from a list's copy. */
export function useMatch(matchId, queryOptions) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: matchKeys.detail(matchId),
    queryFn: () => apiClient.get(`/matches/${matchId}`),
    enabled: Boolean(matchId),
    initialData: () => getCachedMatches(queryClient).get(matchId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({state}) => state.data !== undefined && getPollInterval([state.data]),
    ...queryOptions,
  });
}

export function useCreateMatch() {
  return useApiMutation(match => apiClient.post('/matches', match), [matchKeys.lists]);
}

export function useUpdateMatch(matchId) {
  return useApiMutation(
    (/** @type {MatchUpdate} */ changes) => apiClient.patch(`/matches/${matchId}`, changes),
    [matchKeys.all, rallyKeys.list(matchId), ['stats']],
  );
}

export function useRetryAnalysis() {
  return useApiMutation(matchId => apiClient.post(`/matches/${matchId}/analysis`), [matchKeys.all]);
}

export function useDeleteMatch() {
  return useApiMutation(
    matchId => apiClient.delete(`/matches/${matchId}`),
    [matchKeys.lists, ['stats'], ['reels', 'list'], ['comments', 'list']],
  );
}
