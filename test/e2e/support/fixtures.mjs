import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import {test as base, expect} from '@playwright/test';

import {createMatch, createTeam, signUp, uploadVideo, waitForStatus} from './api.mjs';
import {renderMatchVideo} from './video.mjs';

export {expect};

/** Opens a document that has access to the app's storage and loads no bundle. */
export async function openBlankPage(page) {
  await page.route('/blank', route => route.fulfill({contentType: 'text/html'}), {times: 1});
  await page.goto('/blank');
}

/** Opens the app at `path`, signed in as `account` or, without one, signed out. */
export async function openApp(page, account, path = '/') {
  if (account) {
    const session = JSON.stringify({token: account.token, userId: account.user.id});
    await openBlankPage(page);
    await page.evaluate(
      value => localStorage.setItem('secureStore.authentication', value),
      session,
    );
  }
  await page.goto(path);
}

// dev/index.js reads window.apiUrl.
async function connectToApi(context) {
  await context.addInitScript(apiUrl => Object.assign(window, {apiUrl}), process.env.STACK_API_URL);
  return context;
}

export const test = base.extend({
  context: async ({context}, provide) => provide(await connectToApi(context)),
  baseURL: ({}, provide) => provide(process.env.STACK_PREVIEW_URL),

  /** A new account. */
  coach: async ({}, provide) => provide(await signUp()),

  /** An indoor team of `coach`, with no players. */
  team: async ({coach}, provide) => provide(await createTeam(coach)),

  /** A generated video of three rallies, with its ground truth. */
  matchVideo: [
    async ({}, provide, {project, workerIndex}) => {
      mkdirSync(project.outputDir, {recursive: true});
      await provide(renderMatchVideo(join(project.outputDir, `match-${workerIndex}.mp4`)));
    },
    {scope: 'worker'},
  ],

  /** `{coach, team, match, rallies}` for `matchVideo`, analysed once. Tests must not change it. */
  readyMatch: [
    async ({matchVideo}, provide) => {
      const coach = await signUp();
      const team = await createTeam(coach);
      const createdMatch = await createMatch(coach, team);
      await uploadVideo(coach, createdMatch, matchVideo.path);
      const match = await waitForStatus(coach, createdMatch, 'ready');
      const {items: rallies} = await coach.get(`/matches/${match.id}/rallies`);
      await provide({coach, team, match, rallies});
    },
    {scope: 'worker'},
  ],

  /** Returns a page with storage of its own, like a second phone. */
  createPhone: async ({browser}, provide) => {
    const contexts = [];
    await provide(async options => {
      contexts.push(await connectToApi(await browser.newContext(options)));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
