// Child processes of the development and end-to-end stacks.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {DATA_DIRECTORY, environment, PROJECT_DIRECTORY} from './environment.mjs';

const BINARY_DIRECTORY = join(DATA_DIRECTORY, 'bin');
const START_TIMEOUT_MS = 120000;

export const EXPO_CLI_PATH = join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');
export const LOGINS_PATH = join(PROJECT_DIRECTORY, 'dev/logins.json');

export function getBinaryPath(name) {
  return join(BINARY_DIRECTORY, name);
}

/** Spawns `command` with the development settings; `options.env` overrides some of them. */
export function startProcess(command, commandArguments, {env, ...options} = {}) {
  return spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {...environment, ...env},
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
}

/** Runs `command` to completion, and throws when its exit code is not 0. */
export async function runProcess(command, commandArguments, options) {
  const [exitCode] = await once(startProcess(command, commandArguments, options), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} ${commandArguments.join(' ')} exited with code ${exitCode}`);
  }
}

export async function stopProcess(child) {
  if (child.kill()) {
    await once(child, 'exit');
  }
}

/** Compiles the server and its development commands into the binary directory. */
export function buildBinaries() {
  return runProcess('go', ['build', '-o', `${BINARY_DIRECTORY}/`, './cmd/...', './dev/...'], {
    cwd: join(PROJECT_DIRECTORY, 'server'),
  });
}

/** Creates the demo club and its logins, unless they exist. */
export function seedDemoClub(env) {
  return runProcess(getBinaryPath('seed'), [LOGINS_PATH], {env});
}

export async function waitForUrl(url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(200);
  }
}
