import {queryClient} from './queryClient';

/** Pull to refresh for a screen whose sections each have a query of their own. */
export function refetchActiveQueries() {
  return queryClient.refetchQueries({type: 'active'});
}
