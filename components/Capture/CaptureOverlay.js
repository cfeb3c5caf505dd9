import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '../../constants/theme';
import {getRemainingMs} from '../../services/capture/recorder';
import {useUploadQueue} from '../../services/upload/useUploads';
import {formatBytes} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {Notice} from '../Common/Notice';
import {ScoreboardOverlay} from '../Live/ScoreboardOverlay';
import {getCaptureWarning} from './captureWarning';
import {OverlayPill} from './OverlayPill';
import {RecordingTimer} from './RecordingTimer';
import {StreamHealth} from './StreamHealth';

/** The timer, health, scoreboard and warnings over the camera's picture. */
export function CaptureOverlay({upload, recorder, resources, score, hasPicture}) {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const insets = useSafeAreaInsets();
  const {kind} = upload;
  const {state, health, totals} = recorder;
  const isIdle = state === 'idle';
  const remainingMs = getRemainingMs(totals);
  const refusal = health.status === 'refused' && {
    icon: 'cloud-alert-outline',
    title: 'Saving to this phone only',
    message: upload.statusText,
    actionLabel: upload.isMatchUnavailable ? 'Save as a new match' : 'Retry',
    onAction: () => queue.resumeUpload(upload.id),
  };
  const warning = refusal || getCaptureWarning({kind, state, health, remainingMs, ...resources});

  return (
    <View
      style={[
        styles.overlay,
        {left: Math.max(insets.left, spacing.lg), bottom: Math.max(insets.bottom, spacing.lg)},
      ]}>
      <View style={styles.topRow}>
        {state !== 'capturing' && (
          <IconButton icon="close" label="Close" variant="overlay" onPress={navigation.goBack} />
        )}
        <RecordingTimer
          state={state}
          isLive={kind === 'live' && ['good', 'weak'].includes(health.status)}
          durationMs={totals.durationMs}
        />
        <View style={styles.hint}>
          {isIdle && hasPicture && (
            <OverlayPill icon="crop-free" color={colors.accentText} label="Frame the whole court" />
          )}
        </View>
        {isIdle && resources.freeBytes !== null && (
          <OverlayPill icon="harddisk" label={`${formatBytes(resources.freeBytes)} free`} />
        )}
        {!isIdle && <StreamHealth kind={kind} status={health.status} />}
      </View>
      {hasPicture && (
        <View style={styles.bottomRow}>
          {score?.events.length > 0 && (
            <ScoreboardOverlay match={upload.match} scoreboard={score.scoreboard} />
          )}
          {warning && <Notice {...warning} style={styles.warning} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  hint: {flex: 1, alignItems: 'center'},
  bottomRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  warning: {
    flex: 1,
    maxWidth: 330,
    marginLeft: 'auto',
    borderWidth: 0,
    backgroundColor: colors.scrim,
  },
});
