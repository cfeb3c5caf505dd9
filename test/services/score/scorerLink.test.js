import {setApiUrl} from '../../../services/api/client';
import {getScorerLink, parseScorerLink} from '../../../services/score/scorerLink';

test('the scanner reads the link that the camera shows', () => {
  setApiUrl('https://rallyline.example/api');
  expect(parseScorerLink(getScorerLink('Ab_9-x'))).toBe('Ab_9-x');
});

test.each([
  ['rallyline://scorer/token', 'token'],
  ['https://rallyline.example/join/K7QM4XPD', null],
  ['WIFI:S:Harbor Gym;;', null],
])('%s has the token %s', (text, expected) => {
  expect(parseScorerLink(text)).toBe(expected);
});
