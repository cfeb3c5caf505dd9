import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';

const LANDSCAPE_NAMES = {
  [Orientation.LANDSCAPE_LEFT]: 'landscape_left',
  [Orientation.LANDSCAPE_RIGHT]: 'landscape_right',
};

export const orientation = {
  /**
   * Calls `listener` with the current orientation and on each change, as a value of the native
   * stack's `orientation` option. Returns the unsubscriber.
   */
  subscribe(listener) {
    const notifyListener = value => listener(LANDSCAPE_NAMES[value] ?? 'portrait');
    getOrientationAsync().then(notifyListener);
    const subscription = addOrientationChangeListener(({orientationInfo}) =>
      notifyListener(orientationInfo.orientation),
    );
    return () => subscription.remove();
  },
};
