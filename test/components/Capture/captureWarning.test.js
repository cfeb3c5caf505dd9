import {getCaptureWarning} from '../../../components/Capture/captureWarning';

const MEGABYTE = 1024 ** 2;
const HEALTHY_STREAM = {
  kind: 'live',
  state: 'capturing',
  health: {status: 'good', backlogMs: 0},
  remainingMs: 3600000,
  freeBytes: 40000 * MEGABYTE,
  batteryLevel: 0.8,
};
const OFFLINE = {status: 'offline', backlogMs: 60000};

test.each([
  [{}, undefined],
  [{freeBytes: null, batteryLevel: null}, undefined],
  [{health: OFFLINE}, 'No signal. Still recording.'],
  [{health: {status: 'weak'}}, 'Weak signal. Still recording.'],
  [{health: {status: 'weak'}, kind: 'record'}, undefined],
  [{batteryLevel: 0.12, health: OFFLINE}, 'Battery at 12%'],
  [{freeBytes: 600 * MEGABYTE}, 'Storage is low'],
  [{freeBytes: 50 * MEGABYTE, state: 'interrupted'}, 'Storage is full'],
  [{state: 'interrupted'}, 'Recording interrupted'],
  [{remainingMs: 300000}, '5 minutes left'],
])('%j warns: %s', (conditions, expected) => {
  expect(getCaptureWarning({...HEALTHY_STREAM, ...conditions})?.title).toBe(expected);
});
