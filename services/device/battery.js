import {BatteryState, getPowerStateAsync} from 'expo-battery';

export const battery = {
  /** Resolves with the charge from 0 to 1, or with null while plugged in or unknown. */
  async getUnpluggedLevel() {
    const {batteryLevel, batteryState} = await getPowerStateAsync();
    return batteryState === BatteryState.UNPLUGGED && batteryLevel >= 0 ? batteryLevel : null;
  },
};
