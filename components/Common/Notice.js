import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextLink} from './TextLink';

/** A card that explains a condition, with an optional action that resolves it. */
export function Notice({
  icon = 'information-outline',
  color = colors.warning,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  return (
    <Card variant="elevated" role="status" style={[styles.notice, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        {Boolean(message) && (
          <Text variant="caption" color={colors.textMuted}>
            {message}
          </Text>
        )}
        {onAction && <TextLink label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  content: {flex: 1, justifyContent: 'center'},
  action: {alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.sm},
});
