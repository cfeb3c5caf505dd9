/**
 * Creates the handle of a ready camera. `createFile()` returns the URI of each new file.
 * The test moves the open file along with `advance`, `stop` and `fail`.
 */
export function createFakeCamera(createFile) {
  let openFile = null;
  const camera = {
    maxDurations: [],
    record({maxDurationSec, onProgress}) {
      const uri = createFile?.() ?? `camera/${camera.maxDurations.length}`;
      camera.maxDurations.push(maxDurationSec);
      const file = {uri, capturedAt: Date.now(), durationMs: 0, sizeBytes: 0};
      return new Promise((resolve, reject) => {
        openFile = {file, onProgress, resolve, reject};
      });
    },
    advance(durationMs, sizeBytes = 1) {
      openFile.file.durationMs += durationMs;
      openFile.file.sizeBytes += sizeBytes;
      openFile.onProgress(openFile.file);
    },
    stop() {
      openFile?.resolve(openFile.file);
      openFile = null;
    },
    fail() {
      openFile?.reject(new Error('recording failed'));
      openFile = null;
    },
    isRecording: () => openFile !== null,
  };
  return camera;
}
