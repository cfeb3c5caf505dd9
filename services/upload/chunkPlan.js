import {RECORDING_BYTES_PER_SECOND} from '../../constants/videoLimits';

/** @import {Upload} from './uploadStore' */

const MAX_CHUNK_BYTES = 8 * 1024 ** 2;

/** The chunk size of each session kind. A 10-second live file fits in one chunk. */
export const CHUNK_BYTES_BY_KIND = {
  upload: MAX_CHUNK_BYTES,
  record: 10 * RECORDING_BYTES_PER_SECOND,
  live: MAX_CHUNK_BYTES,
};

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Splits the files of `upload` into byte ranges. A chunk's index in the result is its number.
 * @param {Upload} upload
 */
export function listChunks({files, chunkBytes}) {
  return files.flatMap(({sizeBytes}, fileIndex) =>
    Array.from({length: Math.ceil(sizeBytes / chunkBytes)}, (_, indexInFile) => {
      const offset = indexInFile * chunkBytes;
      const length = Math.min(chunkBytes, sizeBytes - offset);
      return {fileIndex, offset, length, isFileEnd: offset + length === sizeBytes};
    }),
  );
}

/** Returns the first chunk that the server has not acknowledged, or undefined. */
export function getNextChunk(upload) {
  return listChunks(upload)[upload.sentChunkCount];
}

export function getSentBytes(upload) {
  const sentChunks = listChunks(upload).slice(0, upload.sentChunkCount);
  return sumValues(sentChunks.map(chunk => chunk.length));
}

/** Returns the files that still have an unacknowledged chunk. */
export function listUnsentFiles(upload) {
  const chunk = getNextChunk(upload);
  return chunk ? upload.files.slice(chunk.fileIndex) : [];
}

export function getTotalBytes(files) {
  return sumValues(files.map(file => file.sizeBytes));
}

/** A file of unknown duration counts as 0. */
export function getTotalDurationMs(files) {
  return sumValues(files.map(file => file.durationMs ?? 0));
}
