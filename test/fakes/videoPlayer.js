import {EventEmitter} from 'node:events';

/** The part of expo-video's player that Playback uses. `reportPosition` emits a time update. */
export function createFakeVideoPlayer() {
  const emitter = new EventEmitter();
  const player = {
    currentTime: 0,
    duration: 60,
    playing: false,
    status: 'readyToPlay',
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return {remove: () => emitter.off(eventName, listener)};
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    reportPosition: positionMs => emitter.emit('timeUpdate', {currentTime: positionMs / 1000}),
    reportEnd: () => emitter.emit('playToEnd'),
  };
  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    emitter.emit('playingChange', {isPlaying});
  }
  return player;
}
