import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';

import {CACHE_MAX_AGE_MS} from './queryClient';

// Android cannot read an AsyncStorage value of more than 2 MB.
const MAX_CACHE_CHARACTER_COUNT = 1800000;
const SAVE_INTERVAL_MS = 5000;

/** Serializes the most recently updated queries that fit in `maxCharacterCount`. */
export function serializeCache(cache, maxCharacterCount = MAX_CACHE_CHARACTER_COUNT) {
  const candidates = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCount = maxCharacterCount;
  for (const query of candidates) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCount) {
      queries.push(query);
      remainingCount -= characterCount;
    }
  }
  return JSON.stringify({...cache, clientState: {mutations: [], queries}});
}

/** Options of the offline cache. A query opts out with `meta: {isPersisted: false}`. */
export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    serialize: serializeCache,
    throttleTime: SAVE_INTERVAL_MS,
  }),
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: {
    // The default filter drops a query whose last refresh failed, although it still has data.
    shouldDehydrateQuery: query =>
      query.state.data !== undefined && query.meta?.isPersisted !== false,
  },
};
