import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {PERMISSIONS} from '../../constants/permissions';
import {useCreateMatch} from '../../services/api/matches';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Button} from '../Common/Button';
import {DiscardGuard} from '../Common/DiscardGuard';
import {PermissionGate} from '../Common/PermissionGate';
import {ScrollContent} from '../Common/ScrollContent';
import {showErrorToast} from '../Common/Toast';
import {useClientId} from '../Common/useClientId';
import {MatchFields} from '../Library/MatchFields';
import {toMatchBody, useMatchForm} from '../Library/matchForm';
import {VideoSources} from './VideoSources';

export function NewMatchForm({team}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useMatchForm(team);
  const creation = useCreateMatch();
  const id = useClientId();

  const withMatch = action =>
    form.handleSubmit(values => action({...toMatchBody(values), teamId: team.id}));

  function openSchedule(match) {
    const draft = {match: {...match, id}, teamName: team.name};
    navigation.navigate('ScheduleStream', {teamId: team.id, draft});
  }

  function saveWithoutVideo(match) {
    creation.mutate(
      {...match, id},
      {
        onSuccess: () => navigation.replace('Match', {matchId: id}),
        onError: error => showErrorToast(error.message),
      },
    );
  }

  return (
    <ScrollContent>
      <MatchFields form={form} />
      <VideoSources teamName={team.name} withMatch={withMatch} />
      <PermissionGate team={team} permission={PERMISSIONS.scheduleStreams}>
        <View>
          <Button
            label="Schedule a stream for later"
            icon="calendar-clock-outline"
            variant="text"
            isCompact
            disabled={!isOnline}
            onPress={withMatch(openSchedule)}
          />
          <Button
            label="Save without video"
            icon="content-save-outline"
            variant="text"
            isCompact
            isLoading={creation.isPending}
            disabled={!isOnline}
            onPress={withMatch(saveWithoutVideo)}
          />
        </View>
      </PermissionGate>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </ScrollContent>
  );
}
