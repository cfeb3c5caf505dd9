import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useScheduledStream} from '../../services/api/streams';
import {useTeam} from '../../services/api/teams';
import {Text} from '../Common/Text';
import {FixtureCard} from '../Live/FixtureCard';
import {StreamButtons} from '../Schedule/StreamButtons';
import {AddVideoButton} from './AddVideoButton';

export function ScheduledPanel({match}) {
  const {data: team} = useTeam(match.teamId);
  const stream = useScheduledStream(match.id);
  return (
    <>
      <FixtureCard match={match} startsAt={stream?.scheduledAt ?? match.date} />
      <View style={styles.message}>
        <Text role="heading" variant="stat" align="center">
          {stream ? 'This match will be streamed' : 'No video yet'}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {stream
            ? 'Watch it here once the team goes live.'
            : 'Rallies and stats follow once it is filmed.'}
        </Text>
      </View>
      <View style={styles.actions}>
        <AddVideoButton match={match} label="Add the video" />
        <StreamButtons match={match} team={team} stream={stream} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 1, justifyContent: 'center', gap: spacing.xs},
  actions: {gap: spacing.xs},
});
