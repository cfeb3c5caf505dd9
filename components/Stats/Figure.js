import {View} from 'react-native';

import {Touchable} from '../Common/Touchable';

/** A statistic that screen readers announce as `label`. With clips behind it, it is a button. */
export function Figure({label, isFlagged = false, hasClips = true, onPress, ...viewProps}) {
  const accessibleLabel = isFlagged ? `${label}, not yet reviewed` : label;
  return hasClips && onPress ? (
    <Touchable
      aria-label={accessibleLabel}
      accessibilityHint="Plays the clips"
      onPress={onPress}
      {...viewProps}
    />
  ) : (
    <View accessible aria-label={accessibleLabel} {...viewProps} />
  );
}
