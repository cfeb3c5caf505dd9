import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {Field} from './Field';
import {inputStyles} from './inputStyles';
import {Text} from './Text';

/** Shows `value` as `length` cells in two groups. One invisible input takes typing and pasting. */
export function CodeInput({label, length, value, error, hint, ...inputProps}) {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, length - 1);
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length}, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.frame,
                styles.cell,
                index === length / 2 && styles.groupStart,
                isFocused && index === cursorIndex && inputStyles.focused,
                Boolean(error) && inputStyles.invalid,
              ]}>
              <Text variant="stat">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          caretHidden
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance="dark"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: 5},
  cell: {flex: 1, minHeight: 60, justifyContent: 'center'},
  groupStart: {marginLeft: spacing.sm},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: 'transparent'},
});
