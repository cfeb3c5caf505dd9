import {useEffect} from 'react';

import {useIsOnline} from '../../services/api/useIsOnline';
import {sendQueuedTaps, useQueuedTaps} from '../../services/score/tapQueue';
import {showToast} from '../Common/Toast';
import {RefusedTapsSheet} from './RefusedTapsSheet';

const RETRY_INTERVAL_MS = 2000;

function sendTaps() {
  sendQueuedTaps({onDuplicate: () => showToast('Another scorer already counted that point')});
}

/** Sends queued taps, after Scorer has closed too, and asks what to do with refused ones. */
export function TapSender() {
  const taps = useQueuedTaps();
  const isOnline = useIsOnline();
  const refusedTap = taps.find(tap => tap.refusal);

  useEffect(() => {
    if (!isOnline || taps.length === 0) {
      return undefined;
    }
    sendTaps();
    const interval = setInterval(sendTaps, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [taps, isOnline]);

  if (!refusedTap) {
    return null;
  }
  return <RefusedTapsSheet taps={taps.filter(tap => tap.matchId === refusedTap.matchId)} />;
}
