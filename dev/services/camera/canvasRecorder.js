import {writeBlob} from '../blobStorage';

const FLUSH_INTERVAL_MS = 1000;

/** Records `canvas` in real time. Like a phone, it flushes the open file while recording. */
export function createCanvasRecorder(canvas) {
  const stream = canvas.captureStream();
  let mediaRecorder;

  function record({maxDurationSec, onProgress}) {
    const uri = `camera/${Date.now()}-${crypto.randomUUID()}`;
    const capturedAt = Date.now();
    const recorder = new MediaRecorder(stream, {
      mimeType: 'video/mp4',
      videoKeyFrameIntervalDuration: FLUSH_INTERVAL_MS,
    });
    let content = new Blob();
    let flush;
    const getTotals = () => ({durationMs: Date.now() - capturedAt, sizeBytes: content.size});
    const timeout = setTimeout(() => recorder.stop(), 1000 * maxDurationSec);
    recorder.addEventListener('dataavailable', ({data}) => {
      content = new Blob([content, data]);
      flush = writeBlob(uri, content);
      onProgress(getTotals());
    });
    mediaRecorder = recorder;
    recorder.start(FLUSH_INTERVAL_MS);
    return new Promise(resolve => {
      recorder.addEventListener('stop', async () => {
        clearTimeout(timeout);
        await flush;
        resolve({uri, capturedAt, ...getTotals()});
      });
    });
  }

  return {record, stop: () => mediaRecorder?.stop()};
}
