/** @import {Club} from './schema' */
import {useQuery, useQueryClient} from '@tanstack/react-query';

import {apiClient} from './client';
import {matchKeys} from './matches';
import {teamKeys} from './teams';
import {useApiMutation} from './useApiMutation';

const clubKeys = {
  all: ['clubs'],
  list: ['clubs', 'list'],
  detail: clubId => ['clubs', 'detail', clubId],
};

// Joining or leaving a club changes which teams and matches the user can open.
const ACCESS_DEPENDENT_KEYS = [clubKeys.list, teamKeys.all, matchKeys.lists];
const CLUB_TEAM_KEYS = [clubKeys.all, teamKeys.list, matchKeys.lists, ['stats']];

/** @returns {Promise<Club[]>} */
async function fetchClubs() {
  const {items} = await apiClient.get('/clubs');
  return items;
}

export function useClubs() {
  return useQuery({queryKey: clubKeys.list, queryFn: fetchClubs});
}

export function useClub(clubId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: clubKeys.detail(clubId),
    queryFn: () => apiClient.get(`/clubs/${clubId}`),
    initialData: () => queryClient.getQueryData(clubKeys.list)?.find(club => club.id === clubId),
    initialDataUpdatedAt: 0,
  });
}

export function useCreateClub() {
  return useApiMutation(club => apiClient.post('/clubs', club), [clubKeys.list]);
}

export function useJoinClub() {
  return useApiMutation(token => apiClient.post('/clubs/join', {token}), ACCESS_DEPENDENT_KEYS);
}

export function useRenameClub(clubId) {
  return useApiMutation(name => apiClient.patch(`/clubs/${clubId}`, {name}), [clubKeys.all]);
}

export function useDeleteClub(clubId) {
  return useApiMutation(() => apiClient.delete(`/clubs/${clubId}`), ACCESS_DEPENDENT_KEYS);
}

export function useTransferClub(clubId, userId) {
  return useApiMutation(() => apiClient.put(`/clubs/${clubId}/owner`, {userId}), [clubKeys.all]);
}

export function useAddClubTeam(clubId) {
  return useApiMutation(
    teamId => apiClient.put(`/clubs/${clubId}/teams/${teamId}`),
    CLUB_TEAM_KEYS,
  );
}

export function useRemoveClubTeam(clubId, teamId) {
  return useApiMutation(() => apiClient.delete(`/clubs/${clubId}/teams/${teamId}`), CLUB_TEAM_KEYS);
}

export function useSetClubStaffRole(clubId, userId) {
  return useApiMutation(
    role => apiClient.patch(`/clubs/${clubId}/staff/${userId}`, {role}),
    [clubKeys.all],
  );
}

export function useRemoveClubStaff(clubId, userId) {
  return useApiMutation(() => apiClient.delete(`/clubs/${clubId}/staff/${userId}`), [clubKeys.all]);
}

export function useLeaveClub(clubId, userId) {
  return useApiMutation(
    () => apiClient.delete(`/clubs/${clubId}/staff/${userId}`),
    ACCESS_DEPENDENT_KEYS,
  );
}

export function useInviteClubStaff(clubId) {
  return useApiMutation(
    ({email, role}) => apiClient.post(`/clubs/${clubId}/invitations`, {email, role}),
    [clubKeys.all],
  );
}

export function useRevokeClubInvitation(invitationId) {
  return useApiMutation(
    () => apiClient.delete(`/club-invitations/${invitationId}`),
    [clubKeys.all],
  );
}
