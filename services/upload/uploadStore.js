import {createStore} from 'zustand';

/**
 * One session's video, from its first file until the server has all of it.
 * @typedef {object} Upload
 * @property {string} id The session's id.
 * @property {string} userId
 * @property {number} createdAt
 * @property {'upload'|'record'|'live'} kind
 * @property {object} match The body of `POST /matches`, with its id.
 * @property {string} teamName
 * @property {boolean} isNewMatch Whether this upload creates its match; cancelling then deletes it.
 * @property {boolean} isMatchCreated
 * @property {?{state: string, scorerToken: ?string, clockOffsetMs: number}} session The server's session, once created.
 * @property {'idle'|'capturing'|'interrupted'|'ended'|'cancelled'} state
 * @property {?number} resumedAt When `state` last became `capturing`.
 * @property {{sizeBytes: number, capturedAt?: number, durationMs?: number}[]} files
 * @property {number} chunkBytes
 * @property {number} sentChunkCount
 * @property {boolean} isPaused
 * @property {?{message: string, isMatchUnavailable: boolean}} failure A refusal that waits for the user.
 */

const UPLOAD_KEY_PREFIX = 'upload:';
const WIFI_ONLY_KEY = 'uploadsAreWifiOnly';

/**
 * Creates the zustand store of every user's uploads. A change is visible at once, and its promise
 * resolves when `storage` (AsyncStorage) holds it.
 */
export function createUploadStore(storage) {
  const store = createStore(() => ({
    /** @type {Upload[]} */
    uploads: [],
    isWifiOnly: false,
    isRestored: false,
    // The remaining fields are not persisted.
    userId: null,
    isOnline: false,
    isWifi: false,
    isForeground: true,
    /** The request in flight: `{uploadId, sentBytes}`, counted over the whole upload. */
    transfer: null,
    /** By upload id, `{attemptCount, isWaiting}` after a transient failure. */
    backoffs: {},
  }));

  const getUpload = uploadId => store.getState().uploads.find(({id}) => id === uploadId);
  const persistUpload = upload =>
    storage.setItem(UPLOAD_KEY_PREFIX + upload.id, JSON.stringify(upload));

  return {
    ...store,
    getUpload,

    async loadUploads() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(UPLOAD_KEY_PREFIX));
      const uploads = (await storage.multiGet(keys)).map(([, json]) => JSON.parse(json));
      store.setState({
        uploads: uploads.sort((first, second) => first.createdAt - second.createdAt),
        isWifiOnly: (await storage.getItem(WIFI_ONLY_KEY)) === 'true',
      });
    },

    async addUpload(upload) {
      await persistUpload(upload);
      store.setState(({uploads}) => ({uploads: [...uploads, upload]}));
    },

    async updateUpload(uploadId, changes) {
      const current = getUpload(uploadId);
      if (!current) {
        return;
      }
      const updated = {...current, ...changes};
      const persistence = persistUpload(updated);
      store.setState(({uploads}) => ({
        uploads: uploads.map(upload => (upload === current ? updated : upload)),
      }));
      await persistence;
    },

    async removeUpload(uploadId) {
      store.setState(({uploads}) => ({uploads: uploads.filter(({id}) => id !== uploadId)}));
      await storage.removeItem(UPLOAD_KEY_PREFIX + uploadId);
    },

    async setWifiOnly(isWifiOnly) {
      store.setState({isWifiOnly});
      await storage.setItem(WIFI_ONLY_KEY, String(isWifiOnly));
    },
  };
}
