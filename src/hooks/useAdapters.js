import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(undefined);

/** Returns the adapters that the entry point passed to createApp. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
