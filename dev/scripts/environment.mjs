// Development values of the server's settings. A variable in the environment overrides its value.
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DATA_DIRECTORY = join(PROJECT_DIRECTORY, '.data');

const ONNX_RUNTIME_FILE_NAMES = {
  darwin: 'libonnxruntime.1.dylib',
  linux: 'libonnxruntime.so.1',
  win32: 'onnxruntime.dll',
};

export const environment = {
  DATABASE_URL: 'postgres:///rallyline_development',
  REDIS_URL: 'redis://127.0.0.1:6379',
  JWT_SECRET: 'development-secret-that-protects-nothing',
  MEDIA_DIRECTORY: join(DATA_DIRECTORY, 'media'),
  PORT: '8080',
  ONNXRUNTIME_LIBRARY_PATH: join(
    PROJECT_DIRECTORY,
    `node_modules/onnxruntime-node/bin/napi-v6/${process.platform}/${process.arch}`,
    ONNX_RUNTIME_FILE_NAMES[process.platform],
  ),
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  ...process.env,
};
