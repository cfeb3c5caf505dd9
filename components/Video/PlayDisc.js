import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../../constants/theme';
import {Icon} from '../Common/Icon';

/** The mark on a picture that plays when tapped. The picture itself is the button. */
export function PlayDisc({size = sizes.control}) {
  return (
    <View style={[styles.disc, {width: size, height: size}]}>
      <Icon name="play" size={0.6 * size} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
