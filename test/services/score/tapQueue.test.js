import {apiClient} from '../../../services/api/client';
import {ApiError} from '../../../services/api/errors';
import {queryClient} from '../../../services/api/queryClient';
import {scoreKeys} from '../../../services/api/score';
import {queueTap, reapplyTaps, sendQueuedTaps} from '../../../services/score/tapQueue';
import {useAuthenticationStore} from '../../../stores/authentication';
import {useScorerStore} from '../../../stores/scorer';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.useFakeTimers({now: new Date('2027-01-12T18:10:00Z')});

const post = jest.spyOn(apiClient, 'post');
const onDuplicate = jest.fn();

const queueTaps = (...types) => types.forEach(type => queueTap('match', {type, server: 'home'}));
const sendTaps = () => sendQueuedTaps({onDuplicate});
const listPostedEvents = () => post.mock.calls.map(([, event]) => event);
const createConflict = code =>
  new ApiError({code, status: 409, score: {events: [{seq: 4}, {seq: 5}]}});

beforeEach(() => {
  jest.resetAllMocks();
  post.mockImplementation(async (_, event) => ({events: [event]}));
  useAuthenticationStore.setState({userId: 'scorer'});
  useScorerStore.setState({taps: []});
  queryClient.setQueryData(scoreKeys.detail('match'), {
    events: [{seq: 4}],
    clock: {clockOffsetMs: 5000},
    captureStartedAt: '2027-01-12T18:00:00Z',
  });
});

test("a tap carries the server's time and its video time", async () => {
  queueTaps('point_home');
  await sendTaps();
  expect(listPostedEvents()).toMatchObject([
    {occurredAt: '2027-01-12T18:10:05.000Z', tsMs: 605000},
  ]);
});

test('taps continue the seq of stored and queued events', async () => {
  queueTaps('point_home', 'undo');
  await sendTaps();
  queueTaps('point_away');
  await sendTaps();
  expect(listPostedEvents().map(event => event.seq)).toEqual([5, 6, 7]);
});

test('a failed tap is repeated unchanged before any later tap', async () => {
  post.mockRejectedValueOnce(new ApiError({code: 'network'}));
  queueTaps('point_home', 'point_away');
  await sendTaps();
  await sendTaps();
  const [failedEvent] = listPostedEvents();
  expect(listPostedEvents()).toMatchObject([failedEvent, failedEvent, {seq: 6}]);
});

test('overlapping senders post a tap once', async () => {
  queueTaps('point_home');
  await Promise.all([sendTaps(), sendTaps()]);
  expect(post).toHaveBeenCalledTimes(1);
});

test('a point that another scorer counted is dropped', async () => {
  post.mockRejectedValueOnce(createConflict('duplicate_point'));
  queueTaps('point_home');
  await sendTaps();
  expect(useScorerStore.getState().taps).toEqual([]);
  expect(onDuplicate).toHaveBeenCalledTimes(1);
});

test('a seq conflict holds every tap until they are reapplied after the last event', async () => {
  post.mockRejectedValueOnce(createConflict('seq_conflict'));
  queueTaps('point_home', 'point_away');
  await sendTaps();
  await sendTaps();
  reapplyTaps('match');
  await sendTaps();
  expect(listPostedEvents().map(event => event.seq)).toEqual([5, 6, 7]);
});

test("another user's taps are not sent", async () => {
  queueTaps('point_home');
  useAuthenticationStore.setState({userId: 'other'});
  await sendTaps();
  expect(post).not.toHaveBeenCalled();
});
