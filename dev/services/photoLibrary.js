import {sharing} from './sharing';

// Browsers have no photo library, so the file is downloaded.
export const photoLibrary = {
  requestPermission: async () => !globalThis.deniedPermissions?.includes('photos'),

  async saveFile(url, {signal}) {
    const response = await fetch(url, {signal});
    if (!response.ok) {
      throw new Error(`The download returned status ${response.status}`);
    }
    const content = await response.blob();
    const fileName = new URL(url).pathname.split('/').at(-1);
    await sharing.shareFile({fileName, mimeType: content.type, content});
  },
};
