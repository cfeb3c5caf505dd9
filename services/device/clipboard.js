import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  getText: () => Clipboard.getStringAsync(),
  setText: text => Clipboard.setStringAsync(text),
};
