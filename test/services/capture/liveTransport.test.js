import {createLiveTransport} from '../../../services/capture/liveTransport';
import {advanceTime, createSimulatedPhone, NEW_MATCH} from '../upload/simulatedPhone';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.useFakeTimers();

let phone;
let upload;
let transport;
let health;

beforeEach(async () => {
  phone = createSimulatedPhone();
  const queue = await phone.launchApp({isOnline: false});
  upload = await queue.openUpload({kind: 'live', ...NEW_MATCH});
  transport = createLiveTransport(queue, upload.id);
  transport.onHealth(current => (health = current));
  await transport.start();
});

afterEach(() => phone.queue.stop());

async function sendChunks(chunkCount) {
  for (let index = 0; index < chunkCount; index++) {
    const uri = phone.writeFile('camera', 'chunk');
    await transport.sendChunk({uri, capturedAt: Date.now(), durationMs: 10000});
  }
  await advanceTime();
}

test('reports the unsent duration while offline', async () => {
  await sendChunks(6);
  expect(health).toEqual({status: 'offline', backlogMs: 60000});
});

test('reports good health once the backlog is sent', async () => {
  await sendChunks(6);
  phone.queue.setConditions({isOnline: true});
  await advanceTime();
  expect(health).toEqual({status: 'good', backlogMs: 0});
});

test('reports a weak signal when chunks upload slower than real time', async () => {
  phone.routeRequest = ({method}, deliver) =>
    method === 'PUT' ? new Promise(() => {}) : deliver();
  phone.queue.setConditions({isOnline: true});
  await sendChunks(3);
  expect(health.status).toBe('weak');
});

test('reports offline when the network is up but the server is unreachable', async () => {
  phone.routeRequest = () => Promise.reject(new Error('connection refused'));
  phone.queue.setConditions({isOnline: true});
  await advanceTime(1000);
  expect(health.status).toBe('offline');
});

test("sends capturedAt on the server's clock", async () => {
  const serverTime = new Date(Date.now() + 90000).toISOString();
  phone.routeRequest = (request, deliver) => {
    const {status, body} = deliver();
    return {status, body: {...body, serverTime}};
  };
  phone.queue.setConditions({isOnline: true});
  await sendChunks(1);
  expect(phone.server.sessions.get(upload.id).chunks[0].capturedAt).toBe(serverTime);
});
