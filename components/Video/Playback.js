import {createStore} from 'zustand';

import {getSkipTargetMs} from './rallyPosition';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;
const SEEK_TOLERANCE_MS = 500;
const MAX_STALE_UPDATE_COUNT = 20;

/**
 * Controls one expo-video `player`. Its state is in `store`, so that a position update re-renders
 * only the components whose selected value changes.
 */
export class Playback {
  store = createStore(() => ({positionMs: 0, isPlaying: false, status: 'loading', rate: 1}));

  #skippedRallies = [];
  #clip = null;
  #pendingSeek = null;

  constructor(player) {
    this.player = player;
  }

  /** Subscribes to the player's events. Returns the unsubscriber. */
  subscribe() {
    const {player, store} = this;
    store.setState({status: player.status, isPlaying: player.playing});
    const subscriptions = [
      player.addListener('timeUpdate', ({currentTime}) =>
        this.#updatePosition(Math.round(currentTime * 1000)),
      ),
      player.addListener('playingChange', ({isPlaying}) => this.#updatePlaying(isPlaying)),
      player.addListener('statusChange', ({status}) => store.setState({status})),
      player.addListener('playToEnd', () => this.#endClip()),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }

  play() {
    const {positionMs} = this.store.getState();
    const durationMs = this.player.duration * 1000;
    // Native players ignore play() at the end of the video.
    if (durationMs > 0 && positionMs >= durationMs - SEEK_TOLERANCE_MS) {
      this.seek(0);
    }
    this.player.play();
  }

  pause() {
    this.player.pause();
  }

  setMuted(isMuted) {
    this.player.muted = isMuted;
  }

  seek(positionMs) {
    this.#pendingSeek = {positionMs, staleUpdateCount: 0};
    this.player.currentTime = positionMs / 1000;
    this.store.setState({positionMs});
  }

  playFrom(positionMs) {
    this.seek(Math.max(0, positionMs));
    this.player.play();
  }

  /** Plays `startMs` to `endMs` without skipping downtime, then calls `onEnd`. */
  playClip({startMs, endMs}, onEnd) {
    this.#clip = {endMs, onEnd};
    this.playFrom(startMs);
  }

  clearClip() {
    this.#clip = null;
  }

  setRate(rate) {
    const {isPlaying, status} = this.store.getState();
    this.player.playbackRate = rate;
    this.store.setState({rate});
    // On iOS, setting the rate also starts playback.
    if (!isPlaying && status !== 'loading') {
      this.pause();
    }
  }

  /** Skips the downtime around `rallies` from now on. An empty list skips nothing. */
  skipDowntime(rallies) {
    this.#skippedRallies = rallies;
  }

  /** Loads `url` again after a playback error and resumes at `positionMs`. */
  async reload(url, positionMs = this.store.getState().positionMs) {
    try {
      await this.player.replaceAsync(url);
      this.playFrom(positionMs);
    } catch {
      // The video is still unreachable, or its screen has closed and released the player.
      this.store.setState({status: 'error'});
    }
  }

  #updatePlaying(isPlaying) {
    this.store.setState({isPlaying});
    // Android's timer would otherwise run while paused, also on covered screens and in the background.
    this.player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_SECONDS : 0;
    if (!isPlaying) {
      this.#updatePosition(Math.round(this.player.currentTime * 1000));
    }
  }

  #updatePosition(positionMs) {
    if (this.#isUpdateStale(positionMs)) {
      return;
    }
    this.#pendingSeek = null;
    const {positionMs: previousMs, isPlaying} = this.store.getState();
    this.store.setState({positionMs});
    if (!isPlaying) {
      return;
    }
    if (!this.#clip) {
      this.#applyDowntimeSkip(previousMs, positionMs);
    } else if (positionMs >= this.#clip.endMs) {
      this.#endClip();
    }
  }

  // Native players keep reporting the previous position until a seek completes.
  #isUpdateStale(positionMs) {
    const seek = this.#pendingSeek;
    if (!seek || Math.abs(positionMs - seek.positionMs) <= SEEK_TOLERANCE_MS) {
      return false;
    }
    seek.staleUpdateCount += 1;
    return seek.staleUpdateCount <= MAX_STALE_UPDATE_COUNT;
  }

  #applyDowntimeSkip(previousMs, positionMs) {
    const targetMs = getSkipTargetMs(this.#skippedRallies, positionMs);
    const lastRally = this.#skippedRallies.at(-1);
    if (targetMs !== null) {
      this.seek(targetMs);
    } else if (lastRally && previousMs < lastRally.endMs && positionMs >= lastRally.endMs) {
      this.pause();
    }
  }

  #endClip() {
    const clip = this.#clip;
    this.#clip = null;
    clip?.onEnd();
  }
}
