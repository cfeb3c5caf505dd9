/** @import {NewShareLink, ShareLink, SharePreview, ShareTarget} from './schema' */
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {differenceInDays} from 'date-fns';

import {useAuthenticationStore} from '../../stores/authentication';
import {apiClient} from './client';
import {useApiMutation} from './useApiMutation';
import {usePagedItems} from './usePagedItems';

// Sharing a link that is about to expire creates a new one instead.
const MIN_REMAINING_DAYS = 14;

const linkKeys = {
  all: ['shareLinks'],
  ofTarget: targetId => ['shareLinks', 'target', targetId],
  destination: token => ['shareDestination', token],
};

/** The links of a team that the user may revoke, newest first. */
export function useShareLinks(teamId) {
  return usePagedItems(linkKeys.all, '/share-links', {teamId}, {staleTime: 0});
}

function getTargetLinksQuery(targetId) {
  return {
    queryKey: linkKeys.ofTarget(targetId),
    queryFn: () => apiClient.get('/share-links', {params: {targetId}}),
    staleTime: 0,
    // A paused request would publish the link whenever the connection returned.
    networkMode: 'always',
  };
}

/** @param {{items: ShareLink[]}} page */
function findReusableLink({items}, matchId = null) {
  const {userId} = useAuthenticationStore.getState();
  return items.find(
    link =>
      link.createdBy === userId &&
      (link.targetType !== 'stat' || link.matchId === matchId) &&
      differenceInDays(link.expiresAt, new Date()) >= MIN_REMAINING_DAYS,
  );
}

/**
 * The link that the user already has to a target. It creates none.
 * @param {NewShareLink} request
 */
export function useOwnShareLink({targetId, matchId}) {
  const {data} = useQuery(getTargetLinksQuery(targetId));
  return data && findReusableLink(data, matchId);
}

/**
 * A mutation that passes the URL of the user's link to `sendUrl`, creating the link if needed.
 * @param {NewShareLink} request
 */
export function useSendShareLink(request, sendUrl) {
  const queryClient = useQueryClient();
  return useApiMutation(async () => {
    // A coach may have revoked the cached link.
    const page = await queryClient.fetchQuery(getTargetLinksQuery(request.targetId));
    let link = findReusableLink(page, request.matchId);
    if (!link) {
      link = await apiClient.post('/share-links', request);
      queryClient.setQueryData(linkKeys.ofTarget(request.targetId), {
        ...page,
        items: [link, ...page.items],
      });
    }
    await sendUrl(link.url);
  });
}

export function useRevokeShareLink() {
  return useApiMutation(
    linkId => apiClient.delete(`/share-links/${linkId}`).catch(ignoreNotFound),
    [linkKeys.all],
  );
}

function ignoreNotFound(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}

/** A player's card for a match or, without `matchId`, for the season. */
export function useStatCard(playerId, matchId) {
  return useQuery({
    queryKey: ['stats', 'card', playerId, matchId],
    queryFn: () => apiClient.get(`/players/${playerId}/stat-card`, {params: {matchId}}),
    staleTime: 0,
  });
}

/** @returns {Promise<{target: ShareTarget} | {preview: SharePreview}>} */
async function fetchDestination(token) {
  const path = `/shares/${encodeURIComponent(token)}`;
  const {userId} = useAuthenticationStore.getState();
  const target = userId && (await apiClient.get(`${path}/target`).catch(ignoreNotFound));
  return target ? {target} : {preview: await apiClient.get(path)};
}

/** Where a link leads: its `target` for a user who can open that, and otherwise its public `preview`. */
export function useShareDestination(token) {
  return useQuery({
    queryKey: linkKeys.destination(token),
    queryFn: () => fetchDestination(token),
    gcTime: 0,
    meta: {isPersisted: false},
  });
}
