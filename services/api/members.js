/** @import {Member} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {apiClient} from './client';
import {matchKeys} from './matches';
import {teamKeys} from './teams';
import {useApiMutation} from './useApiMutation';

const getMembersKey = teamId => [...teamKeys.detail(teamId), 'members'];
const getMemberPath = (teamId, userId) => `/teams/${teamId}/members/${userId}`;

/** @returns {Promise<Member[]>} */
async function fetchMembers(teamId) {
  const {items} = await apiClient.get(`/teams/${teamId}/members`);
  return items;
}

export function useMembers(teamId) {
  return useQuery({queryKey: getMembersKey(teamId), queryFn: () => fetchMembers(teamId)});
}

export function useUpdateMember(teamId, userId) {
  return useApiMutation(
    changes => apiClient.patch(getMemberPath(teamId, userId), changes),
    [teamKeys.all],
  );
}

export function useRemoveMember(teamId, userId) {
  return useApiMutation(() => apiClient.delete(getMemberPath(teamId, userId)), [teamKeys.all]);
}

/** Like `useRemoveMember` for the user's own `userId`; it refetches nothing that they can no longer read. */
export function useLeaveTeam(teamId, userId) {
  return useApiMutation(
    () => apiClient.delete(getMemberPath(teamId, userId)),
    [teamKeys.list, matchKeys.lists],
  );
}

export function useSetAthleteLinks(teamId, userId) {
  return useApiMutation(
    playerIds => apiClient.put(`${getMemberPath(teamId, userId)}/athletes`, {playerIds}),
    [teamKeys.all],
  );
}
