import {StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {FieldError} from './FieldError';
import {Text} from './Text';

/** Puts a label above a control, and its error and hint below. The control has its own accessible name. */
export function Field({label, error, hint, style, children}) {
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="caption" color={colors.textSecondary}>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {Boolean(hint) && (
        <Text variant="caption" color={colors.textMuted}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
