import {randomUUID} from 'expo-crypto';

import {RECORDING_BYTES_PER_SECOND} from '../../constants/videoLimits';
import {CHUNK_BYTES_BY_KIND, listUnsentFiles} from './chunkPlan';
import {startUploadScheduler} from './uploadScheduler';
import {createUploadSteps} from './uploadSteps';
import {createUploadStore} from './uploadStore';

/** Estimates the timing of a file that the camera never reported, as the next file of `upload`. */
function estimateTiming({files, resumedAt}, sizeBytes) {
  const previousFile = files.at(-1);
  const previousEnd = previousFile ? previousFile.capturedAt + previousFile.durationMs : 0;
  return {
    capturedAt: Math.max(previousEnd, resumedAt),
    durationMs: Math.round((1000 * sizeBytes) / RECORDING_BYTES_PER_SECOND),
  };
}

/** Returns the changes that send the files still on this phone to a copy of the upload's match. */
function retargetToNewMatch(upload) {
  const unsentFiles = listUnsentFiles(upload);
  return {
    match: {...upload.match, id: randomUUID()},
    isNewMatch: true,
    isMatchCreated: false,
    session: null,
    sentChunkCount: 0,
    // An emptied entry has no chunks, and keeps the indexes of the stored files after it.
    files: upload.files.map(file => (unsentFiles.includes(file) ? file : {...file, sizeBytes: 0})),
  };
}

/**
 * Creates the on-disk queue that carries picked files, recordings and live chunks to the server.
 * It sends nothing before `start`, and only the uploads of the user given to `setConditions`.
 */
export function createUploadQueue({
  storage,
  uploadFiles,
  onMatchChange,
  chunkBytesByKind = CHUNK_BYTES_BY_KIND,
}) {
  const store = createUploadStore(storage);
  const steps = createUploadSteps({store, uploadFiles, onMatchChange});
  let stopScheduler;

  /** Adds an upload without files and returns it. A `match` without an id is a new match. */
  async function openUpload({kind, match, teamName}) {
    const isNewMatch = !match.id;
    const upload = {
      id: randomUUID(),
      userId: store.getState().userId,
      createdAt: Date.now(),
      kind,
      match: isNewMatch ? {...match, id: randomUUID()} : match,
      teamName,
      isNewMatch,
      isMatchCreated: !isNewMatch,
      session: null,
      state: 'idle',
      isScorerCodeRequested: false,
      isMuted: false,
      resumedAt: null,
      files: [],
      chunkBytes: chunkBytesByKind[kind],
      sentChunkCount: 0,
      isPaused: false,
      failure: null,
    };
    await store.addUpload(upload);
    return upload;
  }

  /** Lists the stored file that follows the upload's last listed one, unless it is absent or empty. */
  async function registerStoredFile(uploadId, timing) {
    const upload = store.getUpload(uploadId);
    const sizeBytes = await uploadFiles.getFileSize(uploadId, upload.files.length);
    if (sizeBytes > 0) {
      const file = {sizeBytes, ...(timing ?? estimateTiming(upload, sizeBytes))};
      await store.updateUpload(uploadId, {files: [...upload.files, file]});
    }
  }

  /**
   * Takes over the video at `uri` as the upload's next file. `timing` is `{capturedAt, durationMs}`.
   * Calls for one upload must not overlap.
   */
  async function appendFile(uploadId, uri, timing) {
    await uploadFiles.importFile(uploadId, store.getUpload(uploadId).files.length, uri);
    await registerStoredFile(uploadId, timing);
  }

  /** Appends every file that the camera wrote but that a failure or force-close left unlisted. */
  async function recoverCameraFiles(uploadId) {
    await registerStoredFile(uploadId);
    for (const uri of await uploadFiles.listCameraFiles()) {
      await appendFile(uploadId, uri);
    }
  }

  /** Deletes the upload's video from this phone now, and from the server when it is reachable. */
  async function cancelUpload(uploadId) {
    await store.updateUpload(uploadId, {state: 'cancelled', isPaused: false, failure: null});
    await uploadFiles.removeAllFiles(uploadId);
  }

  /** Marks the upload's list of files as complete. An upload without files is cancelled. */
  function endUpload(uploadId) {
    return store.getUpload(uploadId).files.length > 0
      ? store.updateUpload(uploadId, {state: 'ended'})
      : cancelUpload(uploadId);
  }

  async function interruptCapture(uploadId) {
    await recoverCameraFiles(uploadId);
    await store.updateUpload(uploadId, {state: 'interrupted'});
  }

  async function recoverUpload({id, state}) {
    if (state === 'capturing') {
      await interruptCapture(id);
    }
    // An idle upload holds no camera file, and the originals of picked files remain.
    if (state === 'idle' || store.getUpload(id).files.length === 0) {
      await cancelUpload(id);
    }
  }

  return {
    store,
    openUpload,
    appendFile,
    interruptCapture,
    cancelUpload,
    setWifiOnly: store.setWifiOnly,

    /** Loads the stored uploads. One that was capturing recovers its open file and is interrupted. */
    async start() {
      stopScheduler = startUploadScheduler(store, steps);
      await store.loadUploads();
      try {
        await Promise.all(store.getState().uploads.map(recoverUpload));
      } finally {
        store.setState({isRestored: true});
      }
    },

    stop: () => stopScheduler(),

    /** Takes any of `userId`, `isOnline`, `isWifi` and `isForeground`. */
    setConditions: conditions => store.setState(conditions),

    /** Queues the picked `videos`, in order, as the video of `match`. Returns the upload. */
    async addPickedVideos({match, teamName, videos}) {
      const upload = await openUpload({kind: 'upload', match, teamName});
      try {
        for (const {uri, durationMs} of videos) {
          await appendFile(upload.id, uri, {durationMs});
        }
      } catch (error) {
        await cancelUpload(upload.id);
        throw error;
      }
      await endUpload(upload.id);
      return upload;
    },

    async startCapture(uploadId) {
      // A failed recovery leaves its upload capturing, and its files must precede any new one.
      const unrecovered = store.getState().uploads.find(({state}) => state === 'capturing');
      if (unrecovered) {
        await interruptCapture(unrecovered.id);
      }
      await store.updateUpload(uploadId, {
        state: 'capturing',
        resumedAt: Date.now(),
        isPaused: false,
      });
    },

    async endCapture(uploadId) {
      await recoverCameraFiles(uploadId);
      await endUpload(uploadId);
    },

    /** Creates the session, which issues the scorer's token, without waiting for the capture. */
    requestScorerCode: uploadId => store.updateUpload(uploadId, {isScorerCodeRequested: true}),

    setMuted: (uploadId, isMuted) => store.updateUpload(uploadId, {isMuted}),

    pauseUpload: uploadId => store.updateUpload(uploadId, {isPaused: true}),

    /** Continues a paused or failed upload, as a new match when its own match is unavailable. */
    resumeUpload(uploadId) {
      const upload = store.getUpload(uploadId);
      const changes = upload.failure?.isMatchUnavailable ? retargetToNewMatch(upload) : {};
      return store.updateUpload(uploadId, {...changes, isPaused: false, failure: null});
    },
  };
}
