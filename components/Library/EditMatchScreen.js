import {useNavigation} from '@react-navigation/native';

import {colors} from '../../constants/theme';
import {useMatch, useUpdateMatch} from '../../services/api/matches';
import {FormScreen} from '../Common/FormScreen';
import {Notice} from '../Common/Notice';
import {QueryScreen} from '../Common/QueryScreen';
import {MatchFields} from './MatchFields';
import {toMatchBody, useMatchForm} from './matchForm';

export function EditMatchScreen({route}) {
  const matchQuery = useMatch(route.params.matchId);
  return (
    <QueryScreen query={matchQuery} title="Edit match" subject="This match">
      {match => <EditMatchForm match={match} />}
    </QueryScreen>
  );
}

function EditMatchForm({match}) {
  const navigation = useNavigation();
  const form = useMatchForm(match);
  const update = useUpdateMatch(match.id);
  const {discipline, format} = form.formState.dirtyFields;

  async function saveMatch(values) {
    await update.mutateAsync(toMatchBody(values));
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Edit match"
      subtitle={match.teamName}
      form={form}
      submitLabel="Save changes"
      onSubmit={saveMatch}>
      <MatchFields form={form} />
      {match.status === 'ready' && Boolean(discipline || format) && (
        <Notice
          color={colors.accentText}
          message="The sets and the score will be worked out again with the new rules."
        />
      )}
    </FormScreen>
  );
}
