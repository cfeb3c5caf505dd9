import {
  installScriptedCamera,
  chooseVideoSource,
  rotatePhone,
  startCamera,
} from '../../test/e2e/support/camera.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {addTeammate, scorePoints} from '../../test/e2e/support/streams.mjs';
import {openAppWithEmptyCache, test} from './fixtures.mjs';
import {LONG_OPPONENT_NAME, LONG_TEAM_NAME} from './longNames.mjs';

const pressButton = (page, name) => page.getByRole('button', {name}).last().click();

async function pickFiles(page, names) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Files');
  const buffer = Buffer.alloc(400000);
  await (
    await fileChooser
  ).setFiles(names.map(name => ({name, mimeType: 'video/quicktime', buffer})));
}

let camera;

test.beforeEach(async ({page, coach, team, saveScreenshot: _}) => {
  camera = await installScriptedCamera(page);
  await openApp(page, coach);
  await page.getByText(team.name).first().waitFor();
});

test('upload', async ({page, context, saveScreenshot}) => {
  await pressButton(page, 'New match');
  await page.getByLabel('Opponent').fill('Eastlake');
  await saveScreenshot('new-match');
  await context.setOffline(true);
  await saveScreenshot('new-match-offline');

  await pressButton(page, 'Upload video');
  await saveScreenshot('new-match-picker');
  await pickFiles(page, ['Set 1.mov', 'Set 2.mov', 'Set 3.mov']);
  await page.getByText('Check the order').waitFor();
  await saveScreenshot('new-match-order');

  await pressButton(page, /^Upload .* MB/);
  await page.getByText('Waiting for a connection').waitFor();
  await pressButton(page, /^Back$/);
  await page.getByRole('tab', {name: 'Library'}).click();
  await saveScreenshot('library-queued');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, 'Uploads');
  await saveScreenshot('uploads');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel upload');
  await context.setOffline(false);
  await saveScreenshot('uploads-empty');
});

test('a failed upload', async ({page, saveScreenshot}) => {
  await page.route('**/chunks/*', route =>
    route.fulfill({status: 404, json: {code: 'not_found', message: 'Not found'}}),
  );
  await chooseVideoSource(page, 'Upload video');
  await pickFiles(page, ['Match.mov']);
  await page.getByText('Failed', {exact: true}).last().waitFor();
  await saveScreenshot('upload-failed');
});

test('a video over the size limit', async ({page, saveScreenshot}) => {
  await page.evaluate(() => {
    Object.defineProperty(File.prototype, 'size', {value: 5.2 * 1024 ** 3});
  });
  await chooseVideoSource(page, 'Upload video');
  await pickFiles(page, ['Match.mov']);
  await page.getByText('over the 4 GB limit').waitFor();
  await saveScreenshot('new-match-too-large');
});

test('an unavailable microphone, camera and storage', async ({page, saveScreenshot}) => {
  await page.evaluate(() => (globalThis.deniedPermissions = ['microphone']));
  await chooseVideoSource(page, 'Record');
  await page.getByText('Microphone access is off').waitFor();
  await saveScreenshot('record-microphone-denied');
  await pressButton(page, 'Close');

  await page.evaluate(() => {
    Object.assign(globalThis, {deniedPermissions: [], isCameraUnavailable: true, freeBytes: 6e8});
  });
  await pressButton(page, 'Record');
  await page.getByText('Turn your phone sideways').waitFor();
  await rotatePhone(page);
  await page.getByText('The camera didn’t open').waitFor();
  await saveScreenshot('record-camera-failed');

  await page.evaluate(() => (globalThis.isCameraUnavailable = false));
  await pressButton(page, 'Retry');
  await saveScreenshot('record-low-storage');
});

test('record', async ({page, saveScreenshot}) => {
  await page.evaluate(() => (globalThis.batteryLevel = 0.14));
  await chooseVideoSource(page, 'Record');
  await page.getByText('Turn your phone sideways').waitFor();
  await saveScreenshot('record-rotation-hint');
  await rotatePhone(page);
  await saveScreenshot('record-framing');
  await pressButton(page, 'Record');
  await camera.recordFiles(3);
  await pressButton(page, 'Stop');
  await saveScreenshot('record-stop');

  await rotatePhone(page);
  await page.goto('/');
  await page.getByText('Pick up where you left off?').waitFor();
  await saveScreenshot('record-resume');
  await pressButton(page, 'Discard');
  await saveScreenshot('record-discard');
  await pressButton(page, 'Keep it');
  await page.evaluate(() => (globalThis.deniedPermissions = ['camera']));
  await pressButton(page, 'Resume');
  await saveScreenshot('record-camera-denied');
});

test('go live', async ({page, context, coach, team, saveScreenshot}) => {
  await startCamera(page, 'Go Live');
  await camera.recordFiles(2);
  await pressButton(page, 'Show scorer QR');
  await page.getByRole('img', {name: 'Scorer QR code'}).waitFor();
  const [match] = (await coach.get('/matches')).items;
  const {scorerToken} = await coach.get(`/sessions/${match.sessionId}`);
  await (await addTeammate(team, 'Jamie')).post('/scorer/join', {token: scorerToken});
  await scorePoints(coach, match, `${'ha'.repeat(16)}hh`);
  await page.getByLabel('Score in the video: 18 to 16').waitFor();
  await saveScreenshot('go-live-scorer-qr');
  await pressButton(page, 'Done');
  await saveScreenshot('go-live');
  await page.route('**/chunks/*', () => {});
  await camera.recordFiles(3);
  await page.getByText('Weak signal. Still recording.').waitFor();
  await saveScreenshot('go-live-weak-signal');
  await context.setOffline(true);
  await saveScreenshot('go-live-offline');
});

test('go live with long names', async ({page, coach, team, saveScreenshot}) => {
  await coach.patch(`/teams/${team.id}`, {name: LONG_TEAM_NAME});
  await openAppWithEmptyCache(page, coach);
  await startCamera(page, 'Go Live', LONG_OPPONENT_NAME);
  await camera.recordFiles(1);
  await page.getByText('Stream is good').waitFor();
  const [match] = (await coach.get('/matches')).items;
  await scorePoints(coach, match, 'hah');
  await page.getByLabel('Score in the video: 2 to 1').waitFor();
  await page.context().setOffline(true);
  await saveScreenshot('go-live-long-names');
});
