import {File} from 'expo-file-system';

import {uploadFiles} from '../../../services/device/uploadFiles';

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    FileMode: {ReadOnly: 'r'},
    Paths: {document: 'documents', cache: 'cache'},
  };
});

const FILE_BYTES = 4 * 1024 ** 3;
const STORED_FILE = {uri: 'documents/uploads/upload/0.video'};
const native = File.prototype;
let handle;

beforeEach(() => {
  handle = {readBytes: jest.fn(async () => 'range'), close: jest.fn()};
  for (const name of ['create', 'copy', 'move', 'write', 'upload', 'delete']) {
    native[name] = jest.fn();
  }
  Object.assign(native, {exists: true, size: FILE_BYTES, open: () => handle});
});

const sendRange = (offset, length) =>
  uploadFiles.sendRange('upload', 0, {offset, length, url: 'https://api.test'});

test("moves the app's own copy of a video out of the cache", async () => {
  await uploadFiles.importFile('upload', 0, 'file:///cache/Camera/a.mov');
  expect(native.move).toHaveBeenCalledWith(STORED_FILE, {overwrite: true});
});

test("copies the user's original and never moves it", async () => {
  await uploadFiles.importFile('upload', 0, 'content://downloads/7');
  expect(native.copy).toHaveBeenCalledWith(STORED_FILE, {overwrite: true});
  expect(native.move).not.toHaveBeenCalled();
});

test('reads only the requested range of a large file', async () => {
  await sendRange(FILE_BYTES - 8, 8);
  expect(handle.offset).toBe(FILE_BYTES - 8);
  expect(handle.readBytes.mock.calls).toEqual([[8]]);
  expect(native.upload.mock.contexts).toEqual([{uri: 'cache/upload-range'}]);
});

test('closes the file when a range cannot be written', async () => {
  native.write.mockRejectedValue(new Error('disk full'));
  await expect(sendRange(0, 8)).rejects.toThrow('disk full');
  expect(handle.close).toHaveBeenCalled();
});

test('sends a one-chunk file without copying it', async () => {
  await sendRange(0, FILE_BYTES);
  expect(native.upload.mock.contexts).toEqual([STORED_FILE]);
});

test('lists the camera files oldest first', async () => {
  native.list = () => [
    {uri: 'newer', lastModified: 2},
    {uri: 'older', lastModified: 1},
  ];
  expect(await uploadFiles.listCameraFiles()).toEqual(['older', 'newer']);
});
