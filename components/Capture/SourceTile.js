import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

export function SourceTile({icon, title, caption, isLoading = false, disabled, onPress}) {
  return (
    <Card
      variant="elevated"
      aria-label={title}
      accessibilityHint={caption}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.tile, isLoading && styles.loading]}>
      <View style={styles.icons}>
        <Icon name={icon} size={30} color={colors.accentText} />
        {isLoading ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon name="chevron-right" size={22} color={colors.textMuted} />
        )}
      </View>
      <Text variant="title">{title}</Text>
      <Text variant="caption" color={colors.textMuted}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, padding: 14},
  loading: {opacity: 1},
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
});
