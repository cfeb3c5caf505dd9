import {useNavigation} from '@react-navigation/native';
import {useVideoPlayer} from 'expo-video';
import {useEffect, useMemo, useState} from 'react';

import {Playback} from './Playback';

/**
 * Returns the Playback of the video at `url`. A later `url` is the same video with a new signature
 * and does not restart it; key the calling component by the video to change videos.
 */
export function usePlayback(url) {
  const navigation = useNavigation();
  const [initialUrl] = useState(url);
  const player = useVideoPlayer(initialUrl);
  const playback = useMemo(() => new Playback(player), [player]);
  useEffect(() => playback.subscribe(), [playback]);
  useEffect(() => navigation.addListener('blur', () => playback.pause()), [navigation, playback]);
  return playback;
}
