import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {colors, spacing} from '../../constants/theme';
import {useScheduledStream} from '../../services/api/streams';
import {Button} from '../Common/Button';
import {OfflineBanner} from '../Common/OfflineBanner';
import {ScrollContent} from '../Common/ScrollContent';
import {Text} from '../Common/Text';
import {useReminder} from '../Schedule/useReminder';
import {FixtureCard} from './FixtureCard';
import {StreamPoster} from './StreamPoster';

export function StreamNotStarted({match, team}) {
  const navigation = useNavigation();
  const stream = useScheduledStream(match.id);
  const reminder = useReminder(match.id);
  const canFilm = hasPermission(team, PERMISSIONS.captureVideo);
  return (
    <ScrollContent contentStyle={styles.page}>
      <StreamPoster status="scheduled" />
      <View style={styles.content}>
        <OfflineBanner message="The stream appears here when you reconnect." />
        <FixtureCard match={match} startsAt={stream?.scheduledAt ?? match.date} />
        <View style={styles.message}>
          <Text role="heading" variant="display" align="center">
            Not started yet
          </Text>
          <Text color={colors.textSecondary} align="center">
            Video and the scoreboard appear here as soon as the team goes live.
          </Text>
        </View>
        {canFilm && (
          <Button
            label="Film this match"
            icon="access-point"
            onPress={() => navigation.replace('NewMatch', {matchId: match.id})}
          />
        )}
        {stream && !canFilm && (
          <Button
            label={reminder.isOn ? 'Turn off the reminder' : 'Remind me'}
            icon={reminder.isOn ? 'bell-off-outline' : 'bell-outline'}
            variant={reminder.isOn ? 'outline' : 'primary'}
            onPress={reminder.toggle}
          />
        )}
        {hasPermission(team, PERMISSIONS.scheduleStreams) && (
          <Button
            label={stream ? 'Move or cancel the stream' : 'Schedule a stream'}
            variant="text"
            onPress={() =>
              navigation.navigate('ScheduleStream', {teamId: team.id, matchId: match.id})
            }
          />
        )}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  page: {gap: 0, padding: 0},
  content: {flexGrow: 1, gap: spacing.sm, padding: spacing.gutter},
  message: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg},
});
