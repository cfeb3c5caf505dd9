import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, fonts, radii, withOpacity} from '../../constants/theme';
import {CourtIllustration} from './CourtIllustration';
import {formatDuration} from './formatting';
import {Text} from './Text';

/** A media URL's signed token changes daily, but its file name identifies the picture. */
export const getImageSource = url => ({uri: url, cacheKey: url.slice(url.lastIndexOf('/') + 1)});

/** A 16:9 still, or a drawn court when there is none. `children` are centered over it. */
export function Thumbnail({url, width, durationSec, isDimmed = false, style, children}) {
  const [failedUrl, setFailedUrl] = useState(null);
  const hasImage = Boolean(url) && url !== failedUrl;
  return (
    <View style={[styles.frame, {width}, style]}>
      {hasImage && (
        <Image
          alt=""
          source={getImageSource(url)}
          contentFit="cover"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasImage && isDimmed && <View style={[StyleSheet.absoluteFill, styles.dimming]} />}
      {!hasImage && !isDimmed && <CourtIllustration width="80%" style={styles.placeholder} />}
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
  placeholder: {position: 'absolute', opacity: 0.6},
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
