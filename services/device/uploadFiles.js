import {Directory, File, FileMode, Paths} from 'expo-file-system';

// Paths are rebuilt on each call, because iOS moves the app's container in an update.
const getDirectory = uploadId => new Directory(Paths.document, 'uploads', uploadId);
const getFile = (uploadId, fileIndex) => new File(getDirectory(uploadId), `${fileIndex}.video`);

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

// File.upload has no range option, and File.slice reads the whole file into memory.
async function writeRangeFile(file, offset, length) {
  const rangeFile = new File(Paths.cache, 'upload-range');
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    rangeFile.create({overwrite: true});
    await rangeFile.write(await handle.readBytes(length));
  } finally {
    handle.close();
  }
  return rangeFile;
}

/** The video files of the upload queue, kept where the system does not purge them. */
export const uploadFiles = {
  async importFile(uploadId, fileIndex, uri) {
    getDirectory(uploadId).create({intermediates: true, idempotent: true});
    const source = new File(uri);
    const destination = getFile(uploadId, fileIndex);
    // A content URI is the user's original, and its grant ends with the process. A file URI is
    // the camera's or a picker's own copy.
    if (uri.startsWith('content:')) {
      await source.copy(destination, {overwrite: true});
    } else {
      await source.move(destination, {overwrite: true});
    }
  },

  /** Resolves with 0 for a missing file. */
  async getFileSize(uploadId, fileIndex) {
    const file = getFile(uploadId, fileIndex);
    return file.exists ? file.size : 0;
  },

  /** Sends a byte range as a PUT body. Resolves with `{status, body}` for any HTTP status. */
  async sendRange(uploadId, fileIndex, {offset, length, url, headers, signal, onProgress}) {
    const file = getFile(uploadId, fileIndex);
    const body = length === file.size ? file : await writeRangeFile(file, offset, length);
    return body.upload(url, {
      httpMethod: 'PUT',
      // A background session defers requests and retries them for days without reporting.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({bytesSent}) => onProgress(bytesSent),
    });
  },

  removeFile: async (uploadId, fileIndex) => deleteIfExists(getFile(uploadId, fileIndex)),

  removeAllFiles: async uploadId => deleteIfExists(getDirectory(uploadId)),

  /** Resolves with the URIs in expo-camera's output directory, oldest first. */
  async listCameraFiles() {
    const directory = new Directory(Paths.cache, 'Camera');
    const files = directory.exists ? directory.list() : [];
    return files
      .sort((first, second) => first.lastModified - second.lastModified)
      .map(file => file.uri);
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
