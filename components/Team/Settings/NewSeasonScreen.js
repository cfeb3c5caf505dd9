import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';

import {colors} from '../../../constants/theme';
import {combineQueries} from '../../../services/api/combineQueries';
import {usePlayers} from '../../../services/api/players';
import {useCreateSeason, useTeam} from '../../../services/api/teams';
import {formatCount} from '../../Common/formatting';
import {FormScreen} from '../../Common/FormScreen';
import {FormTextField} from '../../Common/FormTextField';
import {QueryScreen} from '../../Common/QueryScreen';
import {Section} from '../../Common/Section';
import {Text} from '../../Common/Text';
import {useClientId} from '../../Common/useClientId';
import {PlayerPicker} from '../Roster/PlayerPicker';
import {getNextSeasonLabel} from '../seasonLabels';
import {teamSchema} from '../Setup/teamForm';
import {useOpenTeam} from '../useOpenTeam';

const seasonSchema = teamSchema.omit({discipline: true}).extend({playerIds: z.array(z.string())});

export function NewSeasonScreen({route}) {
  const {teamId} = route.params;
  const query = combineQueries({team: useTeam(teamId), players: usePlayers(teamId)});
  return (
    <QueryScreen query={query} title="New season" subject="The roster">
      {({team, players}) => <NewSeasonForm team={team} players={players} />}
    </QueryScreen>
  );
}

function NewSeasonForm({team, players}) {
  const openTeam = useOpenTeam();
  const newTeamId = useClientId();
  const creation = useCreateSeason(team.id);
  const form = useForm({
    resolver: zodResolver(seasonSchema),
    defaultValues: {
      name: team.name,
      season: getNextSeasonLabel(team.season),
      playerIds: players.map(player => player.id),
    },
  });
  const {field} = useController({control: form.control, name: 'playerIds'});

  async function createSeason(values) {
    await creation.mutateAsync({...values, id: newTeamId});
    openTeam(newTeamId);
  }

  return (
    <FormScreen title="New season" form={form} submitLabel="Start season" onSubmit={createSeason}>
      <Text color={colors.textSecondary}>
        Staff, returning players and their confirmed families carry over. {team.season} keeps its
        matches and stats.
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={form.control} name="season" label="Season" />
      {players.length > 0 && (
        <Section title={formatCount(field.value.length, 'returning player')}>
          <PlayerPicker players={players} selectedIds={field.value} onChange={field.onChange} />
        </Section>
      )}
    </FormScreen>
  );
}
