import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {useServices} from '../../services/ServicesContext';

/**
 * Lets the screen follow the phone until `isLocked`, then holds its landscape `direction`: Android
 * fixes a video's rotation when the camera opens. `forceLandscape` overrides the rotation lock.
 * `direction` is null until the system has reported it.
 */
export function useLandscapeLock(isLocked) {
  const navigation = useNavigation();
  const {orientation} = useServices();
  // The system may refuse an orientation, so only the window tells whether the phone is upright.
  const {width, height} = useWindowDimensions();
  const [direction, setDirection] = useState(null);
  const [lockedDirection, setLockedDirection] = useState(null);
  const [allowedOrientation, setAllowedOrientation] = useState('all');

  if (isLocked && !lockedDirection && direction?.startsWith('landscape')) {
    setLockedDirection(direction);
  }

  useEffect(() => orientation.subscribe(setDirection), [orientation]);
  useEffect(() => {
    navigation.setOptions({orientation: lockedDirection ?? allowedOrientation});
  }, [navigation, lockedDirection, allowedOrientation]);

  return {
    direction: lockedDirection ?? direction,
    isUpright: height > width,
    forceLandscape: () => setAllowedOrientation('landscape'),
  };
}
