import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {colors, gradients, spacing} from '../../constants/theme';
import {CourtIllustration} from '../Common/CourtIllustration';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';

/** Fills the video's frame while a stream has no picture. */
export function StreamPoster({status, message}) {
  return (
    <LinearGradient colors={gradients.feature} style={styles.poster}>
      <CourtIllustration width={message ? '70%' : '86%'} />
      {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
      <StatusBadge status={status} style={styles.badge} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  poster: {aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  badge: {position: 'absolute', top: spacing.lg, left: spacing.gutter},
});
