import {shareAsync} from 'expo-sharing';

import {getCacheFile} from './fileCache';

export const sharing = {
  /** Opens the share sheet with a file of `content`, which is a string or an ArrayBuffer. */
  async shareFile({fileName, mimeType, content}) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = getCacheFile(fileName);
    file.create({overwrite: true});
    await file.write(content);
    await shareAsync(file.uri, {mimeType});
  },
};
