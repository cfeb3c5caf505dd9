import {
  encodeCameraFile,
  installScriptedCamera,
  listFilesInFinalVideo,
  chooseVideoSource,
  startCamera,
} from './support/camera.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';

const repeatFile = (fileIndex, durationSec) => Array(durationSec).fill(fileIndex);

let camera;

test.beforeEach(async ({page, coach, team}) => {
  camera = await installScriptedCamera(page);
  await openApp(page, coach);
  await expect(page.getByText(team.name).first()).toBeVisible();
});

async function stopCamera(page) {
  await page.getByRole('button', {name: 'Stop'}).click();
  await page.getByRole('button', {name: /and save$/}).click();
  await expect(page.getByRole('heading', {name: 'vs Eastlake'})).toBeVisible();
}

test('acceptance check 8: Resume after a force-close puts both parts in one video', async ({
  page,
  coach,
}) => {
  await startCamera(page, 'Record');
  await camera.recordFiles(1);
  await camera.writeOpenFile(10, 0.65);

  await page.goto('/');
  await page.getByRole('button', {name: 'Resume'}).click();
  await camera.writeOpenFile(5);
  await stopCamera(page);

  // The file that was open keeps the whole seconds written before the cut.
  expect((await listFilesInFinalVideo(coach)).join('')).toMatch(/^0{10}1{6,7}2{5}$/);
});

test('acceptance check 9: a stream that loses its network for 60 seconds reaches the Library whole', async ({
  page,
  context,
  coach,
}) => {
  await startCamera(page, 'Go Live');
  await camera.recordFiles(1);
  await context.setOffline(true);
  await camera.recordFiles(6);
  await expect(page.getByText('No signal. Still recording.')).toBeVisible();
  await camera.writeOpenFile(2);
  await stopCamera(page);
  await context.setOffline(false);

  const expected = [0, 1, 2, 3, 4, 5, 6].flatMap(index => repeatFile(index, 10));
  expect(await listFilesInFinalVideo(coach)).toEqual([...expected, ...repeatFile(7, 2)]);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(page.getByRole('button', {name: /vs Eastlake/})).toContainText(/Processing|Ready/);
});

test('a match created and recorded with no network arrives later', async ({
  page,
  context,
  coach,
}) => {
  await context.setOffline(true);
  await startCamera(page, 'Record');
  await camera.writeOpenFile(3);
  await stopCamera(page);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await context.setOffline(false);

  expect(await listFilesInFinalVideo(coach)).toEqual(repeatFile(0, 3));
});

test('recording resumes by itself after the app returns from the background', async ({
  page,
  coach,
}) => {
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(globalThis.document, 'visibilityState', {value, configurable: true});
      globalThis.document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await startCamera(page, 'Record');
  await camera.writeOpenFile(2);

  await setVisibility('hidden');
  await expect(page.getByText('Recording interrupted')).toBeVisible();
  await setVisibility('visible');
  await camera.writeOpenFile(2);
  await stopCamera(page);

  expect(await listFilesInFinalVideo(coach)).toEqual([0, 0, 1, 1]);
});

test('Discard after a force-close removes the match', async ({page, coach}) => {
  const countMatches = async () => (await coach.get('/matches')).totalCount;
  await startCamera(page, 'Record');
  await camera.writeOpenFile(2);
  await expect.poll(countMatches).toBe(1);

  await page.goto('/');
  await page.getByRole('button', {name: 'Discard'}).click();
  await page.getByRole('button', {name: 'Discard recording'}).click();

  await expect.poll(countMatches).toBe(0);
});

test('two picked files survive a restart and are joined in the chosen order', async ({
  page,
  context,
  coach,
}) => {
  await context.route(`${process.env.STACK_API_URL}/sessions/**`, route => route.abort());
  await chooseVideoSource(page, 'Upload video');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Files'}).click();
  const files = [0, 1].map(index => ({
    name: `set${index}.mp4`,
    mimeType: 'video/mp4',
    buffer: encodeCameraFile(index, 2),
  }));
  await (await fileChooser).setFiles(files);
  await page.getByRole('button', {name: 'Move set1.mp4 up'}).click();
  await page.getByRole('button', {name: /^Upload .* MB/}).click();
  await expect(page.getByRole('heading', {name: 'vs Eastlake'})).toBeVisible();

  await page.goto('/');
  await context.unrouteAll();

  expect(await listFilesInFinalVideo(coach)).toEqual([1, 1, 0, 0]);
});

test('a denied microphone offers Settings and keeps upload available', async ({page}) => {
  await page.evaluate(() => (globalThis.deniedPermissions = ['microphone']));
  await chooseVideoSource(page, 'Record');
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();

  await page.getByRole('button', {name: 'Upload a video instead'}).click();

  await expect(page.getByLabel('Opponent')).toHaveValue('Eastlake');
  await expect(page.getByRole('button', {name: 'Upload video'})).toBeEnabled();
});
