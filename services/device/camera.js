import {Camera, CameraView} from 'expo-camera';
import {File} from 'expo-file-system';
import {useRef} from 'react';

import {RECORDING_VIDEO_BITRATE} from '../../constants/videoLimits';

// On iOS, a recording that starts right after onCameraReady can hang without an error.
const PROGRESS_TIMEOUT_MS = 8000;

/** Records one file with `view`. `progressListener` is the ref that receives its progress events. */
function recordFile(view, progressListener, {maxDurationSec, onProgress}) {
  let capturedAt = null;
  let recordedMs = 0;
  let timeout;
  return new Promise((resolve, reject) => {
    function restartTimeout() {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        view.stopRecording();
        reject(new Error(`no recording progress within ${PROGRESS_TIMEOUT_MS} ms`));
      }, PROGRESS_TIMEOUT_MS);
    }
    progressListener.current = ({duration, fileSize}) => {
      const durationMs = Math.round(1000 * duration);
      capturedAt ??= Date.now() - durationMs;
      // iOS keeps reporting the same duration while a call holds the camera.
      if (durationMs > recordedMs) {
        recordedMs = durationMs;
        restartTimeout();
      }
      onProgress({durationMs, sizeBytes: fileSize});
    };
    restartTimeout();
    // iOS ignores videoBitrate unless a codec is named.
    view.recordAsync({maxDuration: maxDurationSec, codec: 'avc1'}).then(resolve, reject);
  })
    .finally(() => {
      clearTimeout(timeout);
      progressListener.current = null;
    })
    .then(({uri}) => {
      capturedAt ??= Date.now();
      const durationMs = Math.min(Date.now() - capturedAt, 1000 * maxDurationSec);
      return {uri, capturedAt, durationMs, sizeBytes: new File(uri).size};
    });
}

/** The video camera's preview. It calls `onReady({record, stop})` once it can record. */
function RecorderView({isMuted, onReady, onError, style}) {
  const view = useRef(null);
  const progressListener = useRef(null);
  const reportReady = () =>
    onReady({
      record: options => recordFile(view.current, progressListener, options),
      stop: () => view.current?.stopRecording(),
    });
  return (
    <CameraView
      ref={view}
      mode="video"
      videoQuality="1080p"
      videoBitrate={RECORDING_VIDEO_BITRATE}
      videoStabilizationMode="off"
      mute={isMuted}
      onCameraReady={reportReady}
      onMountError={onError}
      onRecordingProgress={progress => progressListener.current?.(progress)}
      style={style}
    />
  );
}

/** A preview that calls `onScan(text)` for each frame with a QR code. */
function ScannerView({onScan, style}) {
  return (
    <CameraView
      barcodeScannerSettings={{barcodeTypes: ['qr']}}
      onBarcodeScanned={({data}) => onScan(data)}
      style={style}
    />
  );
}

const PERMISSION_METHODS = {
  camera: {get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync},
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

/** A permission's `name` is `camera` or `microphone`. */
export const camera = {
  RecorderView,
  ScannerView,
  hasPermission: async name => (await PERMISSION_METHODS[name].get()).granted,
  requestPermission: async name => (await PERMISSION_METHODS[name].request()).granted,
};
