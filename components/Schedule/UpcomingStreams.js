import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {useScheduledStreams} from '../../services/api/streams';
import {ListCard} from '../Common/ListCard';
import {Section} from '../Common/Section';
import {StreamRow} from './StreamRow';

/** The scheduled streams of all the user's teams. "Schedule" adds one for `team`. */
export function UpcomingStreams({team}) {
  const navigation = useNavigation();
  const {data: streams = []} = useScheduledStreams();
  const openSchedule = () => navigation.navigate('ScheduleStream', {teamId: team.id});
  if (streams.length === 0) {
    return null;
  }
  return (
    <Section
      title="Upcoming streams"
      actionLabel="Schedule"
      onAction={hasPermission(team, PERMISSIONS.scheduleStreams) ? openSchedule : undefined}>
      <ListCard>
        {streams.map(stream => (
          <StreamRow key={stream.matchId} stream={stream} />
        ))}
      </ListCard>
    </Section>
  );
}
