import {deleteBlob, listBlobs, readBlob, writeBlob} from './blobStorage';

const FREE_BYTES = 41 * 1024 ** 3;

const getPath = (uploadId, fileIndex) => `uploads/${uploadId}/${fileIndex}`;

export const uploadFiles = {
  async importFile(uploadId, fileIndex, uri) {
    await writeBlob(getPath(uploadId, fileIndex), await readBlob(uri));
    await deleteBlob(uri);
  },

  async getFileSize(uploadId, fileIndex) {
    return (await readBlob(getPath(uploadId, fileIndex)))?.size ?? 0;
  },

  async sendRange(uploadId, fileIndex, {offset, length, url, headers, signal}) {
    const body = (await readBlob(getPath(uploadId, fileIndex))).slice(offset, offset + length);
    const response = await fetch(url, {method: 'PUT', headers, body, signal});
    return {status: response.status, body: await response.text()};
  },

  removeFile: (uploadId, fileIndex) => deleteBlob(getPath(uploadId, fileIndex)),

  async removeAllFiles(uploadId) {
    await Promise.all((await listBlobs(`uploads/${uploadId}`)).map(deleteBlob));
  },

  listCameraFiles: () => listBlobs('camera'),

  // Tests set window.freeBytes to see the low-storage warning.
  getFreeBytes: async () => window.freeBytes ?? FREE_BYTES,
};
