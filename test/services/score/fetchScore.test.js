import {apiClient} from '../../../services/api/client';
import {fetchScore} from '../../../services/api/score';

const createEvent = (seq, ageSec, id = `event-${seq}`) => ({
  id,
  seq,
  occurredAt: new Date(Date.now() - 1000 * ageSec).toISOString(),
});

function serveEvents(events) {
  return jest.spyOn(apiClient, 'get').mockImplementation(async (_, {params}) => ({
    events: events.filter(({seq}) => seq > params.afterSeq),
    serverTime: new Date().toISOString(),
  }));
}

const EVENTS = [createEvent(1, 300), createEvent(2, 200), createEvent(3, 100), createEvent(4, 5)];

let previous;

beforeEach(async () => {
  serveEvents(EVENTS);
  previous = await fetchScore('match');
});

test('a later poll asks only from the last settled event', async () => {
  const get = serveEvents(EVENTS);
  const score = await fetchScore('match', previous);
  expect(get).toHaveBeenLastCalledWith('/matches/match/score', {params: {afterSeq: 2}});
  expect(score.events).toEqual(EVENTS);
});

test('a recent event takes its corrected video time', async () => {
  serveEvents(EVENTS.with(3, {...EVENTS[3], tsMs: 41500}));
  const score = await fetchScore('match', previous);
  expect(score.events[3].tsMs).toBe(41500);
});

test('the events of a discarded recording are forgotten', async () => {
  const expected = [1, 2, 3].map(seq => createEvent(seq, 1, `new-${seq}`));
  serveEvents(expected);
  const score = await fetchScore('match', previous);
  expect(score.events).toEqual(expected);
});
