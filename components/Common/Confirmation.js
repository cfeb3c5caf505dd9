import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {Text} from './Text';

/** The body of a confirming sheet. `error` is the failure of the confirmed action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <>
      {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
      {children}
      <FieldError message={typeof error === 'string' ? error : error?.message} />
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md, marginTop: spacing.sm},
});
