import {useStore} from 'zustand';

import {IconButton} from '../Common/IconButton';

export function PlayButton({playback, ...buttonProps}) {
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  return isPlaying ? (
    <IconButton icon="pause" label="Pause" onPress={() => playback.pause()} {...buttonProps} />
  ) : (
    <IconButton icon="play" label="Play" onPress={() => playback.play()} {...buttonProps} />
  );
}
