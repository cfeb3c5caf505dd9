import {getButton, getField} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {createPlainMatch} from '../../test/e2e/support/scriptedMatch.mjs';
import {findDemoVideo, logInAs} from './demoClub.mjs';
import {test} from './fixtures.mjs';

const PICTURE_LOAD_MS = 2000;

async function openDemoMatch(page, discipline) {
  const coach = await logInAs('coach');
  await openApp(page, coach, `/match/${(await findDemoVideo(coach, discipline)).id}`);
  await getButton(page, /^Rally 1:/).waitFor();
}

async function openReview(page, discipline) {
  await openDemoMatch(page, discipline);
  await getButton(page, /to check in Review/).click();
  await page.waitForTimeout(PICTURE_LOAD_MS);
}

async function dismissSheet(page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

/** Changes the review that the app receives, for states that the demo matches do not have. */
function overrideReview(page, getOverrides) {
  return page.route('**/review', async route => {
    const response = await route.fetch();
    const review = await response.json();
    await route.fulfill({response, json: {...review, ...getOverrides(review)}});
  });
}

test('queue and sheets', async ({page, context, saveScreenshot}) => {
  await openReview(page);
  await getButton(page, 'Pause clip').click();
  await saveScreenshot('review-queue');

  const sheetButtons = {
    touch: 'Change',
    assign: /^Assign /,
    jerseys: /^Jersey numbers/,
    side: /^Your side/,
    history: /^Corrections/,
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await getButton(page, label).click();
    await page.waitForTimeout(PICTURE_LOAD_MS);
    await saveScreenshot(`review-sheet-${name}`);
    await dismissSheet(page);
  }
  await saveScreenshot('review-whole-match');

  await getButton(page, /^Starting line-up/).click();
  for (const index of [1, 2, 3]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await saveScreenshot('review-sheet-lineup');
  await dismissSheet(page);

  await context.setOffline(true);
  await getButton(page, 'Confirm').scrollIntoViewIfNeeded();
  await saveScreenshot('review-offline');
  await context.setOffline(false);

  await getButton(page, /^Final set scores/).click();
  await getField(page, /^Set 1/)
    .first()
    .fill('');
  await getButton(page, 'Save scores').click();
  await saveScreenshot('review-sheet-scores');
});

test('each kind of question', async ({page, saveScreenshot}) => {
  const kinds = ['home_end', 'court', 'set_score', 'winner', 'rally', 'missed_rally', 'ending'];
  await overrideReview(page, ({questions: [question]}) => ({
    questions: kinds.map(kind => ({...question, kind, action: null})),
    questionCount: kinds.length,
  }));
  await openReview(page);
  for (const kind of kinds) {
    await saveScreenshot(`review-question-${kind}`);
    await getButton(page, 'Skip for now').click();
  }
});

test('a flagged touch', async ({page, saveScreenshot}) => {
  await overrideReview(page, ({questions: [question]}) => ({
    questions: [
      {...question, kind: 'touch', action: {...question.action, isFlagged: true, confidence: 0.42}},
    ],
  }));
  await openReview(page);
  await getButton(page, 'Pause clip').click();
  await saveScreenshot('review-question-touch');
});

test('unnamed beach players, while reprocessing', async ({page, saveScreenshot}) => {
  await overrideReview(page, ({players}) => ({
    questions: [],
    isReprocessing: true,
    players: players.map(detected => ({
      ...detected,
      needsName: true,
      player: {...detected.player, kind: 'cluster', name: 'Player A', jersey: null},
    })),
  }));
  await openReview(page, 'beach');
  await saveScreenshot('review-empty-queue');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('court editor', async ({page, saveScreenshot}) => {
  await openReview(page);
  await getButton(page, /^Court and net/).click();
  await page.waitForTimeout(PICTURE_LOAD_MS);
  await saveScreenshot('review-court');
});

// Other scenes use the indoor match at the same time, so this one changes the beach match.
test('rally editor', async ({page, saveScreenshot}) => {
  await openDemoMatch(page, 'beach');
  await saveScreenshot('match-beach');
  await getButton(page, /^Rally 3:/).click();
  await saveScreenshot('review-rally-row');
  await getButton(page, 'Edit rally').click();
  await getButton(page, 'Play touch 1').click();
  await page.waitForTimeout(PICTURE_LOAD_MS);
  await saveScreenshot('review-editor');

  await page.getByRole('radio', {checked: false}).click();
  await getButton(page, 'Undo').waitFor();
  await saveScreenshot('review-editor-changed');
  await getButton(page, 'Undo').click();
  await getButton(page, /^Undone/).waitFor();
  await getButton(page, 'Delete rally').scrollIntoViewIfNeeded();
  await saveScreenshot('review-editor-options');

  await getButton(page, 'Add a rally after this one').click();
  await getButton(page, 'Mark the serve').click();
  await saveScreenshot('review-new-rally');
});

test('no rallies', async ({page, coach, team, saveScreenshot}) => {
  await openApp(page, coach, `/match/${(await createPlainMatch(coach, team, 4)).id}`);
  await getButton(page, 'Add a rally yourself').waitFor();
  await saveScreenshot('review-no-rallies');
});

test('loading and failure', async ({page, saveScreenshot}) => {
  const failure = Promise.withResolvers();
  await page.route('**/review', route => failure.promise.then(() => route.abort()));
  await openDemoMatch(page);
  await page.getByRole('tab', {name: /Review/}).click();
  await saveScreenshot('review-loading');
  failure.resolve();
  await getButton(page, /Retry|Try again/).waitFor();
  await saveScreenshot('review-error');
});
