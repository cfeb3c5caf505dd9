const KEY_PREFIX = 'query:';
const SAVE_DELAY_MS = 500;
// An unchanged response is written again this often, so that it does not expire while in use.
const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

// On Android, AsyncStorage holds 6 MB, which the upload queue shares, and cannot read a value over 2 MB.
const MAX_VALUE_BYTES = 1900000;
// Small responses have a budget of their own, so that rally lists never evict Home or the Library.
const MAX_SMALL_VALUE_BYTES = 100000;
const BUDGET_BYTES = {small: 1000000, large: 3600000};

const getKey = query => KEY_PREFIX + query.queryHash;

function serializeQuery({state, ...query}) {
  const failure = {error: null, fetchFailureReason: null, fetchFailureCount: 0};
  return JSON.stringify({...query, state: {...state, ...failure, status: 'success'}});
}

/**
 * Creates a React Query persister that keeps each query under a key of its own in `storage`
 * (AsyncStorage). It writes only what changed, and keeps the most recently loaded queries that fit.
 */
export function createQueryPersister(storage, maxAgeMs) {
  /** By key, the state that `storage` holds. */
  const storedStates = new Map();
  /** By key, `{data, byteCount}` of the last save. */
  let sizes = new Map();
  let pendingQueries = [];
  let saveTimer = null;
  let removalCount = 0;
  let lastOperation = Promise.resolve();

  // Operations run in order, so no write can follow the removal that it preceded.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  const isCurrent = query => Date.now() - query.state.dataUpdatedAt < maxAgeMs;
  const listKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));

  function measureQuery(query) {
    const {data} = query.state;
    const size = sizes.get(getKey(query));
    return size?.data === data
      ? size
      : {data, byteCount: new TextEncoder().encode(serializeQuery(query)).length};
  }

  function selectQueries(queries) {
    sizes = new Map(queries.map(query => [getKey(query), measureQuery(query)]));
    const remainingBytes = {...BUDGET_BYTES};
    const selected = [];
    queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
    for (const query of queries) {
      const {byteCount} = sizes.get(getKey(query));
      const budget = byteCount <= MAX_SMALL_VALUE_BYTES ? 'small' : 'large';
      if (byteCount <= Math.min(MAX_VALUE_BYTES, remainingBytes[budget])) {
        remainingBytes[budget] -= byteCount;
        selected.push(query);
      }
    }
    return selected;
  }

  function needsWrite(query) {
    const stored = storedStates.get(getKey(query));
    return (
      stored?.data !== query.state.data ||
      query.state.dataUpdatedAt - stored.dataUpdatedAt > RENEWAL_INTERVAL_MS
    );
  }

  async function saveQueries() {
    const selected = selectQueries(pendingQueries.filter(isCurrent));
    const selectedKeys = new Set(selected.map(getKey));
    for (const key of storedStates.keys()) {
      if (!selectedKeys.has(key)) {
        await storage.removeItem(key);
        storedStates.delete(key);
      }
    }
    for (const query of selected.filter(needsWrite)) {
      await storage.setItem(getKey(query), serializeQuery(query));
      storedStates.set(getKey(query), query.state);
    }
  }

  async function loadQueries() {
    const entries = await storage.multiGet(await listKeys());
    const queries = entries.map(([, json]) => JSON.parse(json));
    queries.forEach(query => storedStates.set(getKey(query), query.state));
    return queries.filter(isCurrent);
  }

  async function removeQueries() {
    storedStates.clear();
    await Promise.all((await listKeys()).map(key => storage.removeItem(key)));
  }

  return {
    persistClient({clientState}) {
      pendingQueries = clientState.queries;
      saveTimer ??= setTimeout(() => {
        saveTimer = null;
        // On a full phone the write fails, and the next save repeats it.
        enqueueOperation(saveQueries).catch(() => {});
      }, SAVE_DELAY_MS);
    },

    async restoreClient() {
      const initialRemovalCount = removalCount;
      const queries = await enqueueOperation(loadQueries);
      return removalCount === initialRemovalCount
        ? {buster: '', timestamp: Date.now(), clientState: {mutations: [], queries}}
        : undefined;
    },

    removeClient() {
      removalCount++;
      pendingQueries = [];
      return enqueueOperation(removeQueries);
    },
  };
}
