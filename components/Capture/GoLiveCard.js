import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {CourtIllustration} from '../Common/CourtIllustration';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {SIDES} from '../Live/sides';

export function GoLiveCard({caption, disabled, onPress}) {
  return (
    <Card
      variant="feature"
      aria-label="Go Live"
      accessibilityHint={caption}
      disabled={disabled}
      onPress={onPress}
      style={styles.card}>
      <CourtIllustration width="58%" style={styles.court} />
      <View aria-hidden style={styles.icons}>
        <Icon name="access-point" size={30} color={colors.danger} />
        <View style={styles.score}>
          {SIDES.map(({side, fill, text}) => (
            <Text
              key={side}
              variant="number"
              color={text}
              style={[styles.points, {backgroundColor: fill}]}>
              0
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.title}>
        <Text variant="stat">Go Live</Text>
        <Icon name="chevron-right" size={22} color={colors.textMuted} />
      </View>
      <Text
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.5}
        style={styles.caption}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 14},
  court: {position: 'absolute', right: -spacing.lg, bottom: spacing.xs},
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
  score: {flexDirection: 'row', borderRadius: radii.badge, overflow: 'hidden'},
  points: {paddingHorizontal: spacing.sm, paddingVertical: 2},
  title: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  caption: {maxWidth: '42%'},
});
