import {useQuery} from '@tanstack/react-query';

import {DEVICE_QUERY_OPTIONS} from '../../services/deviceQueryOptions';
import {useServices} from '../../services/ServicesContext';

/** The notification `permission`, checked again on returning from Settings. */
export function useNotificationPermission() {
  const {notifications} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: ['device', 'permissions', 'notifications'],
    queryFn: () => notifications.getPermission(),
    ...DEVICE_QUERY_OPTIONS,
  });
  return {
    permission,
    async requestPermission() {
      await notifications.requestPermission();
      await refetch();
    },
  };
}
