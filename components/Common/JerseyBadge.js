import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors, fonts} from '../../constants/theme';
import {Text} from './Text';

const SHIRT_PATH = 'M13 3Q20 8.5 27 3L39 9.5L35 18L31 16V37H9V16L5 18L1 9.5Z';

const SHIRT_STYLES = {
  home: {fill: colors.accentDeep, stroke: colors.accent, text: colors.textPrimary},
  away: {fill: colors.away, stroke: colors.away, text: colors.background},
  libero: {fill: colors.accentPale, stroke: colors.textPrimary, text: colors.background},
  unassigned: {fill: 'none', stroke: colors.warning, strokeDasharray: '3 3', text: colors.warning},
};

function getShirtStyle({isUnassigned, isLibero, side}) {
  if (isUnassigned) {
    return SHIRT_STYLES.unassigned;
  }
  return isLibero ? SHIRT_STYLES.libero : SHIRT_STYLES[side];
}

/** A shirt with its number, or a question mark when `jersey` is null. */
export function JerseyBadge({jersey, isLibero, isUnassigned, side = 'home', size = 40}) {
  const {text, ...pathProps} = getShirtStyle({isUnassigned, isLibero, side});
  return (
    <View
      accessible
      role="img"
      aria-label={`Jersey ${jersey ?? 'unknown'}`}
      style={[styles.badge, {width: size, height: size, paddingTop: size * 0.08}]}>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Path d={SHIRT_PATH} strokeWidth={1.2} strokeLinejoin="round" {...pathProps} />
      </Svg>
      <Text
        allowFontScaling={false}
        color={text}
        style={{fontFamily: fonts.condensedBold, fontSize: size * 0.46, lineHeight: size * 0.56}}>
        {jersey ?? '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
