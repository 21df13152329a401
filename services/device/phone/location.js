import * as Location from 'expo-location';
import { toFix } from '../toFix.js';

// A distance interval of 0 keeps fixes coming while the user stands still, so that the latest one stays fresh.
const WATCH_OPTIONS = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

export const location = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async watch(onFix, onError, { shouldPrompt = true } = {}) {
    // By default Android prompts whenever network location is off, and a refusal then withholds GPS fixes too.
    const mayShowUserSettingsDialog = shouldPrompt && !(await Location.hasServicesEnabledAsync());
    const subscription = await Location.watchPositionAsync(
      { ...WATCH_OPTIONS, mayShowUserSettingsDialog },
      (position) => onFix(toFix(position)),
      (reason) => onError(new Error(reason)),
    );
    return () => subscription.remove();
  },
};
