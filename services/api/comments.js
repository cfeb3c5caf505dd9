/** @import {NewComment} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {useApiMutation} from './useApiMutation';
import {usePagedItems} from './usePagedItems';

const THREAD_POLL_INTERVAL_MS = 10000;
const LIST_POLL_INTERVAL_MS = 30000;

const commentKeys = {
  all: ['comments'],
  lists: ['comments', 'list'],
  detail: commentId => ['comments', 'detail', commentId],
};

/** A match's comments in the order of the video. */
export function useMatchComments(matchId) {
  const path = `/matches/${matchId}/comments`;
  return useQuery({
    queryKey: [...commentKeys.lists, path],
    queryFn: () => apiClient.get(path),
    select: list => list.items,
  });
}

/** A team's comments, the most recently active first. `filters` may hold `isPersonal`. */
export function useTeamComments(teamId, filters, queryOptions) {
  const options = {refetchInterval: LIST_POLL_INTERVAL_MS, ...queryOptions};
  return usePagedItems(commentKeys.lists, `/teams/${teamId}/comments`, filters, options);
}

export function useComment(commentId, queryOptions) {
  return useQuery({
    queryKey: commentKeys.detail(commentId),
    queryFn: () => apiClient.get(`/comments/${commentId}`),
    staleTime: 0,
    refetchInterval: THREAD_POLL_INTERVAL_MS,
    ...queryOptions,
  });
}

export function useCreateComment(matchId) {
  return useApiMutation(
    (/** @type {NewComment} */ comment) => apiClient.post(`/matches/${matchId}/comments`, comment),
    [commentKeys.lists],
  );
}

export function useDeleteComment(commentId) {
  return useApiMutation(() => apiClient.delete(`/comments/${commentId}`), [commentKeys.lists]);
}

export function useMarkCommentViewed(commentId) {
  return useApiMutation(() => apiClient.put(`/comments/${commentId}/view`), [commentKeys.all]);
}

export function useCreateReply(commentId) {
  return useApiMutation(
    reply => apiClient.post(`/comments/${commentId}/replies`, reply),
    [commentKeys.all],
  );
}

export function useDeleteReply() {
  return useApiMutation(replyId => apiClient.delete(`/replies/${replyId}`), [commentKeys.all]);
}
