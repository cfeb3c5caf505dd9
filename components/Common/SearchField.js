import {StyleSheet, TextInput, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {inputColorProps, inputStyles} from './inputStyles';

/** A search input that takes the focus when it appears. */
export function SearchField({label, onClose, style, ...inputProps}) {
  return (
    <View style={[inputStyles.frame, styles.frame, style]}>
      <Icon name="magnify" size={22} color={colors.textMuted} />
      <TextInput
        aria-label={label}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        style={[inputStyles.text, styles.input]}
        {...inputColorProps}
        {...inputProps}
      />
      <IconButton icon="close" label="Close search" size={22} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {minHeight: sizes.target, paddingLeft: spacing.md},
  input: {flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm},
});
