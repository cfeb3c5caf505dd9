import {useEffect, useId} from 'react';
import {create} from 'zustand';

const useModalStore = create(() => ({modalIds: []}));

/** Lists the caller as a modal while it is mounted. Returns whether no earlier modal remains. */
export function useModalQueue() {
  const id = useId();
  useEffect(() => {
    useModalStore.setState(({modalIds}) => ({modalIds: [...modalIds, id]}));
    return () => {
      useModalStore.setState(({modalIds}) => ({modalIds: modalIds.filter(other => other !== id)}));
    };
  }, [id]);
  return useModalStore(({modalIds}) => modalIds[0] === id);
}
