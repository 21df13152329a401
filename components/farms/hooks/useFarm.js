import { createContext, useContext } from 'react';

export const FarmContext = createContext(null);

/** Returns the farm of the enclosing FarmTabs, which renders its tabs only while that farm exists. */
export const useFarm = () => useContext(FarmContext);
