import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {BackButton} from './BackButton';
import {Text} from './Text';

/** A stack screen's top bar. `children` are the buttons at its trailing edge. */
export function NavigationBar({title, subtitle, backIcon, onBack, children}) {
  // Equal sides keep the title centered.
  const sideWidth = sizes.target * Math.max(1, Children.toArray(children).length);
  return (
    <View style={styles.bar}>
      <View style={{width: sideWidth}}>
        <BackButton icon={backIcon} onPress={onBack} />
      </View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color={colors.textMuted}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.trailing, {minWidth: sideWidth}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titles: {flex: 1, alignItems: 'center'},
  trailing: {flexDirection: 'row', justifyContent: 'flex-end'},
});
