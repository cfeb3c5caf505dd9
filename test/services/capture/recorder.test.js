import {MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS} from '../../../constants/videoLimits';
import {createRecorder} from '../../../services/capture/recorder';
import {createFakeCamera} from '../../fakes/camera';
import {createFakeLiveTransport} from '../../fakes/liveTransport';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startRecorder({kind = 'record', earlierTotals} = {}) {
  const camera = createFakeCamera();
  const transport = createFakeLiveTransport(earlierTotals);
  const recorder = createRecorder({kind, transport});
  recorder.start(camera);
  await flushPromises();
  return {camera, transport, recorder};
}

async function finishFile(camera, durationMs = 10000) {
  camera.advance(durationMs);
  camera.stop();
  await flushPromises();
}

const listDeliveredUris = transport => transport.deliveredFiles.map(file => file.uri);

test.each([
  ['live', 10],
  ['record', 120],
])('a %s session asks for files of %d seconds', async (kind, expected) => {
  const {camera} = await startRecorder({kind});
  expect(camera.maxDurations).toEqual([expected]);
});

test('restarts the camera before it hands over the finished file', async () => {
  const {camera, transport} = await startRecorder();
  const recordingStates = [];
  transport.sendChunk = async () => recordingStates.push(camera.isRecording());
  await finishFile(camera);
  expect(recordingStates).toEqual([true]);
});

test('keeps recording through a dropped connection', async () => {
  const {camera, transport} = await startRecorder({kind: 'live'});
  transport.dropConnection();
  await finishFile(camera);
  await finishFile(camera);
  transport.restoreConnection();
  expect(listDeliveredUris(transport)).toEqual(['camera/0', 'camera/1']);
});

test('the timer adds earlier, finished and open files', async () => {
  const {camera, recorder} = await startRecorder({
    earlierTotals: {durationMs: 60000, sizeBytes: 1},
  });
  await finishFile(camera, 9500);
  camera.advance(2000);
  expect(recorder.store.getState().durationMs).toBe(71500);
});

test('end delivers the open file and ends the session', async () => {
  const {transport, recorder} = await startRecorder();
  await recorder.end();
  expect(listDeliveredUris(transport)).toEqual(['camera/0']);
  expect(transport.state).toBe('ended');
});

test('repeats a stop that the starting camera ignored', async () => {
  const {camera, transport, recorder} = await startRecorder();
  jest.spyOn(camera, 'stop').mockImplementationOnce(() => {});
  const ending = recorder.end();
  camera.advance(500);
  await ending;
  expect(transport.state).toBe('ended');
});

test('an interruption delivers the open file', async () => {
  const {transport, recorder} = await startRecorder();
  recorder.interrupt();
  await flushPromises();
  expect(listDeliveredUris(transport)).toEqual(['camera/0']);
  expect(transport.state).toBe('interrupted');
});

test('a camera failure interrupts the session', async () => {
  const {camera, recorder} = await startRecorder();
  camera.fail();
  await flushPromises();
  expect(recorder.store.getState().state).toBe('interrupted');
});

test('a failure to save a file interrupts before a later file is sent', async () => {
  const {camera, transport} = await startRecorder();
  jest.spyOn(transport, 'sendChunk').mockRejectedValueOnce(new Error('disk full'));
  await finishFile(camera);
  expect(transport).toMatchObject({state: 'interrupted', deliveredFiles: []});
});

test.each([
  [45000, ['camera/0']],
  [5000, []],
])('a point %d ms into a file delivers %j', async (durationMs, expected) => {
  const {camera, transport, recorder} = await startRecorder();
  camera.advance(durationMs);
  recorder.cutFile();
  await flushPromises();
  expect(listDeliveredUris(transport)).toEqual(expected);
});

test.each([
  ['3 hours', MAX_VIDEO_DURATION_MS - 30000, 1],
  ['4 GB', 1000, MAX_VIDEO_BYTES - 10_000_000],
])('ends by itself just before %s', async (_, durationMs, sizeBytes) => {
  const {camera, recorder} = await startRecorder();
  camera.advance(durationMs, sizeBytes);
  await flushPromises();
  expect(recorder.store.getState().state).toBe('ended');
});
