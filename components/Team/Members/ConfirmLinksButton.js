import {useSetAthleteLinks} from '../../../services/api/members';
import {useIsOnline} from '../../../services/api/useIsOnline';
import {Button} from '../../Common/Button';
import {showErrorToast} from '../../Common/Toast';

/** Confirms the roster entries that `member` picked. The server confirms any link that staff send. */
export function ConfirmLinksButton({member}) {
  const isOnline = useIsOnline();
  const linking = useSetAthleteLinks(member.teamId, member.userId);
  const playerIds = member.athleteLinks.map(link => link.playerId);
  return (
    <Button
      label="Confirm"
      aria-label={`Confirm ${member.displayName}`}
      isCompact
      isLoading={linking.isPending}
      disabled={!isOnline}
      onPress={() => linking.mutate(playerIds, {onError: error => showErrorToast(error.message)})}
    />
  );
}
