import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import {CourtIllustration} from './CourtIllustration';
import {Icon} from './Icon';
import {Text} from './Text';

const TONE_COLORS = {info: colors.accentText, warning: colors.warning, danger: colors.danger};
const SHORT_WINDOW_HEIGHT = 700;

/**
 * An empty, failed or refused state; `children` are its buttons. It fills and scrolls its parent.
 * Inside a scroll view, `isNested` makes it fill the remaining height, and `isCompact` a smaller block.
 * `illustration` replaces the icon above the court.
 */
export function StateView({
  icon,
  tone = 'info',
  illustration,
  title,
  message,
  isNested = false,
  isCompact = false,
  children,
}) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isSmall = isCompact || isShortWindow;
  const content = (
    <View style={[styles.content, isCompact && styles.compactContent]}>
      <View aria-hidden style={styles.illustration}>
        {illustration ?? (
          <>
            <IconDisc icon={icon} color={TONE_COLORS[tone]} size={isSmall ? 52 : 68} />
            {!isCompact && (
              <CourtIllustration width={scaleSize(isSmall ? 200 : 270)} style={styles.court} />
            )}
          </>
        )}
      </View>
      <Text role="heading" variant={isSmall ? 'stat' : 'display'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
  if (isCompact) {
    return content;
  }
  return isNested ? (
    <View style={[styles.centered, styles.nested]}>{content}</View>
  ) : (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centered}>
      {content}
    </ScrollView>
  );
}

function IconDisc({icon = 'volleyball', color, size}) {
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor: color}]}>
      <Icon name={icon} size={size / 2} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl},
  nested: {marginHorizontal: -spacing.gutter},
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  compactContent: {paddingVertical: spacing.xl},
  illustration: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm},
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
  court: {opacity: 0.7, marginBottom: spacing.md},
  actions: {gap: spacing.md, marginTop: spacing.lg},
});
