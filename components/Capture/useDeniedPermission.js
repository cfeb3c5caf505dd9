import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';

import {useServices} from '../../services/ServicesContext';
import {DEVICE_QUERY_OPTIONS} from '../../services/deviceQueryOptions';

/**
 * Asks once for each permission in `names`, and checks again on returning from Settings. Returns
 * the first denied name, null when all are granted, or undefined while asking.
 */
export function useDeniedPermission(names) {
  const {camera} = useServices();
  const requestedNames = useRef(new Set());

  async function findDeniedName() {
    for (const name of names) {
      // On Android a request itself leaves and re-enters the foreground, so repeating it would loop.
      const checkPermission = requestedNames.current.has(name)
        ? camera.hasPermission
        : camera.requestPermission;
      requestedNames.current.add(name);
      if (!(await checkPermission(name))) {
        return name;
      }
    }
    return null;
  }

  return useQuery({
    queryKey: ['device', 'permissions', ...names],
    queryFn: findDeniedName,
    ...DEVICE_QUERY_OPTIONS,
  }).data;
}
