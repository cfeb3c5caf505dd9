import {apiClient} from '../../services/api/client';
import {queryClient} from '../../services/api/queryClient';
import {startSignOutCleanup} from '../../services/startSignOutCleanup';
import {
  restoreAuthentication,
  signIn,
  signOut,
  useAuthenticationStore,
} from '../../stores/authentication';
import {setActiveUploadId} from '../../stores/capture';
import {setReminderMuted, useReminderStore} from '../../stores/reminders';
import {createFakeNotifications} from '../fakes/notifications';
import {createFakeSecureStore} from '../fakes/secureStore';

const signInAs = id => signIn({token: `token of ${id}`, user: {id}});
const getUserId = () => useAuthenticationStore.getState().userId;

beforeEach(async () => {
  jest.useFakeTimers();
  setActiveUploadId(null);
  await restoreAuthentication(createFakeSecureStore());
  await signInAs('coach');
});

test('an unreadable keystore starts the app signed out', async () => {
  await restoreAuthentication({getItem: () => Promise.reject(new Error('Could not decrypt'))});
  expect(useAuthenticationStore.getState()).toMatchObject({isRestored: true, userId: null});
});

test('a response that arrives after sign-out does not reach the next user', async () => {
  await signOut();
  queryClient.setQueryData(['teams'], ['Harbor 17U']);

  await signInAs('parent');

  expect(queryClient.getQueryData(['teams'])).toBeUndefined();
});

describe('a 401 response', () => {
  async function receiveUnauthorized(whileInFlight) {
    async function adapter(config) {
      await whileInFlight?.();
      throw Object.assign(new Error('Unauthorized'), {config, response: {status: 401}});
    }
    await expect(apiClient.get('/me', {adapter})).rejects.toMatchObject({status: 401});
  }

  test('ends the session as expired', async () => {
    await receiveUnauthorized();
    expect(useAuthenticationStore.getState()).toMatchObject({userId: null, hasExpired: true});
  });

  test('to an earlier token keeps the new session', async () => {
    await receiveUnauthorized(() => signInAs('parent'));
    expect(getUserId()).toBe('parent');
  });

  test('keeps the session while the camera is open', async () => {
    setActiveUploadId('upload');
    await receiveUnauthorized();
    expect(getUserId()).toBe('coach');
  });
});

describe('signing out', () => {
  const fileCache = {removeAllFiles: jest.fn()};
  const notifications = createFakeNotifications();
  let stopCleanup;

  beforeEach(() => {
    fileCache.removeAllFiles.mockClear();
    stopCleanup = startSignOutCleanup({fileCache, notifications});
  });
  afterEach(() => stopCleanup());

  test('removes pictures and exported files', async () => {
    await signOut();
    expect(fileCache.removeAllFiles).toHaveBeenCalled();
  });

  test('removes every reminder', async () => {
    await notifications.scheduleReminder({matchId: 'match', date: new Date()});
    await signOut();
    expect(await notifications.listPendingMatchIds()).toEqual([]);
  });

  test('forgets which reminders were turned off', async () => {
    setReminderMuted('match', true);
    await signOut();
    expect(useReminderStore.getState().mutedMatchIds).toEqual([]);
  });
});
