import {useTeam} from '../../services/api/teams';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {useSheet} from '../Common/useSheet';
import {ShareSheet} from './ShareSheet';
import {canShare, getTeamId, TARGET_TYPES} from './shareTargets';

/**
 * Opens the share sheet for `target`, or renders nothing when the user may not share it. It is an
 * `IconButton`, or with `label` a `Button`.
 */
export function ShareButton({target, label, ...buttonProps}) {
  const {data: team} = useTeam(getTeamId(target));
  const sheet = useSheet();
  if (!canShare(team, target)) {
    return null;
  }
  const Control = label ? Button : IconButton;
  return (
    <>
      <Control
        icon="export-variant"
        label={label ?? TARGET_TYPES[target.type].shareLabel}
        onPress={sheet.open}
        {...buttonProps}
      />
      <ShareSheet {...sheet.props} target={target} />
    </>
  );
}
