import {useDeleteMatch} from '../../services/api/matches';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {formatCount} from '../Common/formatting';
import {showToast} from '../Common/Toast';

function describeContent({rallyCount, status}) {
  if (rallyCount > 0) {
    return `The video, ${formatCount(rallyCount, 'rally', 'rallies')} and the stats`;
  }
  return status === 'scheduled' ? 'The match' : 'The match and its video';
}

export function DeleteMatchSheet({match, isVisible, onClose, onDeleted}) {
  const deletion = useDeleteMatch();

  function reportDeletion() {
    if (deletion.isSuccess) {
      showToast('Match deleted');
      onDeleted();
    }
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete this match?"
      message={`${describeContent(match)} will be removed for everyone.`}
      confirmLabel="Delete match"
      cancelLabel="Keep match"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(match.id, {onSuccess: onClose})}
      onClose={onClose}
      onHidden={reportDeletion}
    />
  );
}
