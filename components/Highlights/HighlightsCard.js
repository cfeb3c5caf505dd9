import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing, withOpacity} from '../../constants/theme';
import {describeClips} from '../ClipEditor/clipFormats';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {PlayDisc} from '../Video/PlayDisc';

const SCRIM_COLORS = [withOpacity(colors.background, 0), colors.scrim];

/** The best moment of `highlights` as a large picture that plays them. */
export function HighlightsCard({highlights, title, note, onPress}) {
  return (
    <Touchable onPress={onPress}>
      <Thumbnail url={highlights.thumbnailUrl} style={styles.card}>
        <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.6]} style={styles.caption}>
          <View style={styles.titles}>
            <Text variant="stat" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
              {note} · {describeClips(highlights.clips)}
            </Text>
          </View>
          <PlayDisc size={sizes.target} />
        </LinearGradient>
      </Thumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'stretch',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: sizes.target,
  },
  titles: {flex: 1},
  // numberOfLines clips descenders to the tight line height.
  title: {paddingBottom: 3},
});
