import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Field} from './Field';
import {Icon} from './Icon';
import {inputStyles} from './inputStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A field that looks like a text input and opens a picker. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  error,
  hint,
  style,
  ...touchableProps
}) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        style={[inputStyles.frame, styles.frame, Boolean(error) && inputStyles.invalid]}
        {...touchableProps}>
        <Text
          variant="heading"
          numberOfLines={1}
          style={[inputStyles.text, styles.text, !text && styles.placeholder]}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={20} color={colors.textMuted} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {paddingRight: spacing.md},
  text: {flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm},
  placeholder: {color: colors.textMuted},
});
