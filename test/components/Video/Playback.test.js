import {Playback} from '../../../components/Video/Playback';
import {createFakeVideoPlayer} from '../../fakes/videoPlayer';

const rallies = [
  {startMs: 10000, endMs: 15000},
  {startMs: 30000, endMs: 36000},
];

let player;
let playback;

beforeEach(() => {
  player = createFakeVideoPlayer();
  playback = new Playback(player);
  playback.subscribe();
  playback.skipDowntime(rallies);
});

test('seeks to the next lead-in at the end of a rally', () => {
  playback.play();
  player.reportPosition(15050);
  expect(player.currentTime).toBe(28);
});

test('stays in downtime while paused', () => {
  playback.seek(20000);
  player.reportPosition(20000);
  expect(player.currentTime).toBe(20);
});

test('ignores the previous position that a player reports during a seek', () => {
  playback.playFrom(10000);
  player.reportPosition(20000);
  expect(player.currentTime).toBe(10);
});

test('pauses at the end of the last rally', () => {
  playback.playFrom(35950);
  player.reportPosition(36050);
  expect(player.playing).toBe(false);
});

test('plays on when resumed after the last rally', () => {
  playback.playFrom(36050);
  player.reportPosition(36150);
  expect(player.playing).toBe(true);
});

test('restarts when played at the end of the video', () => {
  playback.seek(60000);
  playback.play();
  expect(player.currentTime).toBe(0);
});

test('does not skip the downtime inside a clip', () => {
  playback.playClip({startMs: 15000, endMs: 17000}, jest.fn());
  player.reportPosition(15100);
  expect(player.currentTime).toBe(15);
});

test('reports the end of a clip once', () => {
  const onEnd = jest.fn();
  playback.playClip({startMs: 11900, endMs: 12000}, onEnd);
  player.reportPosition(12000);
  player.reportPosition(12100);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ends a clip that extends past the end of the video', () => {
  const onEnd = jest.fn();
  playback.playClip({startMs: 58000, endMs: 61000}, onEnd);
  player.reportEnd();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('asks for no time updates while paused', () => {
  playback.play();
  playback.pause();
  expect(player.timeUpdateEventInterval).toBe(0);
});

test('shows the error again when a reload fails', async () => {
  player.replaceAsync = () => Promise.reject(new Error('the player was released'));
  await playback.reload('https://example.com/video.mp4');
  expect(playback.store.getState().status).toBe('error');
});
