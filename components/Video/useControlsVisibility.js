import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useServices} from '../../services/ServicesContext';

const HIDE_DELAY_MS = 3000;

/** Hides the controls during playback, HIDE_DELAY_MS after the last touch on the player. */
export function useControlsVisibility(playback) {
  const {screenReader} = useServices();
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const isPaused = useStore(
    playback.store,
    state => !state.isPlaying && state.status !== 'loading',
  );
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [isTouched, setIsTouched] = useState(false);
  const [wasPaused, setWasPaused] = useState(isPaused);

  if (isPaused !== wasPaused) {
    setWasPaused(isPaused);
    setAreControlsVisible(areControlsVisible || isPaused);
  }

  useEffect(() => {
    if (!areControlsVisible || !isPlaying || isTouched) {
      return undefined;
    }
    const timeout = setTimeout(
      async () => setAreControlsVisible(await screenReader.isEnabled()),
      HIDE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [areControlsVisible, isPlaying, isTouched, screenReader]);

  return {
    areControlsVisible,
    toggleControls: () => setAreControlsVisible(areVisible => !areVisible),
    touchHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
    },
  };
}
