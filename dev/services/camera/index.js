import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

import {TextField} from '../../../components/Common/TextField';
import {createCanvasRecorder} from './canvasRecorder';
import {drawScene, SCENE_HEIGHT, SCENE_WIDTH} from './scene';
import {createScriptedRecorder} from './scriptedRecorder';

const FRAME_INTERVAL_MS = 1000 / 30;

function RecorderView({onReady, onError, style}) {
  const canvas = useRef(null);
  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    // Tests set window.isCameraUnavailable to see the failure state.
    if (window.isCameraUnavailable) {
      reportError();
      return undefined;
    }
    const context = canvas.current.getContext('2d');
    drawScene(context, 600);
    // Tests define window.scriptedCamera and supply the files themselves.
    if (window.scriptedCamera) {
      reportReady(createScriptedRecorder(window.scriptedCamera));
      return undefined;
    }
    reportReady(createCanvasRecorder(canvas.current));
    const interval = setInterval(() => drawScene(context, Date.now()), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return (
    <View style={style}>
      <canvas
        ref={canvas}
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        style={{width: '100%', height: '100%', objectFit: 'cover'}}
      />
    </View>
  );
}

function ScannerView({onScan, style}) {
  return (
    <View style={[style, {padding: 16, backgroundColor: '#1C2633'}]}>
      <TextField
        label="Text of the QR code (browser preview)"
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
      />
    </View>
  );
}

// Tests list names in window.deniedPermissions.
const hasPermission = async name => !window.deniedPermissions?.includes(name);

export const camera = {RecorderView, ScannerView, hasPermission, requestPermission: hasPermission};
