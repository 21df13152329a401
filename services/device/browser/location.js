import { MAX_FIX_AGE_MS } from '@zafral/domain/positions/fixes.js';
import { toFix } from '../toFix.js';

const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
// A watch reports only movement. Restarting it keeps the fix fresh while the user stands still.
const RESTART_INTERVAL_MS = MAX_FIX_AGE_MS / 3;

export function createLocation() {
  // Safari and Firefox still report 'prompt' after an answer that lasts for one visit.
  let lastAnswer = 'undetermined';

  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'prompt' ? lastAnswer : state;
    },

    async requestPermission() {
      // The timeout starts after the user's answer, so the result does not wait for a fix.
      lastAnswer = await new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
          { timeout: 1000 },
        );
      });
      return lastAnswer;
    },

    async watch(onFix, onError) {
      const startWatch = () =>
        navigator.geolocation.watchPosition((position) => onFix(toFix(position)), onError, WATCH_OPTIONS);
      let watchId = startWatch();
      const timer = setInterval(() => {
        navigator.geolocation.clearWatch(watchId);
        watchId = startWatch();
      }, RESTART_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        navigator.geolocation.clearWatch(watchId);
      };
    },
  };
}
