import {validatePickedVideos} from '../../../services/upload/validatePickedVideos';

const GIGABYTE = 1024 ** 3;
const HOUR_MS = 3600000;

const createVideo = fields => ({name: 'set.mov', sizeBytes: 1, durationMs: null, ...fields});

test('accepts a video at both limits', () => {
  const video = createVideo({sizeBytes: 4 * GIGABYTE, durationMs: 3 * HOUR_MS});
  expect(validatePickedVideos([video])).toBeNull();
});

test('refuses files that exceed 4 GB together', () => {
  const video = createVideo({sizeBytes: 2.5 * GIGABYTE});
  expect(validatePickedVideos([video, video])).toBe(
    'Together, these videos are 5.0 GB, over the 4 GB limit for one match.',
  );
});

test('refuses a video over 3 hours', () => {
  expect(validatePickedVideos([createVideo({durationMs: 3.5 * HOUR_MS})])).toBe(
    'This video is 3:30:00 long, over the 3-hour limit for one match.',
  );
});

test('names an empty file', () => {
  expect(validatePickedVideos([createVideo({sizeBytes: 0})])).toMatch('set.mov is empty');
});
