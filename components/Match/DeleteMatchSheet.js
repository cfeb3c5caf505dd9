import {useDeleteMatch} from '../../services/api/matches';
import {useMatchReels} from '../../services/api/reels';
import {BottomSheet} from '../Common/BottomSheet';
import {Confirmation} from '../Common/Confirmation';
import {formatCount} from '../Common/formatting';
import {QueryView} from '../Common/QueryView';
import {showToast} from '../Common/Toast';
import {AffectedReels} from '../Reel/AffectedReels';
import {CardsSkeleton} from '../Stats/CardsSkeleton';

function describeContent({rallyCount, status}) {
  if (rallyCount > 0) {
    return `The video, ${formatCount(rallyCount, 'rally', 'rallies')}, stats and playlists`;
  }
  return status === 'scheduled' ? 'The match' : 'The match and its video';
}

function describeDeletion(match, reelCount) {
  const removal = `${describeContent(match)} will be removed for everyone.`;
  return reelCount > 0 ? `${removal} ${formatCount(reelCount, 'reel')} will lose clips.` : removal;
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
    <BottomSheet
      isVisible={isVisible}
      title="Delete this match?"
      onClose={onClose}
      onHidden={reportDeletion}>
      <DeletionPrompt
        match={match}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(match.id, {onSuccess: onClose})}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}

/** Offers the deletion only once the reels that it would change can be named. */
function DeletionPrompt({match, ...confirmationProps}) {
  const reelsQuery = useMatchReels(match.id);
  return (
    <QueryView
      query={reelsQuery}
      subject="This match’s reels"
      skeleton={<CardsSkeleton heights={[40, 52, 52]} hasGutter={false} />}
      hasOfflineBanner={false}
      isCompact>
      {matchReels => (
        <Confirmation
          message={describeDeletion(match, matchReels.length)}
          confirmLabel="Delete match"
          cancelLabel="Keep match"
          isDestructive
          {...confirmationProps}>
          {matchReels.length > 0 && <AffectedReels matchReels={matchReels} />}
        </Confirmation>
      )}
    </QueryView>
  );
}
