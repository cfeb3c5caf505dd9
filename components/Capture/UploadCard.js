import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useUploadQueue} from '../../services/upload/useUploads';
import {showResumePrompt} from '../../stores/capture';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {ProgressBar} from '../Common/ProgressBar';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {useSheet} from '../Common/useSheet';

const BAR_COLORS = {
  uploading: colors.accent,
  queued: colors.warning,
  paused: colors.warning,
  failed: colors.danger,
};

const CANCEL_UPLOAD_PROMPT = {
  title: 'Cancel this upload?',
  message: 'Your original video stays where you picked it.',
  confirmLabel: 'Cancel upload',
  cancelLabel: 'Keep uploading',
};

export const DISCARD_RECORDING_PROMPT = {
  title: 'Discard this recording?',
  message: 'This is the only copy of the video. It will be deleted for good.',
  confirmLabel: 'Discard recording',
  cancelLabel: 'Keep it',
};

/** The progress and controls of one of `useUploads`. `children` are shown at its top. */
export function UploadCard({upload, onCancelled, children}) {
  const queue = useUploadQueue();
  const cancelSheet = useSheet();
  const isPicked = upload.kind === 'upload';

  async function cancelUpload() {
    cancelSheet.close();
    await queue.cancelUpload(upload.id);
    onCancelled?.();
  }

  return (
    <Card style={styles.card}>
      {children}
      <View style={styles.row}>
        <View style={styles.status}>
          <StatusBadge status={upload.status} />
          <Text variant="caption" color={colors.textSecondary}>
            {upload.statusText}
          </Text>
        </View>
        <View style={styles.figures}>
          <Text variant="display">{Math.floor(100 * upload.progress)}%</Text>
          <Text variant="caption" color={colors.textMuted}>
            {upload.sizeText}
          </Text>
        </View>
      </View>
      <ProgressBar label="Upload" progress={upload.progress} color={BAR_COLORS[upload.status]} />
      <View style={styles.row}>
        <Button isCompact variant="neutral" style={styles.action} {...getAction(upload, queue)} />
        <Button
          isCompact
          variant="dangerText"
          label={isPicked ? 'Cancel' : 'Discard'}
          onPress={cancelSheet.open}
        />
      </View>
      <ConfirmSheet
        {...cancelSheet.props}
        {...(isPicked ? CANCEL_UPLOAD_PROMPT : DISCARD_RECORDING_PROMPT)}
        isDestructive
        onConfirm={cancelUpload}
      />
    </Card>
  );
}

function getAction(upload, queue) {
  const resumeUpload = () => queue.resumeUpload(upload.id);
  if (upload.isMatchUnavailable) {
    return {icon: 'plus', label: 'Save as a new match', onPress: resumeUpload};
  }
  if (upload.status === 'failed') {
    return {icon: 'refresh', label: 'Retry', onPress: resumeUpload};
  }
  if (upload.state === 'interrupted') {
    return {
      icon: 'record-circle-outline',
      label: 'Resume or finish',
      onPress: () => showResumePrompt(upload.id),
    };
  }
  if (upload.isPaused) {
    return {icon: 'play', label: 'Resume upload', onPress: resumeUpload};
  }
  return {icon: 'pause', label: 'Pause', onPress: () => queue.pauseUpload(upload.id)};
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  status: {flex: 1, gap: spacing.sm},
  figures: {alignItems: 'flex-end'},
  action: {flex: 1},
});
