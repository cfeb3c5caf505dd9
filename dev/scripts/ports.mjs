import {environment} from './environment.mjs';

const apiPort = Number(environment.PORT);

/** The ports of `npm run dev`, which follow PORT. */
export const DEVELOPMENT_PORTS = {
  api: apiPort,
  metro: apiPort + 1,
  preview: apiPort + 2,
  inbox: apiPort + 3,
  smtp: apiPort + 4,
};
