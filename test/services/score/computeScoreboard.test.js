import cases from '../../../server/internal/volleyball/testdata/scoreboard_cases.json';
import {computeScoreboard} from '../../../services/score/computeScoreboard';

test.each(cases)('$name', ({format, events, expected}) => {
  expect(computeScoreboard(format, events)).toMatchObject(expected);
});
