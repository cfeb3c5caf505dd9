import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a Google host. Failed API requests give the same signal.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener(isOnline, {isWifi})` now and on each change. Returns the unsubscriber. */
  subscribe: listener =>
    NetInfo.addEventListener(state =>
      listener(state.isConnected !== false, {isWifi: state.type === 'wifi'}),
    ),
};
