import {useIsFocused} from '@react-navigation/native';

import {useMatches} from '../../services/api/matches';
import {useIsOnline} from '../../services/api/useIsOnline';
import {LiveBanner} from './LiveBanner';

const POLL_INTERVAL_MS = 15000;

/** A banner for each match of the user's teams that is live now. A cached one is never shown. */
export function LiveBanners() {
  const isOnline = useIsOnline();
  const {data, isSuccess, isFetchedAfterMount} = useMatches(
    {status: 'live'},
    {enabled: useIsFocused(), staleTime: 0, refetchInterval: POLL_INTERVAL_MS},
  );
  const matches = isOnline && isSuccess && isFetchedAfterMount ? data : [];
  return matches.map(match => <LiveBanner key={match.id} match={match} />);
}
