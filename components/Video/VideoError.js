import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

/** Covers the picture when the video cannot be loaded. `children` are further buttons. */
export function VideoError({onRetry, children}) {
  const isOnline = useIsOnline();
  return (
    <View role="alert" style={styles.overlay}>
      <Icon
        name={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
        size={28}
        color={colors.warning}
      />
      <Text variant="bodyStrong" align="center">
        {isOnline ? 'The video didn’t load' : 'Video returns when you reconnect'}
      </Text>
      <Button label="Reload video" variant="neutral" isCompact onPress={onRetry} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.scrim,
  },
});
