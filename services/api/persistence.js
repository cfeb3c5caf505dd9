import AsyncStorage from '@react-native-async-storage/async-storage';

import {isAccessLost} from './errors';
import {CACHE_MAX_AGE_MS} from './queryClient';
import {createQueryPersister} from './queryPersister';

/** Options of the offline cache. A query opts out with `meta: {isPersisted: false}`. */
export const persistOptions = {
  persister: createQueryPersister(AsyncStorage, CACHE_MAX_AGE_MS),
  dehydrateOptions: {
    // The default filter drops a query whose last refresh failed, although it still has data.
    shouldDehydrateQuery: ({state, meta}) =>
      state.data !== undefined && !isAccessLost(state.error) && meta?.isPersisted !== false,
  },
};
