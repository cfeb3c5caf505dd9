// Usage: analyze.mjs [OPTION...] VIDEO. Builds the server and runs `rallyline analyze`.
import {once} from 'node:events';

import {buildBinaries, getBinaryPath, startProcess} from './processes.mjs';

await buildBinaries();
// npm runs scripts in the project's root, and INIT_CWD is where the user's relative paths start.
const child = startProcess(getBinaryPath('rallyline'), ['analyze', ...process.argv.slice(2)], {
  cwd: process.env.INIT_CWD,
});
const [exitCode] = await once(child, 'exit');
process.exitCode = exitCode ?? 1;
