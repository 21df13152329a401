import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext.Provider value={device}>{children}</DeviceContext.Provider>;
}

/** Returns the device services that createDevice.js documents. */
export function useDevice() {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice must be called inside a DeviceProvider.');
  return device;
}
