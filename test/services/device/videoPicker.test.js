import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';

import {videoPicker} from '../../../services/device/videoPicker';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-image-picker', () => ({launchImageLibraryAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({size: 3e9, exists: true, delete: jest.fn()})),
}));

test('a video from the photo library has its size and duration', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{uri: 'file:///a', fileName: null, duration: 5000}],
  });
  expect(await videoPicker.pickFromPhotos()).toEqual([
    {uri: 'file:///a', name: 'Video 1', sizeBytes: 3e9, durationMs: 5000},
  ]);
});

test('the document picker makes no second copy', async () => {
  getDocumentAsync.mockResolvedValue({assets: [{uri: 'content://a', name: 'set1.mp4'}]});
  expect(await videoPicker.pickFromFiles()).toMatchObject([{name: 'set1.mp4', sizeBytes: 3e9}]);
  expect(getDocumentAsync.mock.lastCall).toMatchObject([{copyToCacheDirectory: false}]);
});

test('a cancelled picker yields no videos', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
  expect(await videoPicker.pickFromPhotos()).toEqual([]);
});

test('a picker’s copy is deleted', async () => {
  await videoPicker.removeCopies([{uri: 'file:///a'}]);
  expect(File.mock.results.at(-1).value.delete).toHaveBeenCalled();
});

test('the user’s original is never deleted', async () => {
  await videoPicker.removeCopies([{uri: 'content://original'}]);
  expect(File).not.toHaveBeenCalledWith('content://original');
});
