import * as fc from 'fast-check';

import {parseRoster} from '../../../components/Team/Roster/parseRoster';

const RILEY = {jersey: 7, name: 'Riley Okafor', position: 'OH'};
const SEED = 20270108;

const getProblems = (...parameters) =>
  parseRoster(...parameters).rejectedLines.map(({problem}) => problem);

test.each([
  '7 Riley Okafor OH',
  '#7 Riley Okafor (OH)',
  '#7 - Riley Okafor - Outside hitter',
  '7. Riley Okafor outside hitter',
  '7-Riley Okafor OH',
  '7 OH Riley Okafor',
  '7 Riley Okafor OH 5-10 Jr',
  '07,Riley Okafor,oh',
  '7;Riley;Okafor;OH',
  'Riley,Okafor,7,OH',
  'Riley Okafor, 7, Outside',
  'Riley Okafor – No. 7 – OH/DS',
  '7 Okafor, Riley (OH)',
  '"Okafor, Riley",7,OH',
  '7\tOkafor, Riley\tOH',
  '7\tRiley Okafor\tOH\t5\'10"\tJr.\tSeattle, WA',
  '7\tRiley\tOkafor\t11th\tOH\triley7@example.com\t(206) 555-0142',
  '7 Riley Okafor OH 5-10 2028',
  '| 7 | Riley Okafor | OH |',
  '• 🏐 Riley\u00a0Okafor #7 OH',
  '\ufeff  7   Riley  Okafor   OH\r\n',
])('reads the line %j', line => {
  expect(parseRoster(line)).toMatchObject({players: [RILEY], rejectedLines: []});
});

test.each([
  'Sandra Oh',
  'Mary Jane Oh',
  'Sam L',
  'Ana Maria S.',
  'Zoë O’Neil-Park',
  '李娜',
  'Sam Hill Jr.',
])('keeps the name %s whole', name => {
  expect(parseRoster(`0 ${name}`).players).toEqual([{jersey: 0, name, position: 'other'}]);
});

test('takes columns from a heading row', () => {
  const text = '#\tLast name\tFirst name\tGrade\tJersey\tPos\n1\tOkafor\tRiley\t11\t7\tOH';

  expect(parseRoster(text)).toMatchObject({players: [RILEY], rejectedLines: []});
});

test('reads a table that was copied as one cell a line', () => {
  expect(parseRoster('7\nRiley Okafor\nOH\n2\nNoa Haddad').players).toEqual([
    RILEY,
    {jersey: 2, name: 'Noa Haddad', position: 'other'},
  ]);
});

test('splits several players on one line', () => {
  const {players} = parseRoster('Riley #7, Jordan #12 and Sam #4');

  expect(players.map(({jersey, name}) => `${jersey} ${name}`)).toEqual([
    '7 Riley',
    '12 Jordan',
    '4 Sam',
  ]);
});

test('does not mistake list numbers for jerseys', () => {
  const {players, rejectedLines} = parseRoster('1. Riley Okafor 7\n2. Noa Haddad\n3. Dani Park 1');

  expect(players.map(player => player.jersey)).toEqual([7, 1]);
  expect(rejectedLines).toEqual([{line: 'Noa Haddad', problem: 'No jersey number'}]);
});

test.each([
  ['Harbor 17U roster', 'No jersey number'],
  ['Roster 2026-27', 'No jersey number'],
  ['Riley Okafor, 7, 11', 'More than one number. Put # before the jersey.'],
  ['#7 Riley Okafor #12 Jordan Reyes', 'More than one number. Put # before the jersey.'],
  ['100 Riley Okafor', 'Jersey numbers go from 0 to 99'],
  ['Practice at 6 on Monday', 'This doesn’t look like a player'],
  ['7, OH', 'No name'],
])('rejects %j with its cause', (line, expectedProblem) => {
  expect(getProblems(line)).toEqual([expectedProblem]);
});

test('rejects a jersey that an earlier line uses', () => {
  expect(getProblems('7 Riley Okafor\n7 Avery Chen')).toEqual([
    'Jersey already used by Riley Okafor',
  ]);
});

test('rejects a jersey that the roster uses', () => {
  expect(getProblems('7 Avery Chen', [RILEY])).toEqual(['Jersey already used by Riley Okafor']);
});

test('reads any column order with any delimiter', () => {
  const playerArbitrary = fc.record({
    jersey: fc.integer({min: 0, max: 99}),
    name: fc.constantFrom('Riley Okafor', 'José Núñez', 'Mary-Kate van der Berg', 'D’Arcy Oh'),
    position: fc.constantFrom('S', 'OH', 'OPP', 'MB', 'L', 'DS'),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(playerArbitrary, {selector: player => player.jersey}),
      fc.shuffledSubarray(['jersey', 'name', 'position'], {minLength: 3}),
      fc.constantFrom('\t', ',', ', ', ';', ' | ', ' - '),
      (players, columns, delimiter) => {
        const lines = players.map(player => columns.map(column => player[column]).join(delimiter));
        expect(parseRoster(lines.join('\n')).players).toEqual(players);
      },
    ),
    {seed: SEED},
  );
});

test('returns only players that the server accepts, for any text', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), lines => {
      const {players} = parseRoster(lines.join('\n'));
      expect(new Set(players.map(player => player.jersey)).size).toBe(players.length);
      for (const {jersey, name} of players) {
        expect(String(jersey)).toMatch(/^\d{1,2}$/);
        expect(name.trim()).not.toBe('');
      }
    }),
    {seed: SEED, numRuns: 500},
  );
});
