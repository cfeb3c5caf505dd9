import {describeUpload} from '../../../services/upload/describeUpload';
import {advanceTime, createSimulatedPhone, NEW_MATCH} from './simulatedPhone';

jest.mock('expo-crypto', () => require('node:crypto'));

let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createSimulatedPhone();
});

afterEach(() => phone.queue.stop());

const isChunk = (request, chunkIndex) => request.url.includes(`/chunks/${chunkIndex}?`);
const dropRequest = () => Promise.reject(new Error('connection reset'));
const waitForAbort = ({signal}) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));

function interceptChunk(chunkIndex, respond) {
  phone.routeRequest = (request, deliver) =>
    isChunk(request, chunkIndex) ? respond(request, deliver) : deliver();
}

function restoreNetwork() {
  phone.routeRequest = (request, deliver) => deliver();
}

function getDescription({id}) {
  const {store} = phone.queue;
  return describeUpload(store.getUpload(id), store.getState());
}

describe('sending', () => {
  test('sends several files in order, as ranges', async () => {
    await phone.launchApp();
    await phone.pickVideos(['first set', 'second']);
    expect(phone.listSentChunks()).toEqual(['firs', 't se', 't', 'seco', 'nd']);
  });

  test('marks the last chunk of each file', async () => {
    await phone.launchApp();
    const upload = await phone.pickVideos(['12345', '1234']);
    const actual = phone.server.sessions.get(upload.id).chunks.map(chunk => chunk.isFileEnd);
    expect(actual).toEqual([false, true, true]);
  });

  test('finishes the session, so the match goes from processing to ready', async () => {
    await phone.launchApp();
    const {match} = await phone.pickVideos(['video']);
    expect(phone.getMatchStatus(match.id)).toBe('processing');
    await advanceTime(3000);
    expect(phone.getMatchStatus(match.id)).toBe('ready');
  });

  test('leaves nothing on the phone after the upload', async () => {
    await phone.launchApp();
    await phone.pickVideos(['video']);
    const queue = await phone.launchApp();
    expect(queue.store.getState().uploads).toEqual([]);
    expect(phone.disk.size).toBe(0);
  });

  test('reports the acknowledged share as progress', async () => {
    await phone.launchApp();
    interceptChunk(1, waitForAbort);
    const upload = await phone.pickVideos(['0123456789']);
    expect(getDescription(upload)).toMatchObject({status: 'uploading', progress: 0.4});
  });

  test('creates the match when the network returns', async () => {
    const queue = await phone.launchApp({isOnline: false});
    const upload = await phone.pickVideos(['video']);
    expect(phone.server.matches.size).toBe(0);
    queue.setConditions({isOnline: true});
    await advanceTime();
    expect(phone.getMatchStatus(upload.match.id)).toBe('processing');
  });

  test('sends a live chunk ahead of an earlier upload', async () => {
    const queue = await phone.launchApp({isOnline: false});
    await phone.pickVideos(['file']);
    const stream = await queue.openUpload({kind: 'live', ...NEW_MATCH});
    await queue.appendFile(stream.id, phone.writeFile('camera', 'live'));
    await queue.endCapture(stream.id);
    queue.setConditions({isOnline: true});
    await advanceTime();
    expect(phone.listSentChunks()).toEqual(['live', 'file']);
  });

  test('aborts a chunk in flight when a stream starts', async () => {
    const queue = await phone.launchApp();
    interceptChunk(0, waitForAbort);
    const upload = await phone.pickVideos(['file']);
    const stream = await queue.openUpload({kind: 'live', ...NEW_MATCH});
    await queue.startCapture(stream.id);
    await advanceTime();
    expect(phone.getMatchStatus(stream.match.id)).toBe('live');
    expect(getDescription(upload).statusText).toBe('Waiting for the live stream to end');
  });
});

