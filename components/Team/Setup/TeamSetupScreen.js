import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {useCreateTeam, useJoinTeam} from '../../../services/api/teams';
import {FormScreen} from '../../Common/FormScreen';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {Text} from '../../Common/Text';
import {useClientId} from '../../Common/useClientId';
import {needsAthleteLink} from '../Members/athleteLinks';
import {useOpenTeam} from '../useOpenTeam';
import {JoinFields, useJoinForm} from './JoinFields';
import {TeamFields} from './TeamFields';
import {useTeamForm} from './teamForm';

const MODE_OPTIONS = [
  {value: 'create', label: 'Create a team'},
  {value: 'join', label: 'Join with a code'},
];

/** Creates a team, in the club `clubId` if given, or joins one. An invite link passes `inviteCode`. */
export function TeamSetupScreen({navigation, route}) {
  const {
    inviteCode,
    clubId,
    mode: initialMode = inviteCode ? 'join' : 'create',
  } = route.params ?? {};
  const [mode, setMode] = useState(initialMode);
  const teamForm = useTeamForm();
  const joinForm = useJoinForm(inviteCode);
  const newTeamId = useClientId();
  const creation = useCreateTeam();
  const joining = useJoinTeam();
  const openTeam = useOpenTeam();

  async function createTeam(values) {
    await creation.mutateAsync({...values, id: newTeamId, clubId});
    openTeam(newTeamId);
  }

  async function joinTeam(values) {
    const team = await joining.mutateAsync(values);
    openTeam(team.id);
    if (needsAthleteLink(team)) {
      navigation.navigate('AthleteLinks', {teamId: team.id});
    }
  }

  const isJoining = mode === 'join';
  const formProps = isJoining
    ? {form: joinForm, submitLabel: 'Join team', onSubmit: joinTeam}
    : {form: teamForm, submitLabel: 'Create team', onSubmit: createTeam};

  return (
    <FormScreen key={mode} {...formProps}>
      <Text role="heading" variant="display" style={styles.title}>
        {isJoining ? 'Join your team' : 'Set up your team'}
      </Text>
      {!clubId && (
        <SegmentedControl
          label="Create or join"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      )}
      {isJoining ? (
        <JoinFields control={joinForm.control} />
      ) : (
        <>
          <TeamFields control={teamForm.control} />
          <Text variant="caption" color={colors.textMuted}>
            You will be the coach. Next, add your roster and share the invite code with players and
            families.
          </Text>
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: -spacing.md},
});
