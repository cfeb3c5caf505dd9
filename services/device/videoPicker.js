import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';

/** Both pickers resolve with `[{uri, name, sizeBytes, durationMs}]`, which is empty when cancelled. */
export const videoPicker = {
  async pickFromPhotos() {
    const {assets} = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      allowsMultipleSelection: true,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map((asset, index) => ({
      uri: asset.uri,
      name: asset.fileName ?? `Video ${index + 1}`,
      sizeBytes: new File(asset.uri).size,
      durationMs: asset.duration ?? null,
    }));
  },

  async pickFromFiles() {
    const {assets} = await getDocumentAsync({
      type: 'video/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(asset => ({
      uri: asset.uri,
      name: asset.name,
      sizeBytes: new File(asset.uri).size,
      durationMs: null,
    }));
  },

  /** Deletes the copies that a picker made of `videos`. A content URI is the user's original. */
  async removeCopies(videos) {
    videos
      .filter(({uri}) => !uri.startsWith('content:'))
      .map(({uri}) => new File(uri))
      .filter(file => file.exists)
      .forEach(file => file.delete());
  },
};
