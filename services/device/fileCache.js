import {Directory, File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';

const getDirectory = () => new Directory(Paths.cache, 'exports');

/** Returns the File at which to write something of the user's, so that signing out removes it. */
export function getCacheFile(fileName) {
  const directory = getDirectory();
  directory.create({idempotent: true});
  return new File(directory, fileName);
}

export const fileCache = {
  /** Removes every downloaded picture and exported file. */
  async removeAllFiles() {
    const directory = getDirectory();
    if (directory.exists) {
      directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
