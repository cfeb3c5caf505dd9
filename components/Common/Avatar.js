import {StyleSheet, View} from 'react-native';

import {colors, fonts, radii} from '../../constants/theme';
import {getPersonInitials} from './initials';
import {Text} from './Text';

/** A decorative disc with a person's initials. */
export function Avatar({name, size = 38}) {
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <Text
        allowFontScaling={false}
        style={{fontFamily: fonts.condensedBold, fontSize: size * 0.44, lineHeight: size * 0.54}}>
        {getPersonInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentDeep,
  },
});
