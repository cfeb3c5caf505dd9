import {colors} from '../../constants/theme';
import {useScheduledStreams} from '../../services/api/streams';
import {useServices} from '../../services/ServicesContext';
import {ListCard} from '../Common/ListCard';
import {NavigationBar} from '../Common/NavigationBar';
import {Notice} from '../Common/Notice';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {StateView} from '../Common/StateView';
import {StreamRow} from './StreamRow';
import {useNotificationPermission} from './useNotificationPermission';

/** This phone's notification permission, and the reminder of each scheduled stream. */
export function RemindersScreen() {
  const streamsQuery = useScheduledStreams();
  return (
    <Screen header={<NavigationBar title="Stream reminders" />}>
      <QueryView query={streamsQuery} subject="The schedule">
        {streams => (
          <ScrollContent onRefresh={streamsQuery.refetch}>
            <PermissionNotice />
            {streams.length > 0 ? (
              <Section title="Upcoming streams">
                <ListCard>
                  {streams.map(stream => (
                    <StreamRow key={stream.matchId} stream={stream} />
                  ))}
                </ListCard>
              </Section>
            ) : (
              <StateView
                isNested
                icon="calendar-blank-outline"
                title="No streams scheduled"
                message="When a coach schedules one, it appears here with its reminder."
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function PermissionNotice() {
  const {systemSettings} = useServices();
  const {permission, requestPermission} = useNotificationPermission();
  switch (permission) {
    case 'granted':
      return (
        <Notice
          icon="bell-check-outline"
          color={colors.success}
          title="Reminders are on"
          message="This phone tells you when a stream starts. Tap a stream’s bell to skip that one."
        />
      );
    case 'undetermined':
      return (
        <Notice
          icon="bell-off-outline"
          title="Reminders are off"
          message="Allow notifications to hear when a stream starts."
          actionLabel="Turn on reminders"
          onAction={requestPermission}
        />
      );
    case 'denied':
      return (
        <Notice
          icon="bell-off-outline"
          title="Notifications are off on this phone"
          message="Turn them on to hear when a stream starts."
          actionLabel="Open Settings"
          onAction={systemSettings.open}
        />
      );
    default:
      return null;
  }
}
