import {createHash} from 'node:crypto';

import {createLiveTransport} from '../../../services/capture/liveTransport';
import {createRecorder} from '../../../services/capture/recorder';
import {createFakeCamera} from '../../fakes/camera';
import {advanceTime, createSimulatedPhone, NEW_MATCH} from '../upload/simulatedPhone';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.useFakeTimers();

const SEEDS = Array.from({length: 40}, (_, index) => index);
const MATCH_COUNT = 2;
const EVENTS_PER_MATCH = 25;

/** Returns a deterministic generator of integers from 0 to `limit` - 1. */
function createRandom(seed) {
  let callCount = 0;
  return limit =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() % limit;
}

const resetConnection = () => Promise.reject(new Error('connection reset'));

const NETWORK_BEHAVIORS = [
  function deliverRequest(deliver) {
    return deliver();
  },
  function dropRequest() {
    return resetConnection();
  },
  function dropResponse(deliver) {
    deliver();
    return resetConnection();
  },
  function repeatRequest(deliver) {
    deliver();
    return deliver();
  },
];

/** Runs one phone's matches under random faults, and records what its camera wrote. */
function createSimulation(seed) {
  const getRandom = createRandom(seed);
  const phone = createSimulatedPhone();
  const writtenFiles = new Map();
  let serverDownUntil = 0;
  let upload, camera, recorder;

  phone.routeRequest = (request, deliver) => {
    if (Date.now() < serverDownUntil) {
      return {status: 502, body: 'Bad Gateway', text: 'Bad Gateway'};
    }
    return (NETWORK_BEHAVIORS[getRandom(10)] ?? NETWORK_BEHAVIORS[0])(deliver);
  };

  function writeCameraFile() {
    const files = writtenFiles.get(upload);
    files.push(`[${writtenFiles.size}.${files.length}${'-'.repeat(getRandom(10))}]`);
    return phone.writeFile('camera', files.at(-1));
  }

  async function openCamera() {
    camera = createFakeCamera(writeCameraFile);
    const transport = createLiveTransport(phone.queue, upload.id);
    recorder = createRecorder({kind: upload.kind, transport});
    recorder.start(camera);
    await advanceTime();
  }

  async function resumeAfter(interrupt) {
    interrupt();
    await advanceTime();
    recorder.start(camera);
  }

  /** Kills the app part-way through `action`, and launches it again. */
  async function forceCloseDuring(action) {
    phone.crashAfter(getRandom(12));
    action();
    await advanceTime();
    await phone.launchApp();
  }

  const events = [
    () => camera.stop(),
    () => camera.stop(),
    () => phone.queue.setConditions({isOnline: false}),
    () => phone.queue.setConditions({isOnline: true}),
    () => (serverDownUntil = Date.now() + getRandom(20000)),
    () => resumeAfter(recorder.interrupt),
    () => resumeAfter(camera.fail),
    () => forceCloseDuring(camera.stop).then(openCamera),
  ];

  async function filmMatch() {
    upload = await phone.queue.openUpload({kind: ['live', 'record'][getRandom(2)], ...NEW_MATCH});
    writtenFiles.set(upload, []);
    await openCamera();
    for (let index = 0; index < EVENTS_PER_MATCH; index++) {
      await events[getRandom(events.length)]();
      await advanceTime(getRandom(10000));
    }
    await forceCloseDuring(recorder.end);
    if (phone.queue.store.getUpload(upload.id)?.state === 'interrupted') {
      await phone.queue.endCapture(upload.id);
    }
  }

  return {phone, writtenFiles, filmMatch};
}

test.each(SEEDS)(
  'every camera file arrives once and in order through drops, repeats, force-closes and server restarts (seed %d)',
  async seed => {
    const {phone, writtenFiles, filmMatch} = createSimulation(seed);
    await phone.launchApp();
    for (let index = 0; index < MATCH_COUNT; index++) {
      await filmMatch();
    }
    await jest.runAllTimersAsync();

    for (const [upload, expected] of writtenFiles) {
      expect(phone.listReceivedFiles(upload)).toEqual(expected);
      expect(phone.server.sessions.get(upload.id).state).toBe('uploaded');
    }
    expect(phone.disk.size).toBe(0);
  },
);
