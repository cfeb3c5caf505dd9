import {
  chooseVideoSource,
  installScriptedCamera,
  rotatePhone,
  startCamera,
} from './support/camera.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {addTeammate, scorePoints, sendLiveFiles, startStream} from './support/streams.mjs';

async function scanCode(page, text) {
  await page.getByRole('button', {name: 'Keep score'}).click();
  await page.getByLabel('Text of the QR code').fill(text);
  await page.keyboard.press('Enter');
}

const getPointButton = (page, side) => page.getByRole('button', {name: `+1 ${side}`});

test('acceptance check 7: a point on the second phone reaches a viewer within 3 seconds', async ({
  page,
  coach,
  team,
  createPhone,
}) => {
  const [scorer, viewer] = [await createPhone(), await createPhone()];
  const camera = await installScriptedCamera(page);
  await openApp(page, coach);
  await startCamera(page, 'Go Live');
  await camera.recordFiles(3);
  await page.getByRole('button', {name: 'Show scorer QR'}).click();
  await expect(page.getByRole('img', {name: 'Scorer QR code'})).toBeVisible();
  const [{sessionId}] = (await coach.get('/matches')).items;
  const {scorerToken} = await coach.get(`/sessions/${sessionId}`);
  await openApp(scorer, await addTeammate(team, 'Jamie'));
  await scanCode(scorer, `${process.env.STACK_API_URL}/scorer/${scorerToken}`);
  await expect(page.getByText('Jamie joined')).toBeVisible();
  await openApp(viewer, await addTeammate(team, 'Riley'));
  await viewer.getByRole('button', {name: 'Watch Harbor 17U vs Eastlake live'}).click();
  await expect(viewer.getByLabel('Harbor 17U, 0 points')).toBeVisible();

  await getPointButton(scorer, 'Home').click();

  await expect(viewer.getByLabel('Harbor 17U, 1 point, 0 sets, serving')).toBeVisible({
    timeout: 3000,
  });
});

test('the scorer code can be shown before the camera starts', async ({page, coach, team}) => {
  await installScriptedCamera(page);
  await openApp(page, coach);
  await expect(page.getByText(team.name).first()).toBeVisible();
  await chooseVideoSource(page, 'Go Live');
  await expect(page.getByText('Turn your phone sideways')).toBeVisible();
  await rotatePhone(page);

  await page.getByRole('button', {name: 'Show scorer QR'}).click();

  await expect(page.getByRole('img', {name: 'Scorer QR code'})).toBeVisible();
});

test.describe('Scorer', () => {
  let match;

  test.beforeEach(async ({page, coach, team}) => {
    const stream = await startStream(coach, team);
    match = stream.match;
    await openApp(page, await addTeammate(team), `/scorer/${stream.session.scorerToken}`);
    await expect(getPointButton(page, 'Home')).toBeVisible();
  });

  const pollScore = coach => expect.poll(() => coach.get(`/matches/${match.id}/score`));

  test('taps made offline arrive in order', async ({page, context, coach}) => {
    await context.setOffline(true);
    await getPointButton(page, 'Home').click();
    await getPointButton(page, 'Away').click();
    await page.getByRole('button', {name: 'Undo'}).click();
    await expect(page.getByText('Offline · 3 taps waiting')).toBeVisible();

    await context.setOffline(false);

    await pollScore(coach).toMatchObject({lastSeq: 3, pointsHome: 1, pointsAway: 0});
  });

  test('a scorer chooses to add taps that conflict with another scorer', async ({
    page,
    context,
    coach,
  }) => {
    await context.setOffline(true);
    await getPointButton(page, 'Home').click();
    await scorePoints(coach, match, 'aa');
    await context.setOffline(false);

    await expect(page.getByText('The score is now 0–2 in set 1')).toBeVisible();
    await page.getByRole('button', {name: 'Add my taps'}).click();

    await pollScore(coach).toMatchObject({pointsHome: 1, pointsAway: 2});
  });

  test('Next set follows a won set and changes the first server', async ({page, coach}) => {
    await scorePoints(coach, match, 'h'.repeat(25));
    await expect(page.getByText('Harbor 17U won set 1')).toBeVisible();

    await page.getByRole('button', {name: 'Next set'}).click();

    await pollScore(coach).toMatchObject({setNo: 2, setsHome: 1, server: 'away'});
  });
});

test.describe('Live viewer', () => {
  test('plays the stream', async ({page, coach, team, createPhone}) => {
    const camera = await installScriptedCamera(page);
    await openApp(page, coach);
    await startCamera(page, 'Go Live');
    await camera.recordFiles(4);

    const viewer = await createPhone();
    await openApp(viewer, await addTeammate(team), `/team/${team.id}`);

    await expect
      .poll(() => viewer.locator('video').evaluate(video => video.played.length))
      .toBeGreaterThan(0);
  });

  test('the score on the picture follows the playback position', async ({page, coach, team}) => {
    const {match, session} = await startStream(coach, team);
    await sendLiveFiles(coach, session, 8);
    // A player joins 30 seconds before the live edge, at 50 seconds.
    await scorePoints(coach, match, 'h', 45000);
    await scorePoints(coach, match, 'a', 90000);

    await openApp(page, coach, `/team/${team.id}`);

    await expect(page.getByLabel('Score in the video: 1 to 0')).toBeVisible();
    await expect(page.getByLabel('Eastlake, 1 point')).toBeVisible();
  });

  test('Hide spoilers holds back a point that the video has not reached', async ({
    page,
    coach,
    team,
  }) => {
    const {match} = await startStream(coach, team);
    await scorePoints(coach, match, 'h');
    await scorePoints(coach, match, 'h', 60000);
    await openApp(page, coach, `/team/${team.id}`);
    await expect(page.getByLabel('Harbor 17U, 2 points')).toBeVisible();

    await page.getByRole('switch', {name: 'Hide spoilers'}).click();

    await expect(page.getByLabel('Harbor 17U, 1 point,')).toBeVisible();
  });

  test('links to the match when the stream ends', async ({page, coach, team}) => {
    const {session} = await startStream(coach, team);
    await openApp(page, coach, `/team/${team.id}`);
    await expect(page.getByText('Last 5 points')).toBeVisible();

    await coach.patch(`/sessions/${session.id}`, {state: 'ended'});

    await expect(page.getByRole('button', {name: 'Open the match'})).toBeVisible();
  });
});

test('the scanner refuses a QR code that is not a scorer link', async ({page, team}) => {
  await openApp(page, await addTeammate(team));
  await scanCode(page, 'WIFI:S:Harbor Gym;;');
  await expect(page.getByText('That isn’t a Rallyline scorer code')).toBeVisible();
});
