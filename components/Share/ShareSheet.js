import {useState} from 'react';

import {useRevokeShareLink} from '../../services/api/shareLinks';
import {BottomSheet} from '../Common/BottomSheet';
import {Confirmation} from '../Common/Confirmation';
import {REVOKE_CONFIRMATION, REVOKE_TITLE} from './linkText';
import {MatchTargets} from './MatchTargets';
import {TARGET_TYPES} from './shareTargets';
import {TargetContent} from './TargetContent';
import {useSaveFile} from './useSaveFile';

const DEFAULT_SELECTION = {type: 'match'};

/**
 * Offers a link to `target`, and its video or picture. An analyzed match also offers its reels and
 * stat cards. No link exists until the user copies or shares it.
 */
export function ShareSheet({target, isVisible, onClose}) {
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [linkToRevoke, setLinkToRevoke] = useState(null);
  // A download continues after the sheet has closed.
  const actionProps = {saving: useSaveFile(), onRevoke: setLinkToRevoke};
  const isAnalyzedMatch = target.match?.status === 'ready';
  const title = isAnalyzedMatch ? 'Share' : TARGET_TYPES[target.type].shareLabel;

  function resetSheet() {
    setSelection(DEFAULT_SELECTION);
    setLinkToRevoke(null);
  }

  function renderContent() {
    if (linkToRevoke) {
      return <RevokeConfirmation link={linkToRevoke} onDone={() => setLinkToRevoke(null)} />;
    }
    return isAnalyzedMatch ? (
      <MatchTargets
        match={target.match}
        selection={selection}
        onSelect={setSelection}
        onClose={onClose}
        {...actionProps}
      />
    ) : (
      <TargetContent target={target} {...actionProps} />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={linkToRevoke ? REVOKE_TITLE : title}
      onClose={onClose}
      onHidden={resetSheet}>
      {renderContent()}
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
