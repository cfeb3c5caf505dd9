import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {Text} from './Text';
import {TextLink} from './TextLink';

/** A section's title with an optional text action, or `children`, at its trailing edge. */
export function SectionHeader({
  title,
  actionLabel,
  actionIcon,
  isActionDisabled,
  onAction,
  style,
  children,
}) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <TextLink
          label={actionLabel}
          icon={actionIcon}
          disabled={isActionDisabled}
          onPress={onAction}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  // The 44 pt target overhangs the row, so that headers with and without an action are equally tall.
  action: {marginVertical: -9},
});
