import {useEffect, useRef} from 'react';

import {queryClient} from '../services/api/queryClient';
import {teamListQuery} from '../services/api/teams';
import {takePendingLink} from './pendingLink';

async function getFirstRoute() {
  const linkRoute = await takePendingLink();
  if (linkRoute) {
    return linkRoute;
  }
  await queryClient.prefetchQuery(teamListQuery);
  const teams = queryClient.getQueryData(teamListQuery.queryKey);
  return teams?.length === 0 ? {name: 'TeamSetup'} : null;
}

/** After a sign-in, opens the link that was waiting for it, or team setup for a user without teams. */
export function useSignInRedirect(navigationRef, userId) {
  const previousUserId = useRef(userId);
  useEffect(() => {
    const hasSignedIn = userId !== null && userId !== previousUserId.current;
    previousUserId.current = userId;
    if (hasSignedIn) {
      getFirstRoute().then(route => route && navigationRef.navigate(route.name, route.params));
    }
  }, [navigationRef, userId]);
}
