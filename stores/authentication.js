import {create} from 'zustand';

import {persistOptions} from '../services/api/persistence';
import {queryClient} from '../services/api/queryClient';

const STORAGE_KEY = 'authentication';
const SIGNED_OUT = {token: null, userId: null};

export const useAuthenticationStore = create(() => ({
  ...SIGNED_OUT,
  isRestored: false,
  secureStore: null,
}));

/** Loads the stored session from `secureStore`, which also receives later changes. */
export async function restoreAuthentication(secureStore) {
  const session = JSON.parse(await secureStore.getItem(STORAGE_KEY));
  useAuthenticationStore.setState({...SIGNED_OUT, ...session, secureStore, isRestored: true});
}

async function clearCache() {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

/** Stores the result of a sign-up, login, magic link or password change. */
export async function signIn({token, user}) {
  const {secureStore, userId} = useAuthenticationStore.getState();
  if (userId && userId !== user.id) {
    await signOut();
  }
  const session = {token, userId: user.id};
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
  useAuthenticationStore.setState(session);
}

/** Removes the session and every cached response from the device. */
export async function signOut() {
  const {secureStore} = useAuthenticationStore.getState();
  useAuthenticationStore.setState(SIGNED_OUT);
  await Promise.all([secureStore.removeItem(STORAGE_KEY), clearCache()]);
}
