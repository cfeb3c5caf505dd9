import {defineTask} from 'expo-task-manager';

import {backgroundRefresh} from '../../../services/device/backgroundRefresh';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 'success', Failed: 'failure'},
  registerTaskAsync: jest.fn(),
}));

test.each([
  ['success', () => Promise.resolve()],
  ['failure', () => Promise.reject(new Error('offline'))],
])('reports %s to the system', async (expected, task) => {
  backgroundRefresh.register(task);
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(expected);
});
