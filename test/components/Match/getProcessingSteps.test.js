import {getProcessingSteps} from '../../../components/Match/getProcessingSteps';

const preparingMatch = {status: 'processing', stage: 'preparing', byteCount: 3e9, rallyCount: 0};
const analyzingMatch = {
  ...preparingMatch,
  stage: 'analyzing',
  stageProgress: 0.5,
  videoUrl: 'https://example.com/video.mp4',
  durationSec: 4920,
};

const findStep = (match, stage) => getProcessingSteps(match).find(step => step.stage === stage);

test.each([
  [4920, '41 of 82 min'],
  [33, '16 of 33 s'],
])('half of a video of %d s reads %j', (durationSec, expected) => {
  expect(findStep({...analyzingMatch, durationSec}, 'analyzing').value).toBe(expected);
});

test('shows no rally count before a rally is found', () => {
  expect(findStep(preparingMatch, 'scoring')).toMatchObject({state: 'pending', value: null});
});

test('counts provisional rallies while the video is being prepared', () => {
  const actual = findStep({...preparingMatch, rallyCount: 12}, 'scoring');

  expect(actual).toMatchObject({state: 'active', value: '12 so far'});
});

test('does not count the rallies of an earlier analysis', () => {
  expect(findStep({...analyzingMatch, rallyCount: 184}, 'scoring').value).toBeNull();
});

test('ends with the step that failed', () => {
  const actual = getProcessingSteps({...analyzingMatch, status: 'failed'}).at(-1);

  expect(actual).toMatchObject({stage: 'analyzing', state: 'failed', value: 'Stopped'});
});
