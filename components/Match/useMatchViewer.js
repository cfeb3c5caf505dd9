import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useIsOnline} from '../../services/api/useIsOnline';
import {findCurrentRallyIndex} from '../Video/rallyPosition';
import {useClipSequence} from '../Video/useClipSequence';
import {usePlayback} from '../Video/usePlayback';
import {createClipMoment, createRallyMoment} from '../Video/moments';

/** The state of the Match page's player: what it plays, and whether it is docked. */
export function useMatchViewer(videoUrl, rallies) {
  const playback = usePlayback(videoUrl);
  const {sequence, playClips, closeClips} = useClipSequence(playback);
  const rallyIndex = useStore(playback.store, ({positionMs}) =>
    findCurrentRallyIndex(rallies, positionMs),
  );
  const [isSkippingDowntime, setIsSkippingDowntime] = useState(true);
  const [isDocked, setIsDocked] = useState(false);
  const isOnline = useIsOnline();
  const isUnavailableOffline = useStore(
    playback.store,
    ({status}) => !isOnline && status === 'error',
  );

  useEffect(() => {
    playback.skipDowntime(isSkippingDowntime ? rallies : []);
  }, [playback, rallies, isSkippingDowntime]);

  const showPosition = useCallback(
    positionMs => {
      closeClips();
      setIsDocked(false);
      playback.playFrom(positionMs);
    },
    [playback, closeClips],
  );
  const showClips = useCallback(
    clipList => {
      setIsDocked(false);
      playClips(clipList);
    },
    [playClips],
  );
  const selectClip = index => playClips({...sequence, index});

  return {
    playback,
    moment: sequence
      ? createClipMoment(sequence, selectClip)
      : createRallyMoment(rallies, rallyIndex, showPosition),
    currentRally: rallies[rallyIndex],
    sequence,
    selectClip,
    closeClips,
    showClips,
    showPosition,
    isSkippingDowntime,
    setIsSkippingDowntime,
    isDocked: (isDocked || isUnavailableOffline) && rallies.length > 0,
    setIsDocked,
  };
}
