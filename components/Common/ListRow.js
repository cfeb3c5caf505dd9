import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a list. With `onPress` it is a button that ends in a chevron. `trailing` replaces the
 * chevron and lies outside that button, so it may be a control of its own.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  isDestructive = false,
  hasChevron = !trailing && !isDestructive,
  ...contentProps
}) {
  const isPressable = Boolean(contentProps.onPress);
  const Content = isPressable ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content style={styles.content} {...contentProps}>
        {icon && <Icon name={icon} color={isDestructive ? colors.danger : colors.accentText} />}
        {leading}
        <View style={styles.titles}>
          <Text
            variant="bodyStrong"
            color={isDestructive ? colors.danger : colors.textPrimary}
            numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={colors.textMuted}>
              {subtitle}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? (
          <Text color={colors.textMuted} numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
        {isPressable && hasChevron && (
          <Icon name="chevron-right" size={22} color={colors.textMuted} style={styles.chevron} />
        )}
      </Content>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: {flex: 1},
  value: {maxWidth: '50%'},
  chevron: {marginHorizontal: -spacing.xs},
});
