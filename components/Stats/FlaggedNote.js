import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {formatTouchCount} from './statFormats';

/** The dot beside a figure that rests on flagged touches. FlaggedNote is its key. */
export function FlaggedDot({style}) {
  return <View style={[styles.dot, style]} />;
}

/** Renders nothing when `flaggedCount` is 0. Without a count, it explains the dots in general. */
export function FlaggedNote({flaggedCount}) {
  if (flaggedCount === 0) {
    return null;
  }
  return (
    <View style={styles.note}>
      <FlaggedDot />
      <Text variant="caption" color={colors.textMuted} style={styles.text}>
        Includes {flaggedCount ? formatTouchCount(flaggedCount) : 'touches'} that a coach hasn’t
        reviewed yet.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.warning},
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
