// Tests set window.batteryLevel to see the low-battery warning.
export const battery = {getUnpluggedLevel: async () => window.batteryLevel ?? null};
