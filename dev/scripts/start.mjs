// `npm run dev`: runs the API, a worker, a mail catcher, the browser preview and Metro.
// With --browser-only, it omits the Metro server that phones connect to.
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {networkInterfaces} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';

import {environment, PROJECT_DIRECTORY} from './environment.mjs';
import {startMailCatcher} from './mailCatcher.mjs';
import {DEVELOPMENT_PORTS as PORTS} from './ports.mjs';
import {findMissingPrerequisites, isListening} from './prerequisites.mjs';
import {
  buildBinaries,
  EXPO_CLI_PATH,
  getBinaryPath,
  LOGINS_PATH,
  runProcess,
  seedDemoClub,
  startProcess,
  stopProcess,
  waitForUrl,
} from './processes.mjs';

const {values: options} = parseArgs({options: {'browser-only': {type: 'boolean'}}});
const apiUrl = environment.PUBLIC_URL ?? `http://${getApiHost()}:${PORTS.api}`;
const env = {
  PUBLIC_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  SMTP_URL: environment.SMTP_URL ?? `smtp://127.0.0.1:${PORTS.smtp}`,
};
const children = [];

/** Returns the address at which a phone on the same network reaches this computer. */
function getApiHost() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal);
  return networkInterface && !options['browser-only'] ? networkInterface.address : '127.0.0.1';
}

async function checkPrerequisites() {
  const missingNames = await findMissingPrerequisites();
  if (missingNames.length > 0) {
    throw new Error(`Missing: ${missingNames.join(', ')}. The README lists the prerequisites.`);
  }
  for (const port of Object.values(PORTS)) {
    if (await isListening('127.0.0.1', port)) {
      throw new Error(`Port ${port} is in use. Set PORT to the first of five free ports.`);
    }
  }
}

async function prepareDatabase() {
  await runProcess(getBinaryPath('database'), ['create']).catch(cause => {
    throw new Error('Missing: PostgreSQL. Start it, or set DATABASE_URL to a superuser’s URL.', {
      cause,
    });
  });
  await runProcess(getBinaryPath('rallyline'), ['migrate'], {env});
  await seedDemoClub(env);
}

function startExpo(expoArguments, spawnOptions) {
  const commandArguments = [EXPO_CLI_PATH, 'start', ...expoArguments];
  children.push(startProcess(process.execPath, commandArguments, {env, ...spawnOptions}));
}

async function startServers() {
  await startMailCatcher({smtpPort: PORTS.smtp, inboxPort: PORTS.inbox});
  children.push(
    startProcess(getBinaryPath('rallyline'), ['serve'], {env}),
    startProcess(getBinaryPath('rallyline'), ['worker'], {env}),
  );
  startExpo(['--port', PORTS.preview], {
    cwd: join(PROJECT_DIRECTORY, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (!options['browser-only']) {
    startExpo(['--dev-client', '--port', PORTS.metro], {stdio: 'inherit'});
  }
}

async function printAddresses() {
  await waitForUrl(`http://127.0.0.1:${PORTS.api}/health`);
  await waitForUrl(`http://localhost:${PORTS.preview}/status`);
  console.log(`
Rallyline is running. Ctrl-C stops everything.
  Browser preview  http://localhost:${PORTS.preview}
  API              ${apiUrl}
  Mail inbox       http://127.0.0.1:${PORTS.inbox}

Test logins`);
  const logins = JSON.parse(readFileSync(LOGINS_PATH, 'utf8'));
  for (const [role, {email, password}] of Object.entries(logins)) {
    console.log(`  ${role.padEnd(17)}${email.padEnd(26)}${password}`);
  }
}

function waitForShutdown() {
  return Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...children.map(async child => {
      [process.exitCode] = await once(child, 'exit');
    }),
  ]);
}

try {
  await checkPrerequisites();
  console.log('Building the server');
  await buildBinaries();
  await prepareDatabase();
  await startServers();
  const shutdown = waitForShutdown();
  await Promise.race([printAddresses(), shutdown]);
  await shutdown;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await Promise.all(children.map(stopProcess));
  process.exit();
}
