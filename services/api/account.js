/** @import {Authentication} from './schema' */
import {useQuery} from '@tanstack/react-query';

import {signIn, signOut} from '../../stores/authentication';
import {apiClient} from './client';
import {queryClient} from './queryClient';
import {useApiMutation} from './useApiMutation';

const CURRENT_USER_KEY = ['me'];
const LOGOUT_TIMEOUT_MS = 3000;

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

async function authenticate(path, credentials) {
  /** @type {Authentication} */
  const authentication = await apiClient.post(path, credentials);
  await signIn(authentication);
  queryClient.setQueryData(CURRENT_USER_KEY, authentication.user);
}

export function signUp(account) {
  return authenticate('/auth/signup', {...account, timeZone: getDeviceTimeZone()});
}

export function logIn({email, password}) {
  return authenticate('/auth/login', {email, password});
}

export function sendMagicLink(email) {
  return apiClient.post('/auth/magic', {email});
}

export function verifyMagicLink(token) {
  return authenticate('/auth/magic/verify', {token});
}

/** Revokes the token if the server can be reached, and signs out of this phone either way. */
export async function logOut() {
  await Promise.allSettled([
    apiClient.post('/auth/logout', undefined, {timeout: LOGOUT_TIMEOUT_MS}),
  ]);
  await signOut();
}

export function logOutOtherDevices() {
  return apiClient.post('/auth/logout-others');
}

export function fetchAccountExport() {
  return apiClient.get('/me/export');
}

export async function deleteAccount() {
  await apiClient.delete('/me');
  await signOut();
}

export function useCurrentUser() {
  return useQuery({queryKey: CURRENT_USER_KEY, queryFn: () => apiClient.get('/me')});
}

export function useUpdateCurrentUser() {
  return useApiMutation(changes => apiClient.patch('/me', changes), [CURRENT_USER_KEY]);
}

export function useSetPassword() {
  return useApiMutation(passwords => apiClient.put('/me/password', passwords), [CURRENT_USER_KEY]);
}
