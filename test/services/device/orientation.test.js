import {getOrientationAsync, Orientation} from 'expo-screen-orientation';

import {orientation} from '../../../services/device/orientation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: jest.fn(),
}));
jest.useFakeTimers();

test.each([
  ['LANDSCAPE_LEFT', 'landscape_left'],
  ['LANDSCAPE_RIGHT', 'landscape_right'],
  ['PORTRAIT_DOWN', 'portrait'],
])('%s is reported as %s', async (name, expected) => {
  getOrientationAsync.mockResolvedValue(Orientation[name]);
  expect(await new Promise(orientation.subscribe)).toBe(expected);
});

test('reports a half turn for which the system sends no event', async () => {
  const listener = jest.fn();
  getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_LEFT);
  orientation.subscribe(listener);

  getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
  await jest.runOnlyPendingTimersAsync();

  expect(listener).toHaveBeenLastCalledWith('landscape_right');
});
