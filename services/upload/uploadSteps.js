import {apiClient} from '../api/client';
import {ApiError, toApiError} from '../api/errors';
import {measureClockOffset} from '../api/serverClock';
import * as sessions from '../api/sessions';
import {
  getNextChunk,
  getSentBytes,
  getTotalBytes,
  getTotalDurationMs,
  listChunks,
  listUnsentFiles,
} from './chunkPlan';

/** Returns the name of the request that `upload` needs next, or null while it waits for video. */
export function getNextStep(upload) {
  if (upload.state === 'cancelled') {
    return 'deleteSession';
  }
  // A session announces its stream and replaces an empty one, so framing the court creates none.
  if (upload.state === 'idle' && !upload.isScorerCodeRequested) {
    return null;
  }
  if (!upload.isMatchCreated) {
    return 'createMatch';
  }
  if (!upload.session) {
    return 'createSession';
  }
  if (upload.session.state !== upload.state) {
    return 'reportState';
  }
  if (getNextChunk(upload)) {
    return 'sendChunk';
  }
  return upload.state === 'ended' ? 'finishSession' : null;
}

/** Whether `error` may clear without the user. A 401 clears when they sign in again. */
export function isRetryable(error) {
  return error.isTransient || error.status === 401;
}

function toSessionBody({id, kind, state, files}) {
  if (kind === 'upload') {
    const durationMs = Math.round(getTotalDurationMs(files));
    return {id, kind, byteCount: getTotalBytes(files), durationMs};
  }
  return state === 'idle' ? {id, kind} : {id, kind, state};
}

async function ignoreRefusal(request) {
  try {
    await request;
  } catch (error) {
    if (isRetryable(error)) {
      throw error;
    }
  }
}

/** A session that remains is another phone's, or one whose video has reached the Library. */
async function deleteMatchWithoutSession(matchId) {
  const match = await apiClient.get(`/matches/${matchId}`);
  if (match.sessionId === null) {
    await apiClient.delete(`/matches/${matchId}`);
  }
}

/**
 * Creates the steps that `getNextStep` names. Each is idempotent, so a step whose result was not
 * stored before a force-close is repeated. `onMatchChange` follows a change to a match's status.
 */
export function createUploadSteps({store, uploadFiles, onMatchChange}) {
  // Uploads whose sentChunkCount the server has confirmed since the launch or the last failure.
  const reconciledIds = new Set();

  async function acknowledgeChunks(upload, sentChunkCount) {
    const countSentFiles = version => upload.files.length - listUnsentFiles(version).length;
    const sentFileCount = countSentFiles({...upload, sentChunkCount});
    await store.updateUpload(upload.id, {sentChunkCount});
    for (let fileIndex = countSentFiles(upload); fileIndex < sentFileCount; fileIndex++) {
      await uploadFiles.removeFile(upload.id, fileIndex);
    }
  }

  async function transferChunk(upload, {signal, onProgress}) {
    const {fileIndex, offset, length, isFileEnd} = getNextChunk(upload);
    if ((await uploadFiles.getFileSize(upload.id, fileIndex)) < offset + length) {
      const message = 'Part of this video is no longer on this phone.';
      throw new ApiError({code: 'file_missing', status: 410, message});
    }
    const {capturedAt} = upload.files[fileIndex];
    const request = sessions.createChunkRequest(upload.id, upload.sentChunkCount, {
      fileIndex,
      isFileEnd,
      capturedAt: capturedAt && new Date(capturedAt + upload.session.clockOffsetMs).toISOString(),
    });
    const acknowledgedBytes = getSentBytes(upload);
    const response = await uploadFiles
      .sendRange(upload.id, fileIndex, {
        ...request,
        offset,
        length,
        signal,
        onProgress: rangeBytes => onProgress(acknowledgedBytes + rangeBytes),
      })
      .catch(error => Promise.reject(toApiError(error)));
    if (sessions.parseChunkResponse(response).byteCount !== length) {
      throw new ApiError({code: 'network', message: 'Part of the video did not arrive.'});
    }
  }

  return {
    async createMatch(upload) {
      await apiClient.post('/matches', upload.match);
      await store.updateUpload(upload.id, {isMatchCreated: true});
    },

    async createSession(upload) {
      const {response, clockOffsetMs} = await measureClockOffset(() =>
        sessions.createSession(upload.match.id, toSessionBody(upload)),
      );
      const session = {state: upload.state, scorerToken: response.scorerToken, clockOffsetMs};
      await store.updateUpload(upload.id, {session});
      onMatchChange();
    },

    async reportState({id, state, session}) {
      // The state only informs viewers, so a refusal must not hold back the video.
      await ignoreRefusal(sessions.setSessionState(id, state));
      await store.updateUpload(id, {session: {...session, state}});
      onMatchChange();
    },

    async sendChunk(upload, transferOptions) {
      const isReconciled = reconciledIds.delete(upload.id);
      let storedChunkCount = isReconciled
        ? upload.sentChunkCount
        : (await sessions.getSession(upload.id)).chunkCount;
      if (storedChunkCount === upload.sentChunkCount) {
        await transferChunk(upload, transferOptions);
        storedChunkCount++;
      }
      await acknowledgeChunks(upload, storedChunkCount);
      reconciledIds.add(upload.id);
    },

    async finishSession(upload) {
      await sessions.finishSession(upload.id, listChunks(upload).length);
      await uploadFiles.removeAllFiles(upload.id);
      // Screens show the refreshed match as soon as its upload is gone.
      await onMatchChange();
      await store.removeUpload(upload.id);
    },

    async deleteSession({id, match, isNewMatch}) {
      await uploadFiles.removeAllFiles(id);
      await ignoreRefusal(sessions.deleteSession(id));
      if (isNewMatch) {
        await ignoreRefusal(deleteMatchWithoutSession(match.id));
      }
      await store.removeUpload(id);
      onMatchChange();
    },
  };
}
