import {getSeekRange} from '../../../components/Video/getSeekRange';

const CLIP = {startMs: 60000, endMs: 67000};

test('spans the whole video without a clip', () => {
  expect(getSeekRange(62500, 600)).toEqual({startMs: 0, lengthSec: 600, playedSec: 62});
});

test('spans the clip that is playing', () => {
  expect(getSeekRange(62500, 600, CLIP)).toEqual({startMs: 60000, lengthSec: 7, playedSec: 2.5});
});

test('spans the whole video once playback has left the clip', () => {
  expect(getSeekRange(70000, 600, CLIP)).toEqual({startMs: 0, lengthSec: 600, playedSec: 70});
});
