import {Button} from '../Common/Button';
import {ShareButton} from '../Share/ShareButton';
import {useRenderAction} from './useRenderAction';

/** The one next step for `reel`. */
export function ReelAction({reel, canEdit, onEdit}) {
  const renderAction = useRenderAction(reel);
  if (reel.status === 'ready') {
    return <ShareButton target={{type: 'reel', reel}} label="Share reel" />;
  }
  if (!canEdit || reel.status === 'rendering') {
    return null;
  }
  if (reel.clipCount === 0) {
    return <Button label="Add clips" icon="plus" onPress={onEdit} />;
  }
  return reel.status === 'failed' ? (
    <Button label="Retry" icon="refresh" {...renderAction} />
  ) : (
    <Button label="Export reel" {...renderAction} />
  );
}
