import {useNavigation} from '@react-navigation/native';
import {addHours, isFuture, roundToNearestHours} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useCancelStream, useScheduledStream, useScheduleStream} from '../../services/api/streams';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../Common/Button';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {FieldError} from '../Common/FieldError';
import {formatDateTime} from '../Common/formatting';
import {Notice} from '../Common/Notice';
import {OfflineBanner} from '../Common/OfflineBanner';
import {ScrollContent} from '../Common/ScrollContent';
import {SelectField} from '../Common/SelectField';
import {showToast} from '../Common/Toast';
import {useSheet} from '../Common/useSheet';
import {FixtureCard} from '../Live/FixtureCard';
import {StartTimePicker} from './StartTimePicker';
import {useNotificationPermission} from './useNotificationPermission';

function getDefaultStart(plannedStart) {
  return isFuture(plannedStart)
    ? new Date(plannedStart)
    : roundToNearestHours(addHours(new Date(), 1));
}

/** With `isNewMatch`, the only one of `matches` is not on the server yet and has no `teamName`. */
export function ScheduleForm({matches, initialMatchId, isNewMatch = false, teamName}) {
  const navigation = useNavigation();
  const {systemSettings} = useServices();
  const isOnline = useIsOnline();
  const {permission, requestPermission} = useNotificationPermission();
  const scheduling = useScheduleStream();
  const cancellation = useCancelStream();
  const cancelSheet = useSheet();
  const [choice, setChoice] = useState({matchId: initialMatchId, startsAt: null});
  const match = matches.find(({id}) => id === choice.matchId) ?? matches[0];
  const stream = useScheduledStream(match.id);
  const startsAt = choice.startsAt ?? getDefaultStart(stream?.scheduledAt ?? match.date);
  const hasPassed = !isFuture(startsAt);

  function closeWithMessage(message) {
    cancelSheet.close();
    showToast(message);
    if (isNewMatch) {
      navigation.popTo('Tabs', {screen: 'Home'});
    } else {
      navigation.goBack();
    }
  }

  function scheduleStream() {
    const onSuccess = () => {
      closeWithMessage(stream ? 'Stream moved' : 'Stream scheduled');
      if (permission === 'undetermined') {
        requestPermission();
      }
    };
    scheduling.mutate({match, isNewMatch, scheduledAt: startsAt.toISOString()}, {onSuccess});
  }

  function cancelStream() {
    cancellation.mutate(match.id, {onSuccess: () => closeWithMessage('Stream canceled')});
  }

  return (
    <>
      <ScrollContent>
        <OfflineBanner message="Reconnect to schedule a stream." />
        <FixtureCard match={{teamName, ...match}} startsAt={startsAt} />
        {!isNewMatch && (
          <SelectField
            label="Match"
            options={matches.map(({id, opponent, date}) => ({
              value: id,
              label: `vs ${opponent}`,
              description: formatDateTime(date),
            }))}
            value={match.id}
            onChange={matchId => setChoice({matchId, startsAt: null})}
          />
        )}
        <StartTimePicker
          value={startsAt}
          onChange={value => setChoice({matchId: match.id, startsAt: value})}
        />
        {permission === 'denied' && (
          <Notice
            icon="bell-off-outline"
            title="Notifications are off on this phone"
            message="The stream will still be scheduled, and your team will still be reminded."
            actionLabel="Open Settings"
            onAction={systemSettings.open}
          />
        )}
        {stream && !isNewMatch && (
          <Button
            label="Cancel this stream"
            variant="dangerText"
            disabled={!isOnline}
            onPress={cancelSheet.open}
          />
        )}
      </ScrollContent>
      <View style={styles.footer}>
        <FieldError
          message={hasPassed ? 'That time has already passed' : scheduling.error?.message}
        />
        <Button
          label={stream ? 'Move and notify team' : 'Schedule and notify team'}
          isLoading={scheduling.isPending}
          disabled={!isOnline || hasPassed}
          onPress={scheduleStream}
        />
      </View>
      <ConfirmSheet
        {...cancelSheet.props}
        title="Cancel this stream?"
        message="Your team will be told. The match stays in your Library."
        confirmLabel="Cancel stream"
        cancelLabel="Keep it"
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={cancelStream}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
