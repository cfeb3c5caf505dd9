import {useFormState} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Button} from './Button';
import {FormError} from './FormError';
import {Text} from './Text';

/** The button of a form that needs the server: shows progress, the server's refusal and being offline. */
export function SubmitButton({control, ...buttonProps}) {
  const {isSubmitting} = useFormState({control});
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {isOnline ? (
        <FormError control={control} />
      ) : (
        <Text variant="caption" color={colors.warning} align="center">
          You’re offline. Reconnect to continue.
        </Text>
      )}
      <Button isLoading={isSubmitting} disabled={!isOnline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
});
