import { getAllTimezones, getTimezone } from 'countries-and-timezones';
import { useMemo } from 'react';

function createOption(timeZone) {
  const standardOffset = getTimezone(timeZone)?.utcOffsetStr;
  return {
    value: timeZone,
    label: timeZone.replaceAll('_', ' '),
    description: standardOffset && `UTC${standardOffset}`,
  };
}

/** Returns Select options for the IANA zones, with `selectedTimeZone` first even when it is an alias. */
export function useTimeZoneOptions(selectedTimeZone) {
  return useMemo(() => {
    // Aliases are included because many countries have only one: Africa/Kampala is an alias of Africa/Nairobi.
    const cityZones = Object.keys(getAllTimezones({ deprecated: true })).filter((name) =>
      /^(A|Europe|Indian|Pacific)\w*\//.test(name),
    );
    return [...new Set([selectedTimeZone, ...cityZones.sort(), 'UTC'])].map(createOption);
  }, [selectedTimeZone]);
}
