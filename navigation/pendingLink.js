import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'pendingLink';
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * Keeps the `route` of a link that was opened while signed out. It is stored on disk because the
 * system may close the app while the user fetches a sign-in link from their mail.
 */
export function savePendingLink({name, params}) {
  return AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({route: {name, params}, savedAt: Date.now()}),
  );
}

/** Removes and returns the saved route, or null when there is none from the last day. */
export async function takePendingLink() {
  const link = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  await AsyncStorage.removeItem(STORAGE_KEY);
  return link && Date.now() - link.savedAt < MAX_AGE_MS ? link.route : null;
}
