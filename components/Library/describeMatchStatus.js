import {formatBytes, formatSentBytes} from '../Common/formatting';

function formatRemainingTime(remainingSec) {
  if (remainingSec === null) {
    return '';
  }
  return remainingSec < 60 ? '<1 min left' : `${Math.round(remainingSec / 60)} min left`;
}

/**
 * Returns `{status, progress?, detail?}` for a match in a list. An `upload` from this phone's queue
 * takes precedence, because the server knows only the bytes that have arrived.
 */
export function describeMatchStatus(match, upload) {
  const {status, byteCount, expectedByteCount} = match;
  if (upload && status !== 'live') {
    return {
      status: upload.status,
      progress: upload.status === 'failed' ? undefined : upload.progress,
      detail: upload.sizeText,
    };
  }
  if (status === 'processing') {
    return {status, progress: match.progress, detail: formatRemainingTime(match.remainingSec)};
  }
  if (status === 'uploading') {
    return expectedByteCount
      ? {
          status,
          progress: byteCount / expectedByteCount,
          detail: formatSentBytes(byteCount, expectedByteCount),
        }
      : {status, detail: formatBytes(byteCount)};
  }
  return {status};
}
