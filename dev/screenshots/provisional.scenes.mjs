import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {scorePoints, startStream} from '../../test/e2e/support/streams.mjs';
import {getBinaryPath, runProcess} from '../scripts/processes.mjs';
import {test} from './fixtures.mjs';

const NAMES_BY_JERSEY = {2: 'Maya Chen', 5: 'Ava Torres', 7: 'Riley Okafor', 12: 'Zoe Brandt'};
const RALLIES = [
  'away#4 serve; home#2 pass; home#5 set; home#7 attack point',
  'home#12 serve point',
  'home#12 serve; away#3 pass; away#1 set; away#9 attack; home#2 dig; home#5 set; home#12 attack point',
  'home#12 serve; away#3 pass; away#1 set; away#9 attack point',
];

test('stats so far', async ({page, coach, team, saveScreenshot}) => {
  for (const [jersey, name] of Object.entries(NAMES_BY_JERSEY)) {
    await coach.post(`/teams/${team.id}/players`, {name, jersey: Number(jersey), position: 'OH'});
  }
  const {match, session} = await startStream(coach, team);
  await scorePoints(coach, match, 'hhha'.repeat(3));
  await runProcess(getBinaryPath('script'), [match.id, ...RALLIES, ...RALLIES, ...RALLIES]);
  await openApp(page, coach);
  await page.getByRole('button', {name: /^Watch/}).click();
  const link = page.getByRole('button', {name: /Stats so far/});
  await link.scrollIntoViewIfNeeded();
  await saveScreenshot('provisional-link');

  await link.click();
  await page.getByLabel('Harbor 17U, kills: 6').waitFor();
  await saveScreenshot('provisional-score-sheet');
  await page.getByRole('tab', {name: 'Rallies'}).click();
  await page.getByText('7 touches').first().waitFor();
  await saveScreenshot('provisional-rallies');

  await coach.delete(`/sessions/${session.id}`);
  await page.getByText('No rallies so far').waitFor();
  await saveScreenshot('provisional-empty');
});
