import {useState} from 'react';

import {useRevokeShareLink, useStatCard} from '../../services/api/shareLinks';
import {BottomSheet} from '../Common/BottomSheet';
import {Confirmation} from '../Common/Confirmation';
import {formatCount, formatDay} from '../Common/formatting';
import {REVOKE_CONFIRMATION, REVOKE_TITLE} from './linkText';
import {ShareActions} from './ShareActions';
import {TARGET_TYPES} from './shareTargets';
import {StatCardPicture} from './StatCardPicture';
import {useSaveFile} from './useSaveFile';
import {VideoPreview} from './VideoPreview';

const CONTENT_BY_TYPE = {match: MatchContent, reel: ReelContent, stat: StatCardContent};

/** Offers a link to `target`, and its video or picture. No link exists until the user copies or shares it. */
export function ShareSheet({target, ...sheetProps}) {
  const [linkToRevoke, setLinkToRevoke] = useState(null);
  // A download continues after the sheet has closed.
  const saving = useSaveFile();
  const Content = CONTENT_BY_TYPE[target.type];
  const closeConfirmation = () => setLinkToRevoke(null);
  return (
    <BottomSheet
      {...sheetProps}
      title={linkToRevoke ? REVOKE_TITLE : TARGET_TYPES[target.type].shareLabel}
      onHidden={closeConfirmation}>
      {linkToRevoke ? (
        <RevokeConfirmation link={linkToRevoke} onDone={closeConfirmation} />
      ) : (
        <Content target={target} saving={saving} onRevoke={setLinkToRevoke} />
      )}
    </BottomSheet>
  );
}

function RevokeConfirmation({link, onDone}) {
  const revocation = useRevokeShareLink();
  return (
    <Confirmation
      {...REVOKE_CONFIRMATION}
      isLoading={revocation.isPending}
      error={revocation.error}
      onConfirm={() => revocation.mutate(link.id, {onSuccess: onDone})}
      onCancel={onDone}
    />
  );
}

function MatchContent({target, ...actionProps}) {
  const {teamName, opponent, status, date, thumbnailUrl, videoUrl} = target.match;
  return (
    <>
      <VideoPreview
        imageUrl={thumbnailUrl}
        title={`${teamName} vs ${opponent}`}
        subtitle={status === 'live' ? 'Live now' : formatDay(date)}
      />
      <ShareActions target={target} fileUrl={videoUrl} {...actionProps} />
    </>
  );
}

function ReelContent({target, ...actionProps}) {
  const {title, clipCount, thumbnailUrl, videoUrl} = target.reel;
  return (
    <>
      <VideoPreview
        imageUrl={thumbnailUrl}
        title={title}
        subtitle={formatCount(clipCount, 'clip')}
      />
      <ShareActions target={target} fileUrl={videoUrl} {...actionProps} />
    </>
  );
}

function StatCardContent({target, ...actionProps}) {
  const {data: card, isFetching, refetch} = useStatCard(target.player.id, target.matchId);
  return (
    <>
      <StatCardPicture card={card} isLoading={isFetching} onRetry={refetch} />
      <ShareActions target={target} fileUrl={card?.imageUrl} {...actionProps} />
    </>
  );
}
