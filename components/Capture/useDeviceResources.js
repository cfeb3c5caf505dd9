import {useQuery} from '@tanstack/react-query';

import {DEVICE_QUERY_OPTIONS} from '../../services/deviceQueryOptions';
import {useServices} from '../../services/ServicesContext';

const POLL_INTERVAL_MS = 15000;
const UNKNOWN_RESOURCES = {freeBytes: null, batteryLevel: null};

/** Returns `{freeBytes, batteryLevel}`. Each is null when unknown; the level also while charging. */
export function useDeviceResources() {
  const {uploadFiles, battery} = useServices();
  const {data = UNKNOWN_RESOURCES} = useQuery({
    queryKey: ['device', 'resources'],
    queryFn: async () => ({
      freeBytes: await uploadFiles.getFreeBytes(),
      batteryLevel: await battery.getUnpluggedLevel(),
    }),
    refetchInterval: POLL_INTERVAL_MS,
    ...DEVICE_QUERY_OPTIONS,
  });
  return data;
}
