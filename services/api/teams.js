/** @import {Team} from './schema' */
import {useQuery, useQueryClient} from '@tanstack/react-query';

import {apiClient} from './client';
import {matchKeys} from './matches';
import {useApiMutation} from './useApiMutation';

export const teamKeys = {
  all: ['teams'],
  list: ['teams', 'list'],
  detail: teamId => ['teams', 'detail', teamId],
};

/** @returns {Promise<Team[]>} */
async function fetchTeams() {
  const {items} = await apiClient.get('/teams');
  return items;
}

export const teamListQuery = {queryKey: teamKeys.list, queryFn: fetchTeams};

/** Every team that the user can open, newest first. */
export function useTeams(queryOptions) {
  return useQuery({...teamListQuery, ...queryOptions});
}

export function useTeam(teamId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: teamKeys.detail(teamId),
    queryFn: () => apiClient.get(`/teams/${teamId}`),
    enabled: Boolean(teamId),
    initialData: () => queryClient.getQueryData(teamKeys.list)?.find(team => team.id === teamId),
    initialDataUpdatedAt: () => queryClient.getQueryState(teamKeys.list)?.dataUpdatedAt,
  });
}

export function useCreateTeam() {
  return useApiMutation(
    team => apiClient.post('/teams', team),
    [teamKeys.list, ['clubs'], ['stats']],
  );
}

export function useJoinTeam() {
  return useApiMutation(
    ({inviteCode, role}) => apiClient.post('/teams/join', {inviteCode, role}),
    [teamKeys.all, matchKeys.all],
  );
}

export function useUpdateTeam(teamId) {
  return useApiMutation(
    changes => apiClient.patch(`/teams/${teamId}`, changes),
    [teamKeys.all, matchKeys.all, ['stats']],
  );
}

export function useDeleteTeam(teamId) {
  return useApiMutation(
    () => apiClient.delete(`/teams/${teamId}`),
    [teamKeys.list, matchKeys.lists],
  );
}

export function useRegenerateInviteCode(teamId) {
  return useApiMutation(() => apiClient.post(`/teams/${teamId}/invite-code`), [teamKeys.all]);
}

export function useInviteToTeam(teamId) {
  return useApiMutation(emails => apiClient.post(`/teams/${teamId}/invitations`, {emails}));
}

export function useCreateSeason(teamId) {
  return useApiMutation(
    season => apiClient.post(`/teams/${teamId}/seasons`, season),
    [teamKeys.list],
  );
}
