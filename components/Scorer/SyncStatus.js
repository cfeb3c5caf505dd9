import {colors} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';

function describeSync({isConnected, queuedCount, isLive}) {
  const tapCount = formatCount(queuedCount, 'tap');
  if (!isConnected) {
    return queuedCount > 0 ? `Offline · ${tapCount} waiting` : 'Offline · taps will wait';
  }
  if (queuedCount > 0) {
    return `Sending ${tapCount}`;
  }
  return isLive ? 'In sync with the stream' : 'All taps saved';
}

/** Inline text that says whether the server has every tap. */
export function SyncStatus({scoreQuery, queuedCount}) {
  const isConnected = useIsOnline() && !scoreQuery.isError;
  const isLive = scoreQuery.data.matchStatus === 'live';
  return (
    <>
      <Icon name="circle" size={9} color={isConnected ? colors.success : colors.warning} />{' '}
      {describeSync({isConnected, queuedCount, isLive})}
    </>
  );
}
