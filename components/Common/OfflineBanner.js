import {useIsOnline} from '../../services/api/useIsOnline';
import {Notice} from './Notice';

/** Says that the phone has no connection. Renders nothing while it has one. */
export function OfflineBanner({
  message = 'Saved matches and stats still open. Video and editing return when you reconnect.',
  style,
}) {
  if (useIsOnline()) {
    return null;
  }
  return <Notice icon="cloud-off-outline" title="You’re offline" message={message} style={style} />;
}
