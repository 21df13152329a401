import { createContext, useMemo } from 'react';

export const RecordsContext = createContext(null);

/** Provides an opened record store and its sync engine to the hooks in `hooks.js`. */
export function RecordsProvider({ store, syncEngine, children }) {
  const value = useMemo(() => ({ store, syncEngine }), [store, syncEngine]);
  return <RecordsContext value={value}>{children}</RecordsContext>;
}
