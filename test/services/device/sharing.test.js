import {shareAsync} from 'expo-sharing';

import {sharing} from '../../../services/device/sharing';

const mockContents = new Map();

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(uri => mockContents.get(uri)),
}));
jest.mock('../../../services/device/fileCache', () => ({
  getCacheFile(fileName) {
    const uri = `file:///cache/${fileName}`;
    return {uri, create() {}, write: async content => mockContents.set(uri, await content)};
  },
}));

test('opens the share sheet once the file is written', async () => {
  await sharing.shareFile({fileName: 'sheet.csv', mimeType: 'text/csv', content: 'a,b'});

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/sheet.csv', {mimeType: 'text/csv'});
  expect(shareAsync).toHaveReturnedWith('a,b');
});
