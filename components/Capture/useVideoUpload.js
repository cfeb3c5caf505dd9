import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useUploadQueue} from '../../services/upload/useUploads';
import {validatePickedVideos} from '../../services/upload/validatePickedVideos';
import {useSheet} from '../Common/useSheet';
import {useVideoPicker} from './useVideoPicker';

export const PICKER_OPTIONS = [
  {
    value: 'photos',
    icon: 'image-multiple-outline',
    label: 'Photo library',
    description: 'One video, or one for each set',
  },
  {
    value: 'files',
    icon: 'folder-outline',
    label: 'Files',
    description: 'Downloads, cloud drives and camera cards',
  },
];

const UNREADABLE_MESSAGE =
  'That video couldn’t be opened. Check that this phone has room for a copy of it.';

/** Picks videos, lets the user order several, queues them and opens their match. */
export function useVideoUpload(teamName) {
  const navigation = useNavigation();
  const openPicker = useVideoPicker();
  const queue = useUploadQueue();
  // The picker sheet's subject is the match; the order sheet's is the list of videos.
  const pickerSheet = useSheet();
  const orderSheet = useSheet();
  const [isPreparing, setIsPreparing] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runWithProgress(task) {
    setErrorMessage(null);
    setIsPreparing(true);
    try {
      await task();
    } catch {
      setErrorMessage(UNREADABLE_MESSAGE);
    }
    setIsPreparing(false);
  }

  async function queueVideos(videos) {
    const refusal = validatePickedVideos(videos);
    if (refusal) {
      setErrorMessage(refusal);
      return;
    }
    const upload = await queue.addPickedVideos({match: pickerSheet.subject, teamName, videos});
    navigation.replace('Match', {matchId: upload.match.id});
  }

  async function pickVideos(source) {
    const videos = await openPicker(source);
    if (videos.length > 1) {
      orderSheet.openFor(videos);
    } else if (videos.length === 1) {
      await queueVideos(videos);
    }
  }

  return {
    pickerSheet,
    orderSheet,
    isPreparing,
    errorMessage,
    pickVideos: source => runWithProgress(() => pickVideos(source)),
    confirmOrder() {
      orderSheet.close();
      return runWithProgress(() => queueVideos(orderSheet.subject));
    },
  };
}
