import {Image} from 'expo-image';

import {fileCache, getCacheFile} from '../../../services/device/fileCache';

jest.mock('expo-image', () => ({Image: {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()}}));
jest.mock('expo-file-system', () => {
  const directory = {
    create: () => (directory.exists = true),
    delete: () => (directory.exists = false),
  };
  return {
    Paths: {},
    Directory: jest.fn(() => directory),
    File: jest.fn(parentDirectory => ({parentDirectory})),
  };
});

test('removes the directory of exported files', async () => {
  const {parentDirectory} = getCacheFile('sheet.csv');
  expect(parentDirectory.exists).toBe(true);

  await fileCache.removeAllFiles();

  expect(parentDirectory.exists).toBe(false);
});

test('removes downloaded pictures', async () => {
  await fileCache.removeAllFiles();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
