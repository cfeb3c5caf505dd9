import {StyleSheet, View} from 'react-native';

import {colors, fonts, radii} from '../../constants/theme';
import {Text} from './Text';

/** A filled W for a win or an outlined L for a loss. */
export function ResultMark({isWin, size = 22}) {
  return (
    <View
      accessible
      role="img"
      aria-label={isWin ? 'Won' : 'Lost'}
      style={[styles.mark, isWin ? styles.win : styles.loss, {width: size, height: size}]}>
      <Text
        allowFontScaling={false}
        color={isWin ? colors.textPrimary : colors.textSecondary}
        style={{fontFamily: fonts.condensedBold, fontSize: size * 0.6}}>
        {isWin ? 'W' : 'L'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge},
  win: {backgroundColor: colors.accentFill},
  loss: {borderWidth: 1, borderColor: colors.borderStrong},
});
