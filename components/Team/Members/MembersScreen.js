import {useNavigation} from '@react-navigation/native';

import {ROLE_LABELS, ROLES, STAFF_ROLES} from '../../../constants/roles';
import {combineQueries} from '../../../services/api/combineQueries';
import {useMembers} from '../../../services/api/members';
import {usePlayers} from '../../../services/api/players';
import {useTeam} from '../../../services/api/teams';
import {useAuthenticationStore} from '../../../stores/authentication';
import {Avatar} from '../../Common/Avatar';
import {Button} from '../../Common/Button';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {NavigationBar} from '../../Common/NavigationBar';
import {QueryView} from '../../Common/QueryView';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {Section} from '../../Common/Section';
import {StateView} from '../../Common/StateView';
import {formatPlayerList, getLinkedPlayers} from './athleteLinks';
import {ConfirmLinksButton} from './ConfirmLinksButton';

const GROUP_TITLES = {
  unconfirmed: 'To confirm',
  staff: 'Staff',
  [ROLES.player]: 'Players',
  [ROLES.parent]: 'Families',
};

function getGroup(member) {
  if (member.athleteLinks.some(link => !link.isConfirmed)) {
    return 'unconfirmed';
  }
  return STAFF_ROLES.includes(member.role) ? 'staff' : member.role;
}

export function MembersScreen({navigation, route}) {
  const {teamId} = route.params;
  const {data: team} = useTeam(teamId);
  const query = combineQueries({members: useMembers(teamId), players: usePlayers(teamId)});
  return (
    <Screen header={<NavigationBar title="Members" subtitle={team?.name} />}>
      <QueryView query={query} subject="The member list">
        {({members, players}) => (
          <ScrollContent onRefresh={query.refetch}>
            {Object.entries(GROUP_TITLES).map(([group, title]) => {
              const groupMembers = members.filter(member => getGroup(member) === group);
              return (
                groupMembers.length > 0 && (
                  <Section key={group} title={title}>
                    <ListCard>
                      {groupMembers.map(member => (
                        <MemberRow key={member.userId} member={member} players={players} />
                      ))}
                    </ListCard>
                  </Section>
                )
              );
            })}
            {members.length <= 1 && (
              <StateView
                isCompact
                icon="account-group-outline"
                title="Nobody has joined yet"
                message="Players and families appear here once they use the invite code."
              />
            )}
            <Button
              label="Invite people"
              icon="account-plus-outline"
              variant="outline"
              onPress={() => navigation.navigate('Invite', {teamId})}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function MemberRow({member, players}) {
  const navigation = useNavigation();
  const {teamId, userId, displayName, role} = member;
  const isCurrentUser = useAuthenticationStore(state => state.userId === userId);
  const linkedPlayers = getLinkedPlayers(member.athleteLinks, players);
  const details = [
    ROLE_LABELS[role],
    isCurrentUser && 'You',
    formatPlayerList(linkedPlayers),
    member.canFilm && !STAFF_ROLES.includes(role) && 'Can film',
  ];
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={getGroup(member) === 'unconfirmed' && <ConfirmLinksButton member={member} />}
      onPress={isCurrentUser ? undefined : () => navigation.navigate('Member', {teamId, userId})}
    />
  );
}
