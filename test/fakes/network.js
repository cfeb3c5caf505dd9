export function createFakeNetwork() {
  const listeners = new Set();
  let state = {isOnline: true, isWifi: true};
  const notifyListener = listener => listener(state.isOnline, {isWifi: state.isWifi});
  return {
    subscribe(listener) {
      listeners.add(listener);
      notifyListener(listener);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = {...state, ...changes};
      listeners.forEach(notifyListener);
    },
  };
}
