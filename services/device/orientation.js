import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';

const LANDSCAPE_NAMES = {
  [Orientation.LANDSCAPE_LEFT]: 'landscape_left',
  [Orientation.LANDSCAPE_RIGHT]: 'landscape_right',
};

// Android sends no event for a half turn, which leaves the window's size unchanged.
const POLL_INTERVAL_MS = 250;

export const orientation = {
  /**
   * Calls `listener` with the current orientation, repeatedly, as a value of the native
   * stack's `orientation` option. Returns the unsubscriber.
   */
  subscribe(listener) {
    const notifyListener = value => listener(LANDSCAPE_NAMES[value] ?? 'portrait');
    const readOrientation = () => getOrientationAsync().then(notifyListener);
    readOrientation();
    const interval = setInterval(readOrientation, POLL_INTERVAL_MS);
    const subscription = addOrientationChangeListener(({orientationInfo}) =>
      notifyListener(orientationInfo.orientation),
    );
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  },
};
