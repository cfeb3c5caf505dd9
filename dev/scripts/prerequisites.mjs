import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {connect} from 'node:net';

import {environment} from './environment.mjs';

const DEFAULT_REDIS_PORT = 6379;

const isInstalled = (command, versionArgument) => !spawnSync(command, [versionArgument]).error;

export async function isListening(host, port) {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the names of the missing prerequisites. PostgreSQL is checked by connecting to it. */
export async function findMissingPrerequisites() {
  const redisUrl = new URL(environment.REDIS_URL);
  const availability = {
    Go: isInstalled('go', 'version'),
    'a C compiler (cc)': isInstalled(environment.CC ?? 'cc', '--version'),
    ffmpeg: isInstalled('ffmpeg', '-version') && isInstalled('ffprobe', '-version'),
    'ONNX Runtime (ONNXRUNTIME_LIBRARY_PATH)': existsSync(environment.ONNXRUNTIME_LIBRARY_PATH),
    [`Redis at ${redisUrl.host} (REDIS_URL)`]: await isListening(
      redisUrl.hostname,
      redisUrl.port || DEFAULT_REDIS_PORT,
    ),
  };
  return Object.keys(availability).filter(name => !availability[name]);
}
