import {describeMatchStatus} from '../../../components/Library/describeMatchStatus';

const UPLOAD = {status: 'queued', progress: 0.38, sizeText: '0.8 of 2.1 GB'};

test('this phone’s upload overrides the server’s status', () => {
  expect(describeMatchStatus({status: 'scheduled'}, UPLOAD)).toEqual({
    status: 'queued',
    progress: 0.38,
    detail: '0.8 of 2.1 GB',
  });
});

test('a live match stays live while its chunks upload', () => {
  expect(describeMatchStatus({status: 'live'}, UPLOAD)).toEqual({status: 'live'});
});

test('processing gives its progress and remaining time', () => {
  const match = {status: 'processing', progress: 0.64, remainingSec: 350};

  expect(describeMatchStatus(match)).toEqual({
    status: 'processing',
    progress: 0.64,
    detail: '6 min left',
  });
});

test('another phone’s recording has no progress, because its size is unknown', () => {
  const match = {status: 'uploading', byteCount: 50 * 1024 ** 2, expectedByteCount: null};

  expect(describeMatchStatus(match)).toEqual({status: 'uploading', detail: '50 MB'});
});
