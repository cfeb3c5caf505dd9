import {StyleSheet, View} from 'react-native';

import {colors, fonts, radii, sideColors, withOpacity} from '../../constants/theme';
import {Icon} from './Icon';
import {getTeamInitials} from './initials';
import {Text} from './Text';

const CREST_COLORS = {
  ...sideColors,
  neutral: {fill: colors.control, text: colors.textPrimary},
};

/** A decorative disc with the initials of `name`, or a ball while `name` is empty. */
export function TeamCrest({name = '', side = 'home', size = 44}) {
  const {fill, text} = CREST_COLORS[side];
  const initials = getTeamInitials(name);
  return (
    <View aria-hidden style={[styles.crest, {width: size, height: size, backgroundColor: fill}]}>
      <View style={[styles.ring, {borderColor: withOpacity(text, 0.45)}]}>
        {initials ? (
          <Text
            allowFontScaling={false}
            color={text}
            style={{fontFamily: fonts.wordmark, fontSize: size * 0.38, lineHeight: size * 0.48}}>
            {initials}
          </Text>
        ) : (
          <Icon name="volleyball" size={size / 2} color={text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crest: {padding: 2, borderRadius: radii.pill},
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
