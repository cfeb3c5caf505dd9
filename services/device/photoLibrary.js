import {File} from 'expo-file-system';
import {Asset, requestPermissionsAsync} from 'expo-media-library';

import {getCacheFile} from './fileCache';

const IS_WRITE_ONLY = true;

export const photoLibrary = {
  /** Resolves with whether the app may add to the library. It never asks to read it. */
  async requestPermission() {
    const {granted} = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    return granted;
  },

  /** Adds the picture or video at `url`. `onProgress` receives 0–1, and `signal` cancels. */
  async saveFile(url, {signal, onProgress}) {
    // The library tells a picture from a video by the file's extension.
    const file = getCacheFile(new URL(url).pathname.split('/').at(-1));
    try {
      await File.downloadFileAsync(url, file, {
        idempotent: true,
        signal,
        onProgress: ({bytesWritten, totalBytes}) => onProgress(bytesWritten / totalBytes),
      });
      await Asset.create(file.uri);
    } finally {
      if (file.exists) {
        file.delete();
      }
    }
  },
};
