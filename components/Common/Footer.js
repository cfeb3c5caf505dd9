import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import {colors, spacing, withOpacity} from '../../constants/theme';

const FADE_HEIGHT = spacing.lg;
const FADE_COLORS = [withOpacity(colors.background, 0), colors.background];

/** Fixed controls below scrolling content, which fades out above them. */
export function Footer({children}) {
  return (
    <View style={styles.footer}>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
