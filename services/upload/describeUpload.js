import {formatSentBytes} from '../../components/Common/formatting';
import {getSentBytes, getTotalBytes, getTotalDurationMs} from './chunkPlan';
import {getHoldReason} from './uploadScheduler';

const QUEUED_TEXTS = {
  offline: 'Waiting for a connection',
  wifi: 'Waiting for Wi-Fi',
  liveStream: 'Waiting for the live stream to end',
};

function describeStatus(upload, state) {
  const holdReason = getHoldReason(upload, state);
  if (holdReason === 'failed') {
    return {status: 'failed', statusText: upload.failure.message};
  }
  if (holdReason === 'paused' || !state.isForeground) {
    return {status: 'paused', statusText: 'Saved on this phone'};
  }
  if (holdReason) {
    return {status: 'queued', statusText: QUEUED_TEXTS[holdReason]};
  }
  if (state.backoffs[upload.id]?.isWaiting) {
    return {status: 'queued', statusText: 'Can’t reach the server. Trying again.'};
  }
  if (state.transfer?.uploadId === upload.id) {
    return {status: 'uploading', statusText: 'Keep Rallyline open until it finishes'};
  }
  if (upload.state === 'interrupted') {
    return {status: 'paused', statusText: 'This recording is not finished'};
  }
  return {status: 'queued', statusText: 'Waiting for its turn'};
}

/** Returns what screens show of `upload`, given the upload store's `state`. */
export function describeUpload(upload, state) {
  const inFlightBytes = state.transfer?.uploadId === upload.id ? state.transfer.sentBytes : 0;
  const totalBytes = getTotalBytes(upload.files);
  const sentBytes = Math.max(getSentBytes(upload), inFlightBytes);
  return {
    id: upload.id,
    kind: upload.kind,
    state: upload.state,
    matchId: upload.match.id,
    match: {...upload.match, teamName: upload.teamName},
    isMatchCreated: upload.isMatchCreated,
    isNewMatch: upload.isNewMatch,
    isPaused: upload.isPaused,
    isMuted: upload.isMuted,
    isMatchUnavailable: upload.failure?.isMatchUnavailable ?? false,
    scorerToken: upload.session?.scorerToken ?? null,
    durationMs: getTotalDurationMs(upload.files),
    sentBytes,
    totalBytes,
    progress: totalBytes > 0 ? sentBytes / totalBytes : 0,
    sizeText: formatSentBytes(sentBytes, totalBytes),
    ...describeStatus(upload, state),
  };
}
