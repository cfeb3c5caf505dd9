import {getBinaryPath, runProcess} from '../../dev/scripts/processes.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {startStream} from './support/streams.mjs';

const KILL = 'away#4 serve; home#7 attack point';

test('a viewer follows the score sheet while the match is live', async ({page, coach, team}) => {
  const {match} = await startStream(coach, team);
  await runProcess(getBinaryPath('script'), [match.id, KILL]);
  await openApp(page, coach);
  await page.getByRole('button', {name: /^Watch/}).click();

  await page.getByRole('button', {name: /Stats so far/}).click();
  await expect(page.getByLabel('Harbor 17U, kills: 1')).toBeVisible();
  await runProcess(getBinaryPath('script'), [match.id, KILL, KILL]);

  await expect(page.getByLabel('Harbor 17U, kills: 2')).toBeVisible();
});
