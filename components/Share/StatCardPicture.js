import {Image} from 'expo-image';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';

export const CARD_ASPECT_RATIO = 1200 / 720;

/** The picture that the server draws. `card` is `{imageUrl, description}`, or undefined until loaded. */
export function StatCardPicture({card, isLoading = false, onRetry}) {
  const [failedUrl, setFailedUrl] = useState(null);
  const hasImage = card !== undefined && card.imageUrl !== failedUrl;

  function retryLoading() {
    setFailedUrl(null);
    onRetry?.();
  }

  return (
    <View style={styles.frame}>
      {hasImage || isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <>
          <Text color={colors.textSecondary}>The card didn’t load</Text>
          <TextLink label="Retry" onPress={retryLoading} />
        </>
      )}
      {hasImage && (
        <Image
          accessible
          accessibilityLabel={card.description}
          source={card.imageUrl}
          onError={() => setFailedUrl(card.imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSelected,
    overflow: 'hidden',
  },
});
