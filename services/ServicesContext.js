import {createContext, use} from 'react';

/** Holds the device services that an entry point hands to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
