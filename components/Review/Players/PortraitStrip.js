import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../../constants/theme';
import {SignedImage} from '../SignedImage';

const COLUMN_COUNT = 5;

export function PortraitStrip({urls}) {
  if (urls.length === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label="Pictures of this player" style={styles.strip}>
      {Array.from({length: COLUMN_COUNT}, (_, index) => (
        <View key={index} style={styles.column}>
          {index < urls.length && <SignedImage url={urls[index]} style={styles.portrait} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: 6},
  column: {flex: 1},
  portrait: {
    width: '100%',
    aspectRatio: 3 / 5,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
});
