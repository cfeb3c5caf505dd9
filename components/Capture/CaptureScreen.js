import {useEffect, useState} from 'react';

import {useUpload, useUploadQueue} from '../../services/upload/useUploads';
import {setActiveUploadId} from '../../stores/capture';
import {Button} from '../Common/Button';
import {NavigationBar} from '../Common/NavigationBar';
import {Screen} from '../Common/Screen';
import {CaptureSession} from './CaptureSession';
import {PermissionDeniedState} from './PermissionDeniedState';
import {useDeniedPermission} from './useDeniedPermission';

/** Record and Go Live, for the upload `uploadId`. */
export function CaptureScreen({navigation, route}) {
  const {uploadId} = route.params;
  const queue = useUploadQueue();
  const currentUpload = useUpload(({id}) => id === uploadId);
  // The queue drops a finished or cancelled upload while this screen is still closing.
  const [initialUpload] = useState(currentUpload);
  const upload = currentUpload ?? initialUpload;
  const deniedPermission = useDeniedPermission(['camera', 'microphone']);

  useEffect(() => {
    setActiveUploadId(uploadId);
    return () => setActiveUploadId(null);
  }, [uploadId]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (queue.store.getUpload(uploadId)?.state === 'idle') {
          queue.cancelUpload(uploadId);
        }
      }),
    [navigation, queue, uploadId],
  );

  const header = (
    <NavigationBar
      title={upload.kind === 'live' ? 'Go Live' : 'Record'}
      subtitle={`vs ${upload.match.opponent}`}
      backIcon="close"
    />
  );
  if (deniedPermission === null) {
    return <CaptureSession upload={upload} header={header} />;
  }
  const uploadParams = upload.isNewMatch
    ? {teamId: upload.match.teamId}
    : {matchId: upload.matchId};
  return (
    <Screen header={header}>
      {deniedPermission && (
        <PermissionDeniedState
          permission={deniedPermission}
          message="Rallyline needs the camera and microphone to record or stream. You can still upload a video you already have.">
          <Button
            label="Upload a video instead"
            icon="tray-arrow-up"
            variant="outline"
            onPress={() => navigation.popTo('NewMatch', uploadParams)}
          />
        </PermissionDeniedState>
      )}
    </Screen>
  );
}
