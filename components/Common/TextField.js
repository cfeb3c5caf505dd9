import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Field} from './Field';
import {IconButton} from './IconButton';
import {inputColorProps, inputStyles} from './inputStyles';

/** A labelled text input. `secureTextEntry` adds a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  isInvalid = Boolean(error),
  secureTextEntry = false,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          isInvalid && inputStyles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputStyles.text, styles.input, inputStyle]}
          {...inputColorProps}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            size={22}
            color={colors.textMuted}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, alignSelf: 'stretch', paddingVertical: spacing.sm},
  revealButton: {marginRight: spacing.xs},
});
