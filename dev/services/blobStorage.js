// The preview's file system: blobs in the Cache API, which outlives a page reload.
const openCache = () => caches.open('files');
const toUrl = path => `/files/${path}`;

export async function writeBlob(path, blob) {
  await (await openCache()).put(toUrl(path), new Response(blob));
}

/** Resolves with undefined for a missing `path`. */
export async function readBlob(path) {
  return (await (await openCache()).match(toUrl(path)))?.blob();
}

export async function deleteBlob(path) {
  await (await openCache()).delete(toUrl(path));
}

/** Resolves with the paths under `directory`, in the order of writing. */
export async function listBlobs(directory) {
  const requests = await (await openCache()).keys();
  return requests
    .map(request => new URL(request.url).pathname.replace(toUrl(''), ''))
    .filter(path => path.startsWith(`${directory}/`));
}
