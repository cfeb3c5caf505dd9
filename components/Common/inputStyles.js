import {StyleSheet} from 'react-native';

import {colors, fonts, radii, sizes, typography} from '../../constants/theme';

/** The `TextInput` props that give every input the app's colors. */
export const inputColorProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.accent,
};

/** The frame and text that text, select, date and code inputs share. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.barBackground,
  },
  // An inset shadow thickens the border without moving the text.
  focused: {borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}`},
  invalid: {borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}`},
  text: {
    minWidth: 0,
    paddingHorizontal: 14,
    color: colors.textPrimary,
    fontFamily: fonts.medium,
    fontSize: typography.heading.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
