import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {spacing} from '../../constants/theme';
import {useStreams} from '../../services/api/streams';
import {ListCard} from '../Common/ListCard';
import {SectionHeader} from '../Common/SectionHeader';
import {StreamRow} from './StreamRow';

/** The scheduled streams of all the user's teams. "Schedule" adds one for `team`. */
export function UpcomingStreams({team}) {
  const navigation = useNavigation();
  const streams = useStreams().data?.filter(stream => !stream.isLive) ?? [];
  const openSchedule = () => navigation.navigate('ScheduleStream', {teamId: team.id});
  if (streams.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Upcoming streams"
        actionLabel="Schedule"
        onAction={hasPermission(team, PERMISSIONS.scheduleStreams) ? openSchedule : undefined}
      />
      <ListCard>
        {streams.map(stream => (
          <StreamRow key={stream.matchId} stream={stream} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
