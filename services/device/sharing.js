import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet with a file of `content`, which is a string or an ArrayBuffer. */
  async shareFile({fileName, mimeType, content}) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({overwrite: true});
    await file.write(content);
    await shareAsync(file.uri, {mimeType});
  },
};
