import {writeBlob} from '../blobStorage';

/**
 * A camera that a test drives faster than real time. While it records, `controls.openFile` has
 * `write({base64, durationMs, capturedAt})`, which sets the file's content, and `close()`.
 */
export function createScriptedRecorder(controls) {
  async function record({onProgress}) {
    const uri = `camera/${Date.now()}-${crypto.randomUUID()}`;
    let file = {uri, capturedAt: Date.now(), durationMs: 0, sizeBytes: 0};
    await writeBlob(uri, new Blob());
    return new Promise(resolve => {
      controls.openFile = {
        async write({base64, durationMs, capturedAt}) {
          const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
          await writeBlob(uri, new Blob([bytes]));
          file = {uri, capturedAt, durationMs, sizeBytes: bytes.length};
          onProgress(file);
        },
        close() {
          controls.openFile = null;
          resolve(file);
        },
      };
      onProgress(file);
    });
  }

  return {record, stop: () => controls.openFile?.close()};
}