describe('failures', () => {
  test('doubles the delay between attempts', async () => {
    await phone.launchApp();
    const attemptTimes = [];
    const startedAt = Date.now();
    interceptChunk(0, () => {
      attemptTimes.push(Date.now() - startedAt);
      return dropRequest();
    });
    await phone.pickVideos(['file']);
    await advanceTime(10000);
    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test('does not resend a chunk whose acknowledgement was lost', async () => {
    await phone.launchApp();
    interceptChunk(0, (request, deliver) => {
      deliver();
      return dropRequest();
    });
    await phone.pickVideos(['12345678']);
    await advanceTime(1000);
    expect(phone.listSentChunks()).toEqual(['1234', '5678']);
  });

  test.each([
    ['a shorter length', {status: 200, body: {index: 0, byteCount: 3}}],
    ["a captive portal's page", {status: 200, text: '<html>Accept the terms</html>'}],
    ['an expired token', {status: 401, body: {code: 'unauthorized', message: 'Sign in'}}],
    ['a server error', {status: 503, body: {code: 'internal', message: 'Try again'}}],
  ])('keeps and resends a chunk that is answered with %s', async (_, response) => {
    await phone.launchApp();
    interceptChunk(0, () => response);
    const upload = await phone.pickVideos(['file']);
    restoreNetwork();
    await advanceTime(1000);
    expect(phone.listReceivedFiles(upload)).toEqual(['file']);
  });

  test("shows the server's reason for a refusal and stops retrying", async () => {
    await phone.launchApp();
    interceptChunk(0, () => ({status: 413, body: {code: 'team_storage_full', message: 'No room'}}));
    const upload = await phone.pickVideos(['file']);
    await advanceTime(60000);
    expect(getDescription(upload)).toMatchObject({status: 'failed', statusText: 'No room'});
    expect(phone.listSentChunks()).toHaveLength(1);
  });

  test('sends other uploads while one keeps failing', async () => {
    await phone.launchApp();
    interceptChunk(1, dropRequest);
    await phone.pickVideos(['two chunks']);
    const upload = await phone.pickVideos(['one']);
    expect(phone.listReceivedFiles(upload)).toEqual(['one']);
  });

  test('saves the video as a new match when its match already has one', async () => {
    const queue = await phone.launchApp();
    const {match} = await phone.pickVideos(['other phone']);
    const upload = await phone.pickVideos(['this phone'], {...NEW_MATCH, match});
    await queue.resumeUpload(upload.id);
    await advanceTime();
    expect(phone.server.matches.size).toBe(2);
    expect(phone.listReceivedFiles(upload)).toEqual(['this phone']);
  });

  test('saves the remaining files as a new match when their match is deleted', async () => {
    const queue = await phone.launchApp();
    interceptChunk(1, dropRequest);
    const upload = await phone.pickVideos(['sent', 'remaining']);
    phone.server.handleRequest({
      method: 'DELETE',
      url: `https://api.test/matches/${upload.match.id}`,
    });
    restoreNetwork();
    await advanceTime(1000);
    await queue.resumeUpload(upload.id);
    await advanceTime();
    expect(phone.listReceivedFiles(upload)).toEqual(['remaining']);
  });

  test('queues nothing when a picked file cannot be imported', async () => {
    const queue = await phone.launchApp();
    const videos = [{uri: phone.writeFile('picked', 'first')}, {uri: 'picked/missing'}];
    await expect(queue.addPickedVideos({...NEW_MATCH, videos})).rejects.toThrow('does not exist');
    await advanceTime();
    expect(queue.store.getState().uploads).toEqual([]);
  });
});

describe('restart', () => {
  test('continues from the stored chunk count', async () => {
    await phone.launchApp();
    interceptChunk(1, dropRequest);
    await phone.pickVideos(['12345678']);
    restoreNetwork();
    await phone.launchApp();
    expect(phone.listSentChunks()).toEqual(['1234', '5678', '5678']);
  });

  test('recovers the file that the camera had open', async () => {
    const queue = await phone.launchApp();
    const upload = await queue.openUpload({kind: 'record', ...NEW_MATCH});
    await queue.startCapture(upload.id);
    await queue.appendFile(upload.id, phone.writeFile('camera', 'closed'));
    phone.writeFile('camera', 'open');
    await phone.launchApp();
    expect(phone.listReceivedFiles(upload)).toEqual(['closed', 'open']);
    expect(getDescription(upload).state).toBe('interrupted');
  });

  test('removes the match of a camera that never recorded', async () => {
    const queue = await phone.launchApp();
    await queue.openUpload({kind: 'record', ...NEW_MATCH});
    await advanceTime();
    await phone.launchApp();
    expect(phone.server.matches.size).toBe(0);
  });
});

describe('controls', () => {
  test('cancel deletes the files, the session and the new match', async () => {
    const queue = await phone.launchApp();
    interceptChunk(1, waitForAbort);
    const upload = await phone.pickVideos(['12345678']);
    await queue.cancelUpload(upload.id);
    await advanceTime();
    expect([phone.disk.size, phone.server.sessions.size, phone.server.matches.size]).toEqual([
      0, 0, 0,
    ]);
  });

  test('cancel keeps a match that existed before the upload', async () => {
    const queue = await phone.launchApp();
    const match = {...NEW_MATCH.match, id: 'existing'};
    phone.server.matches.set(match.id, match);
    interceptChunk(0, waitForAbort);
    const upload = await phone.pickVideos(['file'], {...NEW_MATCH, match});
    await queue.cancelUpload(upload.id);
    await advanceTime();
    expect(phone.getMatchStatus(match.id)).toBe('scheduled');
  });

  test("cancel keeps a new match that has received another phone's video", async () => {
    const queue = await phone.launchApp();
    const {id, match} = await queue.openUpload({kind: 'record', ...NEW_MATCH});
    await queue.requestScorerCode(id);
    await advanceTime();
    await phone.pickVideos(['other phone'], {...NEW_MATCH, match});
    await queue.cancelUpload(id);
    await advanceTime();
    expect(phone.getMatchStatus(match.id)).toBe('processing');
  });

  test('cancel keeps a stream that the server has finished by itself', async () => {
    const queue = await phone.launchApp();
    const {id, match} = await queue.openUpload({kind: 'live', ...NEW_MATCH});
    await queue.startCapture(id);
    await advanceTime();
    phone.server.sessions.get(id).state = 'uploaded';
    await queue.cancelUpload(id);
    await advanceTime();
    expect(phone.server.matches.has(match.id)).toBe(true);
  });

  test('opening the camera sends nothing', async () => {
    const queue = await phone.launchApp();
    await queue.openUpload({kind: 'live', ...NEW_MATCH});
    await advanceTime();
    expect(phone.server.matches.size).toBe(0);
  });

  test('the scorer code is available before the first frame', async () => {
    const queue = await phone.launchApp();
    const upload = await queue.openUpload({kind: 'live', ...NEW_MATCH});
    await queue.requestScorerCode(upload.id);
    await advanceTime();
    expect(getDescription(upload).scorerToken).not.toBeNull();
  });

  test('a muted recording stays muted after a restart', async () => {
    const queue = await phone.launchApp({isOnline: false});
    const upload = await phone.pickVideos(['file']);
    await queue.setMuted(upload.id, true);
    await phone.launchApp({isOnline: false});
    expect(getDescription(upload).isMuted).toBe(true);
  });

  test('a paused upload stays paused after a restart', async () => {
    const queue = await phone.launchApp({isOnline: false});
    const upload = await phone.pickVideos(['file']);
    await queue.pauseUpload(upload.id);
    await phone.launchApp();
    expect(getDescription(upload).status).toBe('paused');
    expect(phone.listSentChunks()).toEqual([]);
  });

  test('Wi-Fi only holds video until the phone joins Wi-Fi', async () => {
    const queue = await phone.launchApp({isWifi: false});
    await queue.setWifiOnly(true);
    const upload = await phone.pickVideos(['file']);
    expect(getDescription(upload).statusText).toBe('Waiting for Wi-Fi');
    queue.setConditions({isWifi: true});
    await advanceTime();
    expect(phone.listReceivedFiles(upload)).toEqual(['file']);
  });

  test('Wi-Fi only does not hold a live stream', async () => {
    const queue = await phone.launchApp({isWifi: false});
    await queue.setWifiOnly(true);
    const stream = await queue.openUpload({kind: 'live', ...NEW_MATCH});
    await queue.startCapture(stream.id);
    await queue.appendFile(stream.id, phone.writeFile('camera', 'live'));
    await advanceTime();
    expect(phone.listReceivedFiles(stream)).toEqual(['live']);
  });

  test('an upload waits for its own user', async () => {
    await phone.launchApp({isOnline: false});
    const upload = await phone.pickVideos(['file']);
    const queue = await phone.launchApp({userId: 'parent'});
    expect(phone.server.matches.size).toBe(0);
    queue.setConditions({userId: 'coach'});
    await advanceTime();
    expect(phone.listReceivedFiles(upload)).toEqual(['file']);
  });
});
