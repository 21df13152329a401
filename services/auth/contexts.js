import { createContext } from 'react';

/** Holds the result of `createSessionManager`, for the whole app. */
export const SessionManagerContext = createContext(null);

/** Holds the signed-in session, below `SignedInProvider`. */
export const SessionContext = createContext(null);
