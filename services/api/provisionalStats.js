/** @import {Match} from './schema' */
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {rallyKeys} from './rallies';

const POLL_INTERVAL_MS = 15000;

/**
 * Whether `match` has rallies from a video that is still being filmed or prepared.
 * @param {Match} match
 */
export function hasProvisionalStats({status, rallyCount, videoUrl}) {
  return ['live', 'uploading', 'processing'].includes(status) && rallyCount > 0 && !videoUrl;
}

/**
 * Polls the rallies and score sheet of `match`. It leaves them stale, so that no other screen takes
 * provisional figures for final ones.
 * @param {Match} match
 */
export function useProvisionalRefresh({id, status, rallyCount}) {
  const queryClient = useQueryClient();
  useEffect(() => {
    function invalidateStats() {
      queryClient.invalidateQueries({queryKey: rallyKeys.list(id)});
      queryClient.invalidateQueries({queryKey: ['stats', `/matches/${id}/score-sheet`]});
    }
    const interval =
      status === 'ready' ? undefined : setInterval(invalidateStats, POLL_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      invalidateStats();
    };
  }, [queryClient, id, status, rallyCount]);
}
