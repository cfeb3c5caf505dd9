import {useNavigation} from '@react-navigation/native';

import {useTeam, useUpdateTeam} from '../../../services/api/teams';
import {FormScreen} from '../../Common/FormScreen';
import {QueryScreen} from '../../Common/QueryScreen';
import {TeamFields} from '../Setup/TeamFields';
import {useTeamForm} from '../Setup/teamForm';

export function EditTeamScreen({route}) {
  const teamQuery = useTeam(route.params.teamId);
  return (
    <QueryScreen query={teamQuery} title="Edit team" subject="This team">
      {team => <EditTeamForm team={team} />}
    </QueryScreen>
  );
}

function EditTeamForm({team}) {
  const navigation = useNavigation();
  const form = useTeamForm(team);
  const update = useUpdateTeam(team.id);

  async function saveTeam(values) {
    await update.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen title="Edit team" form={form} submitLabel="Save changes" onSubmit={saveTeam}>
      <TeamFields control={form.control} />
    </FormScreen>
  );
}
