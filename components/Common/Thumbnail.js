import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {colors, fonts, radii, withOpacity} from '../../constants/theme';
import {CourtIllustration} from './CourtIllustration';
import {formatDuration} from './formatting';
import {Text} from './Text';

// A media URL's signed token changes daily, but its file name identifies the picture.
const getCacheKey = url => url.slice(url.lastIndexOf('/') + 1);

/** A 16:9 still, or a drawn court without `url`. `children` are centered over it. */
export function Thumbnail({url, width, durationSec, isDimmed = false, style, children}) {
  return (
    <View style={[styles.frame, {width}, style]}>
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <CourtIllustration width="80%" />
      </View>
      {Boolean(url) && (
        <Image
          alt=""
          source={{uri: url, cacheKey: getCacheKey(url)}}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.dimming]} />}
      {children}
      {durationSec > 0 && (
        <View style={styles.duration}>
          <Text variant="label" style={styles.durationText}>
            {formatDuration(durationSec)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSelected,
    overflow: 'hidden',
  },
  placeholder: {alignItems: 'center', justifyContent: 'center', opacity: 0.6},
  dimming: {backgroundColor: withOpacity(colors.background, 0.65)},
  duration: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  durationText: {fontFamily: fonts.semiBold, letterSpacing: 0},
});
