import {colors} from '../../constants/theme';
import {FieldError} from '../Common/FieldError';
import {Text} from '../Common/Text';

/** Says why `correction`, the result of useCorrection, is disabled or has failed. */
export function CorrectionError({correction}) {
  return correction.isOnline ? (
    <FieldError message={correction.error?.message} />
  ) : (
    <Text variant="caption" color={colors.warning} align="center">
      You’re offline. Reconnect to make corrections.
    </Text>
  );
}
