import {execSync} from 'node:child_process';

import {defineConfig} from '@playwright/test';

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return process.env.CHROMIUM_PATH ?? execSync(command, {encoding: 'utf8'}).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

function createScreenshotProject(name, viewport, safeAreaInsets) {
  return {
    name,
    testDir: 'dev/screenshots',
    testMatch: '*.scenes.mjs',
    use: {viewport, safeAreaInsets, deviceScaleFactor: 2},
  };
}

export default defineConfig({
  globalSetup: './test/e2e/support/startStack.mjs',
  workers: 2,
  timeout: 180000,
  expect: {timeout: 20000},
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 20000,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e', use: {viewport: {width: 390, height: 844}}},
    createScreenshotProject(
      'small',
      {width: 360, height: 640},
      {portrait: {top: 24}, landscape: {}},
    ),
    createScreenshotProject(
      'large',
      {width: 430, height: 932},
      {portrait: {top: 59, bottom: 34}, landscape: {left: 59, right: 59, bottom: 21}},
    ),
  ],
});
