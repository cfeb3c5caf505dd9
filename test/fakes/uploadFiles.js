/**
 * Creates an in-memory `uploadFiles` service. `disk` maps paths to Buffers, and
 * `sendRequest({method, url, headers, body, signal})` carries its uploads.
 */
export function createFakeUploadFiles({disk = new Map(), sendRequest} = {}) {
  const getPath = (uploadId, fileIndex) => `uploads/${uploadId}/${fileIndex}`;
  const listPaths = directory => [...disk.keys()].filter(path => path.startsWith(`${directory}/`));
  return {
    disk,
    async importFile(uploadId, fileIndex, uri) {
      if (!disk.has(uri)) {
        throw new Error(`uri ${uri} does not exist`);
      }
      disk.set(getPath(uploadId, fileIndex), disk.get(uri));
      disk.delete(uri);
    },
    getFileSize: async (uploadId, fileIndex) => disk.get(getPath(uploadId, fileIndex))?.length ?? 0,
    async sendRange(uploadId, fileIndex, {offset, length, url, headers, signal}) {
      const body = disk.get(getPath(uploadId, fileIndex)).subarray(offset, offset + length);
      const response = await sendRequest({method: 'PUT', url, headers, body, signal});
      return {status: response.status, body: response.text ?? JSON.stringify(response.body)};
    },
    removeFile: async (uploadId, fileIndex) => disk.delete(getPath(uploadId, fileIndex)),
    async removeAllFiles(uploadId) {
      listPaths(`uploads/${uploadId}`).forEach(path => disk.delete(path));
    },
    listCameraFiles: async () => listPaths('camera'),
    getFreeBytes: async () => 41 * 1024 ** 3,
  };
}
