import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {colors, typography} from '../../constants/theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** An error beside a field or above a submit button. Renders nothing without `message`. */
export function FieldError({message}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.danger} style={styles.icon} />
      <Text variant="bodyStrong" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6},
  icon: {lineHeight: typography.bodyStrong.lineHeight},
  message: {flex: 1},
});
