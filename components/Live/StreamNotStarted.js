import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {colors, spacing} from '../../constants/theme';
import {useScheduledStream} from '../../services/api/streams';
import {Button} from '../Common/Button';
import {OfflineBanner} from '../Common/OfflineBanner';
import {ScrollContent} from '../Common/ScrollContent';
import {Text} from '../Common/Text';
import {StreamButtons} from '../Schedule/StreamButtons';
import {FixtureCard} from './FixtureCard';
import {StreamPoster} from './StreamPoster';

export function StreamNotStarted({match, team}) {
  const navigation = useNavigation();
  const stream = useScheduledStream(match.id);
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
        <StreamButtons match={match} team={team} stream={stream} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  page: {gap: 0, padding: 0},
  content: {flexGrow: 1, gap: spacing.sm, padding: spacing.gutter},
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
