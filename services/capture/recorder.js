import {createStore} from 'zustand';

import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_MS,
  RECORDING_BYTES_PER_SECOND,
} from '../../constants/videoLimits';

/** @import {LiveTransport} from './liveTransport' */

// Every camera restart loses frames, so Record restarts less often than viewers of a stream need.
const FILE_DURATION_SEC_BY_KIND = {live: 10, record: 120};
const MIN_CUT_FILE_DURATION_MS = 30000;
// Covers the difference between this phone's totals and the server's measurement.
const LIMIT_MARGIN_MS = 60000;

/** Returns how much longer a recording with these totals may run before it must finish. */
export function getRemainingMs({durationMs, sizeBytes}) {
  const untilSizeLimitMs = (1000 * (MAX_VIDEO_BYTES - sizeBytes)) / RECORDING_BYTES_PER_SECOND;
  return Math.min(MAX_VIDEO_DURATION_MS - durationMs, untilSizeLimitMs) - LIMIT_MARGIN_MS;
}

function addTotals(first, second) {
  return {
    durationMs: first.durationMs + second.durationMs,
    sizeBytes: first.sizeBytes + second.sizeBytes,
  };
}

/**
 * Creates the loop that records consecutive camera files and hands them to `transport`. Its zustand
 * `store` has the session's totals and its `state`: idle, capturing, interrupted or ended.
 * @param {{kind: 'record'|'live', transport: LiveTransport, initialState?: object}} options
 */
export function createRecorder({kind, transport, initialState}) {
  const store = createStore(() => ({state: 'idle', durationMs: 0, sizeBytes: 0, ...initialState}));
  let camera = null;
  let captureTask = null;
  let isStopRequested = false;
  let isEndRequested = false;
  let openFileDurationMs = 0;

  function requestStop() {
    isStopRequested = true;
    camera?.stop();
  }

  async function end() {
    if (isEndRequested) {
      return;
    }
    isEndRequested = true;
    requestStop();
    try {
      await captureTask;
      await transport.stop({isInterrupted: false});
      store.setState({state: 'ended'});
    } catch (error) {
      isEndRequested = false;
      store.setState({state: 'interrupted'});
      throw error;
    }
  }

  function recordFile(earlierTotals) {
    openFileDurationMs = 0;
    return camera.record({
      maxDurationSec: FILE_DURATION_SEC_BY_KIND[kind],
      onProgress(progress) {
        openFileDurationMs = progress.durationMs;
        const totals = addTotals(earlierTotals, progress);
        store.setState(totals);
        if (isStopRequested) {
          // The camera ignores a stop that arrives while it is still starting.
          camera.stop();
        } else if (getRemainingMs(totals) <= 0) {
          end();
        }
      },
    });
  }

  async function recordFiles() {
    let totals = await transport.start();
    let recording = recordFile(totals);
    // After one failure this chain skips later files, so that recovery finds them all in order.
    let saving = Promise.resolve();
    try {
      while (recording) {
        const file = await recording;
        totals = addTotals(totals, file);
        // The camera restarts before any other work, because it drops frames until then.
        recording = isStopRequested ? null : recordFile(totals);
        saving = saving.then(() => transport.sendChunk(file));
        saving.catch(requestStop);
      }
    } finally {
      await saving;
    }
  }

  async function runCapture() {
    // A camera or disk failure is an interruption: transport.stop recovers the files it left.
    await Promise.allSettled([recordFiles()]);
    camera = null;
    if (!isEndRequested) {
      await Promise.allSettled([transport.stop({isInterrupted: true})]);
      store.setState({state: 'interrupted'});
    }
  }

  return {
    store,
    end,
    interrupt: requestStop,

    /** Starts or resumes with `readyCamera`, the handle that the camera's view reports. */
    start(readyCamera) {
      if (store.getState().state === 'capturing' || isEndRequested) {
        return;
      }
      camera = readyCamera;
      isStopRequested = false;
      store.setState({state: 'capturing'});
      captureTask = runCapture();
    },

    /** Starts a new file now, so that the restart's gap falls between two rallies. */
    cutFile() {
      if (openFileDurationMs >= MIN_CUT_FILE_DURATION_MS) {
        camera?.stop();
      }
    },
  };
}
