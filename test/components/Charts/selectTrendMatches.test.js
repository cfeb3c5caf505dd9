import {selectTrendMatches} from '../../../components/Charts/selectTrendMatches';

const FULL_MATCH = {attemptCount: 30};
const SHORT_CLIP = {attemptCount: 1};
const hasEnoughData = match => match.attemptCount >= 5;

test('omits a match with too little data', () => {
  expect(selectTrendMatches([FULL_MATCH, SHORT_CLIP], hasEnoughData)).toEqual([FULL_MATCH]);
});

test('keeps every match when none has enough data', () => {
  expect(selectTrendMatches([SHORT_CLIP], hasEnoughData)).toEqual([SHORT_CLIP]);
});
