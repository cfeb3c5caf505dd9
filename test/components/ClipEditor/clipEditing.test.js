import {locateOffset, moveBound, toggleClips} from '../../../components/ClipEditor/clipEditing';

const first = {id: 'first', minStartMs: 4000, startMs: 10000, endMs: 16000, maxEndMs: 20000};
const second = {id: 'second', startMs: 50000, endMs: 54000};

test('selecting a group appends only the missing clips and keeps a trim', () => {
  const trimmed = {...second, endMs: 52000};
  expect(toggleClips([trimmed], [first, second])).toEqual([trimmed, first]);
});

test('toggling a fully selected group removes it', () => {
  expect(toggleClips([first, second], [first])).toEqual([second]);
});

test('a bound stops at the limit of its clip', () => {
  expect(moveBound(first, 'startMs', 0).startMs).toBe(4000);
  expect(moveBound(first, 'endMs', 90000).endMs).toBe(20000);
});

test('a bound stops a second before the other one', () => {
  expect(moveBound(first, 'startMs', 90000).startMs).toBe(15000);
  expect(moveBound(first, 'endMs', 0).endMs).toBe(11000);
});

test('an offset past the first clip lies in the second', () => {
  expect(locateOffset([first, second], 7000)).toEqual({clip: second, positionMs: 51000});
});
