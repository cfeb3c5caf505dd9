import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../../constants/permissions';
import {useLeaveTeam} from '../../../services/api/members';
import {useDeleteTeam} from '../../../services/api/teams';
import {useIsOnline} from '../../../services/api/useIsOnline';
import {useAuthenticationStore} from '../../../stores/authentication';
import {ConfirmRequestSheet} from '../../Common/ConfirmRequestSheet';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {useSheet} from '../../Common/useSheet';

export function TeamExitActions({team}) {
  const navigation = useNavigation();
  const isOffline = !useIsOnline();
  const userId = useAuthenticationStore(state => state.userId);
  const leaving = useLeaveTeam(team.id, userId);
  const deletion = useDeleteTeam(team.id);
  const leaveSheet = useSheet();
  const deleteSheet = useSheet();
  const canDelete = hasPermission(
    team,
    team.clubId ? PERMISSIONS.manageClub : PERMISSIONS.editTeam,
  );
  if (!team.isMember && !canDelete) {
    return null;
  }
  return (
    <>
      <ListCard>
        {team.isMember && (
          <ListRow
            icon="exit-to-app"
            title="Leave team"
            isDestructive
            disabled={isOffline}
            onPress={leaveSheet.open}
          />
        )}
        {canDelete && (
          <ListRow
            icon="trash-can-outline"
            title="Delete team"
            isDestructive
            disabled={isOffline}
            onPress={deleteSheet.open}
          />
        )}
      </ListCard>
      <ConfirmRequestSheet
        {...leaveSheet.props}
        title={`Leave ${team.name}?`}
        message="You will need an invite code to join again."
        confirmLabel="Leave team"
        isDestructive
        onConfirm={leaving.mutateAsync}
        onDone={() => navigation.popToTop()}
      />
      <ConfirmRequestSheet
        {...deleteSheet.props}
        title={`Delete ${team.name}?`}
        message={`The roster and every match, video and stat of ${team.season} will be deleted for everyone. This can’t be undone.`}
        confirmLabel="Delete team and videos"
        isDestructive
        onConfirm={deletion.mutateAsync}
        onDone={() => navigation.popToTop()}
      />
    </>
  );
}
