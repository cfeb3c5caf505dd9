import {Asset, requestPermissionsAsync} from 'expo-media-library';

import {photoLibrary} from '../../../services/device/photoLibrary';

const CARD_URL = 'https://example.com/stat-cards/token/card.jpg?matchId=1';
const mockFileUris = new Set();

jest.mock('expo-media-library', () => ({
  Asset: {create: jest.fn()},
  requestPermissionsAsync: jest.fn(async () => ({granted: true})),
}));
jest.mock('expo-file-system', () => ({
  File: {downloadFileAsync: async (url, file) => mockFileUris.add(file.uri)},
}));
jest.mock('../../../services/device/fileCache', () => ({
  getCacheFile: fileName => ({
    uri: `file:///cache/${fileName}`,
    get exists() {
      return mockFileUris.has(this.uri);
    },
    delete() {
      mockFileUris.delete(this.uri);
    },
  }),
}));

test('asks only to add to the library', async () => {
  await photoLibrary.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('adds the download under its own extension', async () => {
  await photoLibrary.saveFile(CARD_URL, {});

  expect(Asset.create).toHaveBeenCalledWith('file:///cache/card.jpg');
});

test('removes the download when the library refuses it', async () => {
  Asset.create.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(photoLibrary.saveFile(CARD_URL, {})).rejects.toThrow('No space');

  expect(mockFileUris.size).toBe(0);
});
