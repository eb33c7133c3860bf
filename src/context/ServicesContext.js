import { createContext, useContext } from 'react';

/** The device capabilities that the entry point passed to App; see docs/architecture.md. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
