import {useEffect, useId} from 'react';

import {useServices} from './ServicesContext';

/** Keeps the screen on while the caller is mounted and `isEnabled`. */
export function useKeepAwake(isEnabled = true) {
  const {keepAwake} = useServices();
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.setActive(tag, true);
    return () => {
      keepAwake.setActive(tag, false);
    };
  }, [keepAwake, tag, isEnabled]);
}
