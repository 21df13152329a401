import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';

/** Returns the current path with its query string. */
export function useCurrentHref() {
  const pathname = usePathname();
  const segments = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams()).filter(([name]) => !segments.includes(`[${name}]`));
  return queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}
