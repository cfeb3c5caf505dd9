import {create} from 'zustand';

import {persistOptions} from '../services/api/persistence';
import {queryClient} from '../services/api/queryClient';

const STORAGE_KEY = 'authentication';
const SIGNED_OUT = {token: null, userId: null};

export const useAuthenticationStore = create(() => ({
  ...SIGNED_OUT,
  isRestored: false,
  /** Whether the server, and not the user, ended the last session. */
  hasExpired: false,
  secureStore: null,
}));

/** Loads the stored session from `secureStore`, which also receives later changes. */
export async function restoreAuthentication(secureStore) {
  // Android's keystore can lose its key. The user then signs in again.
  const session = JSON.parse(await secureStore.getItem(STORAGE_KEY).catch(() => null));
  useAuthenticationStore.setState({...SIGNED_OUT, ...session, secureStore, isRestored: true});
}

async function clearCache() {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

/** Stores the result of a sign-up, login or magic link. */
export async function signIn({token, user}) {
  const {secureStore, userId} = useAuthenticationStore.getState();
  if (userId !== user.id) {
    // Also when signed out: a force-close or a late response can leave the last user's data cached.
    useAuthenticationStore.setState(SIGNED_OUT);
    await clearCache();
  }
  const session = {token, userId: user.id};
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
  useAuthenticationStore.setState({...session, hasExpired: false});
}

/** Removes the session and every cached response from the device. */
export async function signOut({hasExpired = false} = {}) {
  const {secureStore} = useAuthenticationStore.getState();
  useAuthenticationStore.setState({...SIGNED_OUT, hasExpired});
  await Promise.all([secureStore.removeItem(STORAGE_KEY), clearCache()]);
}
