/** @import {Clip} from './schema' */
import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';

import {apiClient} from './client';

function useStatsQuery(path, params, queryOptions) {
  return useQuery({
    queryKey: ['stats', path, params],
    queryFn: () => apiClient.get(path, {params}),
    ...queryOptions,
  });
}

/**
 * Keeps the last figures on screen while those for new `params` load. Offline, nothing is loading,
 * so the last figures are dropped instead of staying under filters that they do not match.
 */
function useFilteredStatsQuery(path, params) {
  const query = useStatsQuery(path, params, {placeholderData: keepPreviousData});
  const {isPlaceholderData, isPaused, refetch} = query;
  return isPlaceholderData && isPaused ? {isPaused, refetch} : query;
}

export function useMatchSummary(matchId) {
  return useStatsQuery(`/matches/${matchId}/summary`);
}

/** The score sheet of set `setNo`, or of the match when it is null. */
export function useScoreSheet(matchId, setNo) {
  return useFilteredStatsQuery(`/matches/${matchId}/score-sheet`, {setNo});
}

/** `params` are those of `GET /matches/{id}/heatmap`. */
export function useHeatmap(matchId, params) {
  return useFilteredStatsQuery(`/matches/${matchId}/heatmap`, params);
}

export function useTeamAnalytics(teamId) {
  return useStatsQuery(`/teams/${teamId}/analytics`);
}

export function useSeasonScoreSheet(teamId) {
  return useStatsQuery(`/teams/${teamId}/score-sheet`);
}

/** The figures of a club's teams in `season`, or of all its teams when that is null. */
export function useClubDashboard(clubId, season) {
  return useFilteredStatsQuery(`/clubs/${clubId}/dashboard`, {season});
}

/**
 * `filter` holds the parameters of `GET /matches/{id}/clips`.
 * @returns {Promise<Clip[]>}
 */
export async function fetchMatchClips(matchId, filter) {
  const {items} = await apiClient.get(`/matches/${matchId}/clips`, {params: filter});
  return items;
}

const selectClips = ({pages}) => ({
  clips: pages.flatMap(page => page.items),
  total: pages[0].total,
});

/** Every loaded page as `{clips, total}`, newest match first. */
export function useSeasonClips(teamId, filter) {
  const path = `/teams/${teamId}/clips`;
  return useInfiniteQuery({
    queryKey: ['stats', path, filter],
    queryFn: ({pageParam}) => apiClient.get(path, {params: {...filter, cursor: pageParam}}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectClips,
    meta: {isPersisted: false},
  });
}

/** @returns {Promise<ArrayBuffer>} */
export function fetchScoreSheetFile(match, format, setNo) {
  const utcOffsetMinutes = -new Date(match.date).getTimezoneOffset();
  return apiClient.get(`/matches/${match.id}/score-sheet/export`, {
    params: {format, setNo, utcOffsetMinutes},
    responseType: 'arraybuffer',
  });
}
