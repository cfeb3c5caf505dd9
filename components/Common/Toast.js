import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const TOAST_VIEWS = {
  success: ({text1}) => <ToastCard icon="check-circle" color={colors.success} message={text1} />,
  error: ({text1}) => <ToastCard icon="alert-circle" color={colors.danger} message={text1} />,
};

function presentToast(type, message, visibilityTime) {
  Toast.show({type, text1: message, visibilityTime});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  presentToast('success', message, 2500);
}

export function showErrorToast(message) {
  presentToast('error', message, 5000);
}

/** Renders the toasts. An open sheet covers them, so a sheet shows its errors inline. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_VIEWS} topOffset={insets.top} />;
}

function ToastCard({icon, color, message}) {
  return (
    <View style={styles.card}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    // A smaller card would cover only a part of the header's crest and title.
    minWidth: '68%',
    minHeight: sizes.control,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
    // A toast covers the navigation bar, whose buttons must stay usable.
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
});
