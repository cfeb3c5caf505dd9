import {BatteryState, getPowerStateAsync} from 'expo-battery';

import {battery} from '../../../services/device/battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

test.each([
  ['UNPLUGGED', 0.15, 0.15],
  ['UNPLUGGED', -1, null],
  ['CHARGING', 0.15, null],
])('a battery that is %s at %d has the level %s', async (stateName, batteryLevel, expected) => {
  getPowerStateAsync.mockResolvedValue({batteryLevel, batteryState: BatteryState[stateName]});
  expect(await battery.getUnpluggedLevel()).toBe(expected);
});
