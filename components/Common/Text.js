import {Text as NativeText} from 'react-native';

import {colors, typography} from '../../constants/theme';

const READING_VARIANTS = new Set(['heading', 'body', 'bodyStrong', 'caption']);
const MAX_READING_FONT_SCALE = 2;
const MAX_CONDENSED_FONT_SCALE = 1.3;

/** Text in one of the theme's type styles. `variant` is a key of `typography`. */
export function Text({variant = 'body', color = colors.textPrimary, align, style, ...textProps}) {
  return (
    <NativeText
      maxFontSizeMultiplier={
        READING_VARIANTS.has(variant) ? MAX_READING_FONT_SCALE : MAX_CONDENSED_FONT_SCALE
      }
      style={[typography[variant], {color, textAlign: align}, style]}
      {...textProps}
    />
  );
}
