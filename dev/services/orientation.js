export const orientation = {
  subscribe(listener) {
    const query = window.matchMedia('(orientation: landscape)');
    const notifyListener = () => listener(query.matches ? 'landscape_right' : 'portrait');
    query.addEventListener('change', notifyListener);
    notifyListener();
    return () => query.removeEventListener('change', notifyListener);
  },
};
