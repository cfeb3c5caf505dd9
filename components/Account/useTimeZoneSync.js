import {useEffect} from 'react';

import {getDeviceTimeZone, useCurrentUser, useUpdateCurrentUser} from '../../services/api/account';

/** Keeps the account's time zone equal to the phone's, because mail gives start times in it. */
export function useTimeZoneSync() {
  const storedTimeZone = useCurrentUser().data?.timeZone;
  const {mutate: updateUser} = useUpdateCurrentUser();
  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (storedTimeZone && storedTimeZone !== timeZone) {
      updateUser({timeZone});
    }
  }, [storedTimeZone, updateUser]);
}
