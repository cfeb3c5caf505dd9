import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useUploadQueue} from '../../services/upload/useUploads';
import {FieldError} from '../Common/FieldError';
import {OfflineBanner} from '../Common/OfflineBanner';
import {OptionSheet} from '../Common/OptionSheet';
import {Section} from '../Common/Section';
import {showErrorToast} from '../Common/Toast';
import {GoLiveCard} from './GoLiveCard';
import {SourceTile} from './SourceTile';
import {PICKER_OPTIONS, useVideoUpload} from './useVideoUpload';
import {VideoOrderSheet} from './VideoOrderSheet';

/**
 * The ways to give a match its video. `withMatch(action)` returns a press handler that calls
 * `action` with the match's fields once they are valid.
 */
export function VideoSources({teamName, withMatch}) {
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const upload = useVideoUpload(teamName);
  const cameraOpening = useMutation({
    mutationFn: queue.openUpload,
    onSuccess: ({id}) => navigation.navigate('Capture', {uploadId: id}),
    onError: () => showErrorToast('This phone has no room for a recording.'),
  });
  const openCamera = kind => withMatch(match => cameraOpening.mutate({kind, match, teamName}));
  const isBusy = upload.isPreparing || cameraOpening.isPending;

  return (
    <Section title="Add the video">
      <OfflineBanner message="Video stays on this phone and uploads when you reconnect." />
      <FieldError message={upload.errorMessage} />
      <View style={styles.row}>
        <SourceTile
          icon="tray-arrow-up"
          title="Upload video"
          caption={upload.isPreparing ? 'Getting it ready…' : 'Up to 4 GB and 3 hours'}
          isLoading={upload.isPreparing}
          onPress={withMatch(upload.pickerSheet.openFor)}
        />
        <SourceTile
          icon="record-circle-outline"
          title="Record"
          caption="Works without a signal"
          disabled={isBusy}
          onPress={openCamera('record')}
        />
      </View>
      <GoLiveCard
        caption={isOnline ? 'Stream to families with a scoreboard' : 'Needs a connection'}
        disabled={isBusy || !isOnline}
        onPress={openCamera('live')}
      />
      <OptionSheet
        {...upload.pickerSheet.props}
        title="Where is the video?"
        options={PICKER_OPTIONS}
        onSelect={upload.pickVideos}
      />
      <VideoOrderSheet
        {...upload.orderSheet.props}
        videos={upload.orderSheet.subject}
        onChange={upload.orderSheet.openFor}
        onConfirm={upload.confirmOrder}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});
