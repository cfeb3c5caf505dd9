import {act, render} from '@testing-library/react-native';
import {CameraView} from 'expo-camera';

import {camera} from '../../../services/device/camera';

jest.mock('expo-camera', () => ({Camera: {}, CameraView: jest.fn(() => null)}));
jest.mock('expo-file-system', () => ({File: jest.fn(() => ({size: 3500000}))}));
jest.useFakeTimers();

async function startRecording() {
  const onReady = jest.fn();
  await render(<camera.RecorderView onReady={onReady} />);
  await act(() => jest.runOnlyPendingTimers());
  const [props] = CameraView.mock.lastCall;
  const {promise, resolve: finishFile} = Promise.withResolvers();
  const view = {recordAsync: jest.fn(() => promise), stopRecording: jest.fn()};
  props.ref.current = view;
  await act(() => props.onCameraReady());
  jest.runOnlyPendingTimers();
  const recording = onReady.mock.lastCall[0].record({maxDurationSec: 10, onProgress: jest.fn()});
  const reportProgress = duration => props.onRecordingProgress({duration, fileSize: 1});
  return {props, view, recording, reportProgress, finishFile};
}

test('records 1080p H.264 at 2.7 Mbit/s', async () => {
  const {props, view} = await startRecording();
  expect(props).toMatchObject({mode: 'video', videoQuality: '1080p', videoBitrate: 2700000});
  expect(view.recordAsync).toHaveBeenCalledWith({maxDuration: 10, codec: 'avc1'});
  jest.clearAllTimers();
});

test('dates a file from its first frame, not from the request', async () => {
  const {recording, reportProgress, finishFile} = await startRecording();
  const requestedAt = Date.now();
  jest.advanceTimersByTime(900);
  reportProgress(0.5);
  finishFile({uri: 'file:///a.mov'});
  expect(await recording).toMatchObject({capturedAt: requestedAt + 400, sizeBytes: 3500000});
});

test('fails a recording whose duration stops growing', async () => {
  const {view, recording, reportProgress} = await startRecording();
  reportProgress(1);
  jest.advanceTimersByTime(5000);
  reportProgress(1);
  jest.advanceTimersByTimeAsync(10000);
  await expect(recording).rejects.toThrow('no recording progress');
  expect(view.stopRecording).toHaveBeenCalled();
});

test('a stalled recording fails only once the camera has finalized its file', async () => {
  const {recording, finishFile} = await startRecording();
  const onFailure = jest.fn();
  recording.catch(onFailure);
  await jest.advanceTimersByTimeAsync(9000);
  expect(onFailure).not.toHaveBeenCalled();

  finishFile({uri: 'file:///a.mov'});

  await expect(recording).rejects.toThrow('no recording progress');
});
