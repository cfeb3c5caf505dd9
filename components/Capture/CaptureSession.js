import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {useScore} from '../../services/api/score';
import {useServices} from '../../services/ServicesContext';
import {useUploadQueue} from '../../services/upload/useUploads';
import {useKeepAwake} from '../../services/useKeepAwake';
import {markAnnounced} from '../../stores/reminders';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {Screen} from '../Common/Screen';
import {showErrorToast} from '../Common/Toast';
import {useSheet} from '../Common/useSheet';
import {CameraPreview} from './CameraPreview';
import {CaptureControls} from './CaptureControls';
import {CaptureOverlay} from './CaptureOverlay';
import {isStorageFull} from './captureWarning';
import {RotationHint} from './RotationHint';
import {ScorerQr} from './ScorerQr';
import {useDeviceResources} from './useDeviceResources';
import {useLandscapeLock} from './useLandscapeLock';
import {useRecorder} from './useRecorder';

const STOP_PROMPTS = {
  record: {
    title: 'Finish recording?',
    confirmLabel: 'Finish and save',
    cancelLabel: 'Keep recording',
  },
  live: {title: 'End the stream?', confirmLabel: 'End and save', cancelLabel: 'Keep streaming'},
};

/** The camera of `upload` with its controls. `header` tops the rotation hint. */
export function CaptureSession({upload, header}) {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const queue = useUploadQueue();
  const resources = useDeviceResources();
  const recorder = useRecorder(upload, {isBlocked: isStorageFull(resources.freeBytes)});
  const {state, cutFile} = recorder;
  const {direction, isUpright, forceLandscape} = useLandscapeLock(state !== 'idle');
  const {data: score} = useScore(upload.matchId, {enabled: upload.isMatchCreated});
  const stopSheet = useSheet();
  const scorerSheet = useSheet();
  const lastPointId = score?.events.findLast(event => event.type.startsWith('point_'))?.id;
  const {matchId, isMuted, scorerToken} = upload;
  const hasVideo = recorder.totals.sizeBytes > 0;

  useKeepAwake();
  usePreventRemove(state === 'capturing', stopSheet.open);

  // The phone that films needs no reminder of its own stream.
  useEffect(() => {
    if (state === 'capturing' || scorerToken) {
      markAnnounced(matchId);
    }
  }, [state, scorerToken, matchId]);

  useEffect(() => cutFile(), [cutFile, lastPointId]);

  useEffect(() => {
    if (state === 'ended' && hasVideo) {
      const [tabsRoute] = navigation.getState().routes;
      navigation.reset({index: 1, routes: [tabsRoute, {name: 'Match', params: {matchId}}]});
    } else if (state === 'ended') {
      navigation.goBack();
    }
  }, [navigation, state, hasVideo, matchId]);

  function pressShutter() {
    haptics.playImpact();
    if (state === 'idle') {
      recorder.start();
    } else {
      stopSheet.open();
    }
  }

  function showScorerCode() {
    scorerSheet.open();
    queue.requestScorerCode(upload.id);
  }

  function endSession() {
    stopSheet.close();
    recorder.end().catch(() => showErrorToast('Couldn’t finish. Free some storage and try again.'));
  }

  return (
    <View style={styles.screen}>
      <StatusBar hidden={!isUpright} />
      {direction !== null && (!isUpright || state === 'capturing') && (
        <CameraPreview
          key={`${direction}-${recorder.cameraKey}`}
          isMuted={isMuted}
          hasGuide={state === 'idle'}
          onReady={recorder.handleCameraReady}>
          {hasPicture => (
            <CaptureOverlay
              upload={upload}
              recorder={recorder}
              resources={resources}
              score={score}
              hasPicture={hasPicture}
            />
          )}
        </CameraPreview>
      )}
      {isUpright ? (
        <View style={StyleSheet.absoluteFill}>
          <Screen header={header}>
            <RotationHint onRotate={forceLandscape} />
          </Screen>
        </View>
      ) : (
        <CaptureControls
          kind={upload.kind}
          isStarted={state !== 'idle'}
          canStart={recorder.canStart}
          isMuted={isMuted}
          onShowScorerCode={showScorerCode}
          onPressShutter={pressShutter}
          onToggleSound={() => queue.setMuted(upload.id, !isMuted)}
        />
      )}
      <ScorerQr {...scorerSheet.props} token={scorerToken} scorerName={score?.scorerName} />
      <ConfirmSheet
        {...stopSheet.props}
        {...STOP_PROMPTS[upload.kind]}
        message="The match goes to your Library. You can’t add more video to it afterward."
        onConfirm={endSession}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
});
