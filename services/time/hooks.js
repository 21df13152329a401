import { getLocalDate } from '@zafral/domain/dates.js';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDevice } from '../device/DeviceProvider.js';
import { subscribeToTicks } from './subscribeToTicks.js';

/** Returns the device clock's epoch milliseconds, refreshed on each tick. To stamp a record, read `device.clock`. */
export function useNow() {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => subscribeToTicks(() => setNow(clock.now())), [clock]);
  return now;
}

/** Returns today's `YYYY-MM-DD` in `timeZone`. The component renders again only when the date changes. */
export function useToday(timeZone = 'UTC') {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToTicks, () => getLocalDate(clock.now(), timeZone));
}
