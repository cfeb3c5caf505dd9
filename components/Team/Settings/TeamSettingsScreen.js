import {useNavigation} from '@react-navigation/native';

import {PERMISSIONS} from '../../../constants/permissions';
import {ROLE_LABELS, ROLES} from '../../../constants/roles';
import {useTeam} from '../../../services/api/teams';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {NavigationBar} from '../../Common/NavigationBar';
import {PermissionGate} from '../../Common/PermissionGate';
import {QueryView} from '../../Common/QueryView';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {TeamCrest} from '../../Common/TeamCrest';
import {describeTeam} from '../describeTeam';
import {RemovedPlayers} from './RemovedPlayers';
import {TeamExitActions} from './TeamExitActions';

export function TeamSettingsScreen({navigation, route}) {
  const {teamId} = route.params;
  const teamQuery = useTeam(teamId);
  return (
    <Screen header={<NavigationBar title="Team settings" />}>
      <QueryView query={teamQuery} subject="This team">
        {team => (
          <ScrollContent>
            <ListCard variant="feature">
              <ListRow
                leading={<TeamCrest name={team.name} size={52} />}
                title={team.name}
                subtitle={describeTeam(team)}
                value={ROLE_LABELS[team.role]}
              />
            </ListCard>
            <PermissionGate team={team} permission={PERMISSIONS.editTeam}>
              <StaffSettings team={team} />
              <RemovedPlayers teamId={teamId} />
            </PermissionGate>
            <PermissionGate team={team} permission={PERMISSIONS.linkAthletes}>
              <ListCard>
                <ListRow
                  icon="tshirt-crew-outline"
                  title={team.role === ROLES.player ? 'Your roster entry' : 'Athletes you follow'}
                  onPress={() => navigation.navigate('AthleteLinks', {teamId})}
                />
                <SharedLinksRow teamId={teamId} />
              </ListCard>
            </PermissionGate>
            <TeamExitActions team={team} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function StaffSettings({team}) {
  const navigation = useNavigation();
  const openScreen = name => navigation.navigate(name, {teamId: team.id});
  return (
    <ListCard>
      <ListRow icon="pencil-outline" title="Edit team" onPress={() => openScreen('EditTeam')} />
      <ListRow
        icon="account-group-outline"
        title="Members"
        value={team.unconfirmedLinkCount > 0 && `${team.unconfirmedLinkCount} to confirm`}
        onPress={() => openScreen('Members')}
      />
      <ListRow
        icon="account-plus-outline"
        title="Invite people"
        onPress={() => openScreen('Invite')}
      />
      <SharedLinksRow teamId={team.id} />
      <ListRow
        icon="calendar-refresh-outline"
        title="Start a new season"
        onPress={() => openScreen('NewSeason')}
      />
    </ListCard>
  );
}

function SharedLinksRow({teamId}) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="link-variant"
      title="Shared links"
      onPress={() => navigation.navigate('SharedLinks', {teamId})}
    />
  );
}
