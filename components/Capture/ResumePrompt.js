import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useMatch} from '../../services/api/matches';
import {useUpload, useUploadQueue} from '../../services/upload/useUploads';
import {dismissResumePrompt, useCaptureStore} from '../../stores/capture';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {Confirmation} from '../Common/Confirmation';
import {formatDuration} from '../Common/formatting';
import {QueuedSheet} from '../Common/QueuedSheet';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {DISCARD_RECORDING_PROMPT} from './UploadCard';

/** Offers Resume, Finish and Discard while the signed-in user has an unfinished recording. */
export function ResumePrompt() {
  const {activeUploadId, dismissedUploadIds} = useCaptureStore();
  const upload = useUpload(
    ({id, state}) => state === 'interrupted' && !dismissedUploadIds.includes(id),
  );
  return upload && !activeUploadId ? <ResumeSheet key={upload.id} upload={upload} /> : null;
}

function ResumeSheet({upload}) {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const {data: match} = useMatch(upload.matchId, {enabled: upload.isMatchCreated});
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function finishRecording() {
    await queue.endCapture(upload.id);
    navigation.navigate('Match', {matchId: upload.matchId}, {pop: true});
  }

  return (
    <QueuedSheet
      title={isDiscarding ? DISCARD_RECORDING_PROMPT.title : 'Pick up where you left off?'}
      onClose={() => dismissResumePrompt(upload.id)}>
      {isDiscarding ? (
        <Confirmation
          {...DISCARD_RECORDING_PROMPT}
          isDestructive
          onConfirm={() => queue.cancelUpload(upload.id)}
          onCancel={() => setIsDiscarding(false)}
        />
      ) : (
        <>
          <Text color={colors.textSecondary}>
            This recording was interrupted. Resume to keep everything in one video.
          </Text>
          <Card variant="elevated" style={styles.summary}>
            <Thumbnail url={match?.thumbnailUrl} width={132} />
            <View style={styles.details}>
              <Text variant="display">{formatDuration(upload.durationMs / 1000)}</Text>
              <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
                saved · {upload.match.teamName} vs {upload.match.opponent}
              </Text>
            </View>
          </Card>
          <Button
            label="Resume"
            icon="record-circle-outline"
            onPress={() => navigation.navigate('Capture', {uploadId: upload.id})}
          />
          <Button label="Finish and save" variant="outline" onPress={finishRecording} />
          <Button label="Discard" variant="dangerText" onPress={() => setIsDiscarding(true)} />
        </>
      )}
    </QueuedSheet>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm},
  details: {flex: 1},
});
