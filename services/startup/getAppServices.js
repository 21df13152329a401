import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createHttpClient } from '../api/createHttpClient.js';
import { createSessionManager } from '../auth/createSessionManager.js';
import { getApiBaseUrl } from '../config/getApiBaseUrl.js';
import { createDevice } from '../device/createDevice.js';
import { createI18n } from '../i18n/createI18n.js';
import { startPushDelivery } from '../notifications/startPushDelivery.js';
import { createPreferencesStore } from '../preferences/createPreferencesStore.js';
import { selectLanguage } from '../preferences/selectLanguage.js';
import { createTabLock } from './createTabLock.js';

let runningServices = null;

function startAppServices() {
  const device = createDevice();
  const baseUrl = getApiBaseUrl();
  const preferencesStore = createPreferencesStore(device);
  const sessionManager = createSessionManager({
    device,
    createClient: (options) => createHttpClient({ baseUrl, ...options }),
  });
  const getTranslator = () => createI18n(preferencesStore.getState().chosenLanguage ?? selectLanguage(getLocales())).t;
  const pushDelivery = startPushDelivery({ device, sessionManager, getTranslator });

  async function restoreState() {
    await preferencesStore.persist.rehydrate();
    await sessionManager.restore();
  }

  const appServices = { device, preferencesStore, sessionManager, pushDelivery };
  if (Platform.OS !== 'web') {
    restoreState();
    return appServices;
  }

  const tabLock = createTabLock({
    locks: navigator.locks,
    channel: new BroadcastChannel('zafral-tabs'),
    onAcquire: restoreState,
    onBlock: sessionManager.suspend,
  });
  // Browsers offer locks, like GPS and offline loading, only to HTTPS pages and to localhost.
  if (window.isSecureContext) tabLock.start();
  return { ...appServices, takeOverTab: tabLock.takeOver, isInsecurePage: !window.isSecureContext };
}

/**
 * Returns the services that live as long as the process, which may open a member's store only once. The first call
 * builds them and begins to restore the preferences and the session.
 */
export function getAppServices() {
  runningServices ??= startAppServices();
  return runningServices;
}
