// Playwright's global set-up: the real server, a worker, a mail catcher and the exported preview,
// on a database of their own. With USE_DEV_SERVER=1 the tests use a running `npm run dev` instead.
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, openSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';

import serveFiles from 'serve-handler';

import {DATA_DIRECTORY, environment, PROJECT_DIRECTORY} from '../../../dev/scripts/environment.mjs';
import {startMailCatcher} from '../../../dev/scripts/mailCatcher.mjs';
import {DEVELOPMENT_PORTS} from '../../../dev/scripts/ports.mjs';
import {
  buildBinaries,
  EXPO_CLI_PATH,
  getBinaryPath,
  runProcess,
  seedDemoClub,
  startProcess,
  stopProcess,
  waitForUrl,
} from '../../../dev/scripts/processes.mjs';

const getLocalUrl = port => `http://127.0.0.1:${port}`;

// Playwright's workers inherit these variables.
function exportAddresses(ports) {
  process.env.STACK_API_URL = getLocalUrl(ports.api);
  process.env.STACK_PREVIEW_URL = `http://localhost:${ports.preview}`;
  process.env.STACK_INBOX_URL = getLocalUrl(ports.inbox);
}

async function findFreePorts(names) {
  const servers = names.map(() => createServer().listen(0));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const entries = names.map((name, index) => [name, servers[index].address().port]);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return Object.fromEntries(entries);
}

async function startPreview(port, outputDirectory, cleanups) {
  await runProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {cwd: join(PROJECT_DIRECTORY, 'dev'), stdio: ['ignore', 'ignore', 'inherit']},
  );
  const options = {public: outputDirectory, rewrites: [{source: '**', destination: '/index.html'}]};
  const server = createServer((request, response) => serveFiles(request, response, options));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  cleanups.push(() => server.close());
}

async function startServer(ports, cleanups) {
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = `/rallyline_e2e_${randomUUID().slice(0, 8)}`;
  const env = {
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: mkdtempSync(join(DATA_DIRECTORY, 'e2e-media-')),
    PORT: String(ports.api),
    PUBLIC_URL: getLocalUrl(ports.api),
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    BCRYPT_COST: '4',
  };
  // Tests that run a development command need the same settings.
  Object.assign(process.env, env);
  cleanups.push(() => rmSync(env.MEDIA_DIRECTORY, {recursive: true}));
  const logFile = openSync(join(DATA_DIRECTORY, 'e2e-server.log'), 'w');
  const options = {env, stdio: ['ignore', logFile, logFile]};

  await buildBinaries();
  await runProcess(getBinaryPath('database'), ['create'], {env});
  cleanups.push(() => runProcess(getBinaryPath('database'), ['drop'], {env}));
  await runProcess(getBinaryPath('rallyline'), ['migrate'], {env});
  if (process.env.SEED_DEMO_CLUB) {
    await seedDemoClub(env);
  }
  for (const subcommand of ['serve', 'worker']) {
    const child = startProcess(getBinaryPath('rallyline'), [subcommand], options);
    cleanups.push(() => stopProcess(child));
  }
  await waitForUrl(`${env.PUBLIC_URL}/health`);
}

export default async function startStack() {
  if (process.env.USE_DEV_SERVER) {
    exportAddresses(DEVELOPMENT_PORTS);
    return undefined;
  }
  const cleanups = [];
  async function stopStack() {
    for (const runCleanup of cleanups.reverse()) {
      await runCleanup();
    }
  }
  try {
    mkdirSync(DATA_DIRECTORY, {recursive: true});
    const ports = await findFreePorts(['api', 'preview', 'inbox', 'smtp']);
    exportAddresses(ports);
    const mailCatcher = await startMailCatcher({smtpPort: ports.smtp, inboxPort: ports.inbox});
    cleanups.push(() => mailCatcher.stop());
    await startServer(ports, cleanups);
    await startPreview(ports.preview, join(PROJECT_DIRECTORY, 'dev/dist'), cleanups);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
