/** Converts a position of the Geolocation API, whose shape expo-location shares, to a fix. */
export function toFix({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}
