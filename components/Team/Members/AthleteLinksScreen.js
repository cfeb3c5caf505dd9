import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';

import {ROLES} from '../../../constants/roles';
import {colors} from '../../../constants/theme';
import {combineQueries} from '../../../services/api/combineQueries';
import {useMembers, useSetAthleteLinks} from '../../../services/api/members';
import {usePlayers} from '../../../services/api/players';
import {useTeam} from '../../../services/api/teams';
import {useAuthenticationStore} from '../../../stores/authentication';
import {FieldError} from '../../Common/FieldError';
import {FormScreen} from '../../Common/FormScreen';
import {QueryScreen} from '../../Common/QueryScreen';
import {StateView} from '../../Common/StateView';
import {Text} from '../../Common/Text';
import {PlayerPicker} from '../Roster/PlayerPicker';
import {getLinkedPlayers} from './athleteLinks';

/** Picks the roster entries that a member is or follows. `userId` defaults to the signed-in user. */
export function AthleteLinksScreen({route}) {
  const currentUserId = useAuthenticationStore(state => state.userId);
  const {teamId, userId = currentUserId} = route.params;
  const query = combineQueries({
    team: useTeam(teamId),
    members: useMembers(teamId),
    players: usePlayers(teamId),
  });
  return (
    <QueryScreen query={query} title="Roster" subject="The roster">
      {({team, members, players}) => (
        <AthleteLinksForm
          team={team}
          players={players}
          userId={userId}
          member={members.find(member => member.userId === userId)}
          isCurrentUser={userId === currentUserId}
        />
      )}
    </QueryScreen>
  );
}

function getQuestion(member, isCurrentUser) {
  const isPlayer = member?.role === ROLES.player;
  if (isCurrentUser) {
    return isPlayer ? 'Which player are you?' : 'Who do you follow?';
  }
  const name = member?.displayName ?? 'this member';
  return isPlayer ? `Which player is ${name}?` : `Who does ${name} follow?`;
}

function AthleteLinksForm({team, players, userId, member, isCurrentUser}) {
  const navigation = useNavigation();
  const linking = useSetAthleteLinks(team.id, userId);
  const form = useForm({
    defaultValues: {
      playerIds: getLinkedPlayers(member?.athleteLinks ?? [], players).map(player => player.id),
    },
  });
  const {field, fieldState} = useController({control: form.control, name: 'playerIds'});

  async function saveLinks({playerIds}) {
    await linking.mutateAsync(playerIds);
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Roster"
      subtitle={team.name}
      form={form}
      submitLabel="Done"
      onSubmit={saveLinks}>
      <Text role="heading" variant="stat">
        {getQuestion(member, isCurrentUser)}
      </Text>
      {isCurrentUser && (
        <Text color={colors.textSecondary}>
          The coach confirms your choice. You can change it later in Profile.
        </Text>
      )}
      <FieldError message={fieldState.error?.message} />
      {players.length > 0 ? (
        <PlayerPicker
          players={players}
          isSingle={member?.role === ROLES.player}
          selectedIds={field.value}
          onChange={field.onChange}
        />
      ) : (
        <StateView
          isCompact
          icon="tshirt-crew-outline"
          title="No players yet"
          message="Come back once the roster has been added."
        />
      )}
    </FormScreen>
  );
}
