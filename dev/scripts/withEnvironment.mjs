// Usage: withEnvironment.mjs COMMAND [ARGUMENT...]. Runs COMMAND with the development settings.
import {spawnSync} from 'node:child_process';

import {environment} from './environment.mjs';

const [command, ...commandArguments] = process.argv.slice(2);
const {status, error} = spawnSync(command, commandArguments, {env: environment, stdio: 'inherit'});
if (error) {
  console.error(error.message);
}
process.exit(status ?? 1);
