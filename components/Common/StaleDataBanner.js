import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Icon} from './Icon';
import {Notice} from './Notice';
import {OfflineBanner} from './OfflineBanner';
import {Text} from './Text';
import {TextLink} from './TextLink';

/**
 * Says that the content below is cached, when offline or after a failed refresh. With `isCompact`
 * it is one full-width line, for use above a video.
 */
export function StaleDataBanner({hasRefreshFailed, isCompact, onRetry}) {
  if (!useIsOnline()) {
    return isCompact ? (
      <BannerLine icon="cloud-off-outline" title="You’re offline. Saved stats still open." />
    ) : (
      <OfflineBanner style={styles.card} />
    );
  }
  if (!hasRefreshFailed) {
    return null;
  }
  const failureProps = {
    icon: 'cloud-alert',
    title: 'Showing what was saved',
    actionLabel: 'Retry',
    onAction: () => onRetry(),
  };
  return isCompact ? (
    <BannerLine {...failureProps} />
  ) : (
    <Notice {...failureProps} message="The latest changes didn’t load." style={styles.card} />
  );
}

function BannerLine({icon, title, actionLabel, onAction}) {
  return (
    <View role="status" style={styles.line}>
      <Icon name={icon} size={18} color={colors.warning} />
      <Text variant="caption" color={colors.textSecondary} style={styles.title}>
        {title}
      </Text>
      {onAction && <TextLink label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginTop: spacing.sm},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surfaceElevated,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
});
