import {StyleSheet, View} from 'react-native';

import {colors, fonts, sizes, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {NameText} from './NameText';
import {TeamCrest} from './TeamCrest';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The top bar of a team or club. With `onPress`, its center is a button named `switchLabel`. */
export function CrestHeader({name, subtitle, switchLabel, onPress, leading, trailing}) {
  const identity = (
    <>
      <TeamCrest name={name} />
      <View style={styles.shrink}>
        <View style={styles.nameRow}>
          <NameText
            role="heading"
            name={name}
            maxTitleLength={onPress ? 15 : 17}
            style={styles.name}
          />
          {onPress && <Icon name="menu-down" size={22} color={colors.textSecondary} />}
        </View>
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      <View style={styles.slot}>{leading}</View>
      {onPress ? (
        <Touchable aria-label={`${switchLabel}: ${name}`} onPress={onPress} style={styles.identity}>
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  slot: {width: sizes.target},
  identity: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  shrink: {flexShrink: 1},
  nameRow: {flexDirection: 'row', alignItems: 'center'},
  name: {flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5},
  subtitle: {fontFamily: fonts.mediumItalic},
});
