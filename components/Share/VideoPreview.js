import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {colors, radii, spacing, withOpacity} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {CARD_ASPECT_RATIO} from './StatCardPicture';

const SCRIM_COLORS = [withOpacity(colors.background, 0), colors.scrim, colors.background];

/** A match's or a reel's picture with its name, as large as a stat card. */
export function VideoPreview({imageUrl, title, subtitle}) {
  return (
    <Thumbnail url={imageUrl} style={styles.frame}>
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45, 1]} style={styles.caption}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {subtitle}
        </Text>
      </LinearGradient>
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 2 * spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
