import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Turns the current stack screen to landscape while fullscreen. Android's back button ends it. */
export function useFullscreen() {
  const navigation = useNavigation();
  const [isFullscreen, setIsFullscreen] = useState(false);

  useEffect(() => {
    navigation.setOptions({
      orientation: isFullscreen ? 'landscape' : 'portrait_up',
      navigationBarHidden: isFullscreen,
      autoHideHomeIndicator: isFullscreen,
    });
  }, [navigation, isFullscreen]);
  usePreventRemove(isFullscreen, () => setIsFullscreen(false));

  return {isFullscreen, toggleFullscreen: () => setIsFullscreen(!isFullscreen)};
}
