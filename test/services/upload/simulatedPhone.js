import {AxiosError} from 'axios';

import {createInMemoryServer} from '../../../dev/inMemoryServer';
import {apiClient, setApiUrl} from '../../../services/api/client';
import {createUploadQueue} from '../../../services/upload/uploadQueue';
import {createFakeUploadFiles} from '../../fakes/uploadFiles';

export const NEW_MATCH = {match: {teamId: 'team', opponent: 'Eastlake'}, teamName: 'Harbor 17U'};

const CHUNK_BYTES_BY_KIND = {upload: 4, record: 4, live: 64};

/** Runs every pending promise, and the timers due within `durationMs`. Needs Jest's fake timers. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function createStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    multiGet: async keys => keys.map(key => [key, values.get(key)]),
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/** Wraps the methods of `service`, so that they never run once `appProcess` has no operations left. */
function bindToProcess(service, appProcess) {
  const bindMethod =
    method =>
    (...parameters) =>
      appProcess.operationsLeft-- > 0 ? method(...parameters) : new Promise(() => {});
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [name, bindMethod(method)]),
  );
}

function connectApiClient(sendRequest) {
  setApiUrl('https://api.test');
  apiClient.defaults.adapter = async config => {
    const {status, body} = await sendRequest({
      method: config.method.toUpperCase(),
      url: apiClient.getUri(config),
      body: config.data && JSON.parse(config.data),
    });
    const response = {status, data: body, config};
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, null, response);
    }
    return response;
  };
}

/**
 * Creates a phone whose disk outlives its app process, and the in-memory server that it talks to.
 * Replace `routeRequest(request, deliver)` to drop, delay, repeat or refuse requests.
 */
export function createSimulatedPhone() {
  const server = createInMemoryServer();
  const storage = createStorage();
  const disk = new Map();
  const requests = [];
  let appProcess;
  let fileCount = 0;

  async function sendRequest(request) {
    requests.push(request);
    return phone.routeRequest(request, () => server.handleRequest(request));
  }

  const phone = {
    server,
    disk,
    queue: null,
    routeRequest: (request, deliver) => deliver(),

    /** Starts the app, after force-closing it if it runs. Resolves with its upload queue. */
    async launchApp(conditions) {
      if (phone.queue) {
        phone.crashAfter(0);
        phone.queue.stop();
      }
      appProcess = {operationsLeft: Infinity};
      connectApiClient(bindToProcess({sendRequest}, appProcess).sendRequest);
      phone.queue = createUploadQueue({
        storage: bindToProcess(storage, appProcess),
        uploadFiles: bindToProcess(createFakeUploadFiles({disk, sendRequest}), appProcess),
        onMatchChange: () => {},
        chunkBytesByKind: CHUNK_BYTES_BY_KIND,
      });
      phone.queue.setConditions({userId: 'coach', isOnline: true, isWifi: true, ...conditions});
      await phone.queue.start();
      await advanceTime();
      return phone.queue;
    },

    /** Ends the app's process after `operationCount` more disk, storage or network operations. */
    crashAfter(operationCount) {
      appProcess.operationsLeft = operationCount;
    },

    /** Writes `content` to a new file in `directory` and returns its URI. */
    writeFile(directory, content) {
      const uri = `${directory}/${fileCount++}`;
      disk.set(uri, Buffer.from(content));
      return uri;
    },

    /** Queues one picked file for each of `contents`, and lets the queue run. */
    async pickVideos(contents, target = NEW_MATCH) {
      const videos = contents.map(content => ({uri: phone.writeFile('picked', content)}));
      const upload = await phone.queue.addPickedVideos({...target, videos});
      await advanceTime();
      return upload;
    },

    listSentChunks: () =>
      requests.filter(({method}) => method === 'PUT').map(({body}) => body.toString()),

    /** Returns the content of each file that the server holds for `upload`. */
    listReceivedFiles(upload) {
      const files = [];
      for (const {fileIndex, bytes} of server.sessions.get(upload.id)?.chunks ?? []) {
        files[fileIndex] = (files[fileIndex] ?? '') + bytes;
      }
      return files.filter(Boolean);
    },

    getMatchStatus: matchId =>
      server.handleRequest({method: 'GET', url: `https://api.test/matches/${matchId}`}).body.status,
  };
  return phone;
}
