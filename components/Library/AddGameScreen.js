import {useNavigation} from '@react-navigation/native';
import {setHours, startOfTomorrow} from 'date-fns';

import {useCreateMatch} from '../../services/api/matches';
import {useTeam} from '../../services/api/teams';
import {FormScreen} from '../Common/FormScreen';
import {QueryScreen} from '../Common/QueryScreen';
import {useClientId} from '../Common/useClientId';
import {MatchFields} from './MatchFields';
import {toMatchBody, useMatchForm} from './matchForm';

const DEFAULT_START_HOUR = 18;

/** Adds a match without video to a team's schedule. */
export function AddGameScreen({route}) {
  const teamQuery = useTeam(route.params.teamId);
  return (
    <QueryScreen query={teamQuery} title="Upcoming game" subject="This team">
      {team => <AddGameForm team={team} />}
    </QueryScreen>
  );
}

function AddGameForm({team}) {
  const navigation = useNavigation();
  const matchId = useClientId();
  const creation = useCreateMatch();
  const form = useMatchForm({
    discipline: team.discipline,
    date: setHours(startOfTomorrow(), DEFAULT_START_HOUR),
  });

  async function addGame(values) {
    await creation.mutateAsync({...toMatchBody(values), id: matchId, teamId: team.id});
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Upcoming game"
      subtitle={team.name}
      form={form}
      submitLabel="Add game"
      onSubmit={addGame}>
      <MatchFields form={form} />
    </FormScreen>
  );
}
