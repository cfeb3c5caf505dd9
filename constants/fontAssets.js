// Each weight is imported by its own path, because a package's index bundles all 18 font files.
import {Barlow_500Medium} from '@expo-google-fonts/barlow/500Medium';
import {Barlow_500Medium_Italic} from '@expo-google-fonts/barlow/500Medium_Italic';
import {Barlow_600SemiBold} from '@expo-google-fonts/barlow/600SemiBold';
import {BarlowCondensed_600SemiBold} from '@expo-google-fonts/barlow-condensed/600SemiBold';
import {BarlowCondensed_700Bold} from '@expo-google-fonts/barlow-condensed/700Bold';
import {BarlowCondensed_800ExtraBold_Italic} from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import {fonts} from './theme';

/** The argument of `useFonts`: every font family that the theme and the icons name. */
export const fontAssets = {
  [fonts.medium]: Barlow_500Medium,
  [fonts.mediumItalic]: Barlow_500Medium_Italic,
  [fonts.semiBold]: Barlow_600SemiBold,
  [fonts.condensedSemiBold]: BarlowCondensed_600SemiBold,
  [fonts.condensedBold]: BarlowCondensed_700Bold,
  [fonts.wordmark]: BarlowCondensed_800ExtraBold_Italic,
  ...MaterialCommunityIcons.font,
};
