import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../../constants/permissions';
import {ROLES, STAFF_ROLES} from '../../../constants/roles';
import {combineQueries} from '../../../services/api/combineQueries';
import {useMembers, useRemoveMember, useUpdateMember} from '../../../services/api/members';
import {usePlayers} from '../../../services/api/players';
import {useTeam} from '../../../services/api/teams';
import {useIsOnline} from '../../../services/api/useIsOnline';
import {Button} from '../../Common/Button';
import {ConfirmRequestSheet} from '../../Common/ConfirmRequestSheet';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {NavigationBar} from '../../Common/NavigationBar';
import {Notice} from '../../Common/Notice';
import {PersonHeader} from '../../Common/PersonHeader';
import {QueryView} from '../../Common/QueryView';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {StateView} from '../../Common/StateView';
import {Switch} from '../../Common/Switch';
import {showErrorToast} from '../../Common/Toast';
import {useSheet} from '../../Common/useSheet';
import {formatPlayerList, getLinkedPlayers} from './athleteLinks';
import {ConfirmLinksButton} from './ConfirmLinksButton';
import {MemberRoleRow} from './MemberRoleRow';

/** Lets staff change another member's role, roster links and permission to film, or remove them. */
export function MemberScreen({route}) {
  const {teamId, userId} = route.params;
  const query = combineQueries({
    team: useTeam(teamId),
    members: useMembers(teamId),
    players: usePlayers(teamId),
  });

  function renderMember({team, members, players}) {
    const member = members.find(candidate => candidate.userId === userId);
    if (!member) {
      return <StateView icon="account-off-outline" title="No longer on this team" />;
    }
    const canEdit = member.role !== ROLES.admin || hasPermission(team, PERMISSIONS.manageAdmins);
    return (
      <ScrollContent>
        <PersonHeader name={member.displayName} email={member.email} />
        {canEdit ? (
          <MemberControls team={team} member={member} players={players} />
        ) : (
          <Notice
            icon="lock-outline"
            title="Admin"
            message="Only another admin can change or remove an admin."
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen header={<NavigationBar title="Member" subtitle={query.data?.team.name} />}>
      <QueryView query={query} subject="This member">
        {renderMember}
      </QueryView>
    </Screen>
  );
}

function MemberControls({team, member, players}) {
  const {teamId, userId, displayName} = member;
  const navigation = useNavigation();
  const isOffline = !useIsOnline();
  const update = useUpdateMember(teamId, userId);
  const removal = useRemoveMember(teamId, userId);
  const removeSheet = useSheet();
  const isStaff = STAFF_ROLES.includes(member.role);
  const linkedPlayers = getLinkedPlayers(member.athleteLinks, players);

  async function removeMember() {
    await removal.mutateAsync();
    navigation.goBack();
  }

  return (
    <>
      <ListCard>
        <MemberRoleRow team={team} member={member} disabled={isOffline} />
        {!isStaff && (
          <ListRow
            icon="tshirt-crew-outline"
            title={member.role === ROLES.player ? 'Roster entry' : 'Follows'}
            subtitle={formatPlayerList(linkedPlayers) || 'Nobody yet'}
            trailing={
              linkedPlayers.some(player => !player.isConfirmed) && (
                <ConfirmLinksButton member={member} />
              )
            }
            disabled={isOffline}
            onPress={() => navigation.navigate('AthleteLinks', {teamId, userId})}
          />
        )}
        {!isStaff && (
          <ListRow
            icon="video-outline"
            title="Can film"
            subtitle="Record, stream and upload, without editing"
            trailing={
              <Switch
                label="Can film"
                value={update.isPending ? update.variables.canFilm : member.canFilm}
                disabled={isOffline}
                onChange={canFilm =>
                  update.mutate({canFilm}, {onError: error => showErrorToast(error.message)})
                }
              />
            }
          />
        )}
      </ListCard>
      <Button
        label="Remove from team"
        variant="dangerText"
        disabled={isOffline}
        onPress={removeSheet.open}
      />
      <ConfirmRequestSheet
        {...removeSheet.props}
        title={`Remove ${displayName}?`}
        message="They lose access to this team at once. To keep them from joining again, also make a new invite code."
        confirmLabel="Remove member"
        isDestructive
        onConfirm={removeMember}
      />
    </>
  );
}
