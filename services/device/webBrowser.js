import {openBrowserAsync} from 'expo-web-browser';

import {colors} from '../../constants/theme';

export const webBrowser = {
  /** Shows `url` in the system's browser, over the app. */
  openPage: url =>
    openBrowserAsync(url, {toolbarColor: colors.barBackground, controlsColor: colors.accentText}),
};
