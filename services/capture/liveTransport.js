import {getTotalBytes, getTotalDurationMs, listUnsentFiles} from '../upload/chunkPlan';

/**
 * Carries a camera's files to the server.
 * @typedef {object} LiveTransport
 * @property {() => Promise<{durationMs: number, sizeBytes: number}>} start
 *   Starts or resumes the session, and resolves with the totals of its earlier files.
 * @property {(file: {uri: string, capturedAt: number, durationMs: number}) => Promise<void>} sendChunk
 *   Resolves once the file is safe on this phone. It never waits for the network.
 * @property {(options: {isInterrupted: boolean}) => Promise<void>} stop
 * @property {(listener: (health: StreamHealth) => void) => () => void} onHealth
 *   Calls `listener` now and on each change, and returns the unsubscriber.
 */

/**
 * @typedef {object} StreamHealth
 * @property {'good'|'weak'|'offline'|'refused'} status
 * @property {number} backlogMs Duration of the finished files that the server does not have yet.
 */

// Two 10-second files may be waiting on a healthy link: one in flight and one just finished.
const WEAK_BACKLOG_MS = 25000;

function measureHealth(upload, {isOnline, backoffs}) {
  const backlogMs = getTotalDurationMs(listUnsentFiles(upload));
  const attemptCount = backoffs[upload.id]?.attemptCount ?? 0;
  if (upload.failure) {
    return {status: 'refused', backlogMs};
  }
  if (!isOnline || attemptCount > 1) {
    return {status: 'offline', backlogMs};
  }
  const isBehind = upload.kind === 'live' && backlogMs > WEAK_BACKLOG_MS;
  return {status: isBehind || attemptCount > 0 ? 'weak' : 'good', backlogMs};
}

/** @returns {LiveTransport} The transport of the upload `uploadId` in `queue`. */
export function createLiveTransport(queue, uploadId) {
  const {store} = queue;
  return {
    async start() {
      await queue.startCapture(uploadId);
      const {files} = store.getUpload(uploadId);
      return {durationMs: getTotalDurationMs(files), sizeBytes: getTotalBytes(files)};
    },

    sendChunk: ({uri, capturedAt, durationMs}) =>
      queue.appendFile(uploadId, uri, {capturedAt, durationMs}),

    stop: ({isInterrupted}) =>
      isInterrupted ? queue.interruptCapture(uploadId) : queue.endCapture(uploadId),

    onHealth(listener) {
      let previous;
      function reportChange() {
        const upload = store.getUpload(uploadId);
        const health = upload ? measureHealth(upload, store.getState()) : previous;
        if (health?.status !== previous?.status || health?.backlogMs !== previous?.backlogMs) {
          previous = health;
          listener(health);
        }
      }
      reportChange();
      return store.subscribe(reportChange);
    },
  };
}
