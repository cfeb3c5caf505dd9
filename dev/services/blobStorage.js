// The preview's file system: blobs by path in IndexedDB, which outlives a page reload.
const STORE_NAME = 'files';

const database = new Promise((resolve, reject) => {
  const request = indexedDB.open(STORE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

async function runTransaction(createRequest) {
  const transaction = (await database).transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export function writeBlob(path, blob) {
  return runTransaction(store => store.put(blob, path));
}

/** Resolves with undefined for a missing `path`. */
export function readBlob(path) {
  return runTransaction(store => store.get(path));
}

export function deleteBlob(path) {
  return runTransaction(store => store.delete(path));
}

/** Resolves with the paths under `directory`, sorted by name. */
export async function listBlobs(directory) {
  const paths = await runTransaction(store => store.getAllKeys());
  return paths.filter(path => path.startsWith(`${directory}/`));
}
