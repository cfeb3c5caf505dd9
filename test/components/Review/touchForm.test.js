import {
  suggestTouch,
  toActionUpdate,
  UNKNOWN_PLAYER,
} from '../../../components/Review/Editor/touchForm';

const OKAFOR = {key: 'okafor', kind: 'roster', playerId: 'okafor'};
const KILL = {tMs: 5000, teamSide: 'home', type: 'attack', outcome: 'point', player: OKAFOR};

describe('toActionUpdate', () => {
  it('sends only the changed field', () => {
    expect(toActionUpdate(KILL, {...KILL, type: 'block'})).toEqual({type: 'block'});
  });

  it('names a player without a roster entry by number', () => {
    const player = {key: 'jersey-0', kind: 'jersey', jersey: 0};
    expect(toActionUpdate(KILL, {...KILL, player})).toEqual({jerseyDetected: 0});
  });

  it('moves the point with a touch that changes team', () => {
    const edited = {...KILL, teamSide: 'away', player: UNKNOWN_PLAYER};
    expect(toActionUpdate(KILL, edited)).toEqual({
      teamSide: 'away',
      outcome: 'point',
      playerId: null,
    });
  });
});

describe('suggestTouch', () => {
  it.each([
    ['a serve before the first touch', 1000, {type: 'serve', teamSide: 'away'}],
    ['a block just after an attack', 5200, {type: 'block', teamSide: 'away'}],
    ['a dig later after an attack', 5800, {type: 'dig', teamSide: 'away'}],
  ])('suggests %s', (_, tMs, expected) => {
    expect(suggestTouch({server: 'away', actions: [KILL]}, tMs)).toMatchObject(expected);
  });
});
