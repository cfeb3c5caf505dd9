import {useIsFocused} from '@react-navigation/native';

import {useMatches} from '../../services/api/matches';
import {useUploads} from '../../services/upload/useUploads';
import {addLocalMatches} from '../Library/addLocalMatches';

const MATCH_COUNT = 6;
// Live and scheduled matches have sections of their own on Home.
const STATUSES = ['uploading', 'processing', 'ready', 'failed'];

/** A query result of a team's latest matches, including those that are only on this phone. */
export function useRecentMatches(teamId) {
  const uploads = useUploads();
  const {data, error, isPaused, refetch} = useMatches(
    {teamId, status: STATUSES, limit: MATCH_COUNT},
    {subscribed: useIsFocused()},
  );
  return {data: data && addLocalMatches(data, uploads, {teamId}), error, isPaused, refetch};
}
