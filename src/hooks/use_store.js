import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

/** Returns the root store, which also holds `api`, `services` and `config`. */
export function useStore() {
  return useContext(StoreContext);
}
