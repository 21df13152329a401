export { expect } from '@playwright/test';
export {
  getScreen,
  goOffline,
  goOnline,
  loadPath,
  reloadPage,
  signIn,
  submitSignIn,
  syncNow,
  waitForScreen,
} from './app.js';
export { DEVICES, LOCALES } from './chromium.js';
export { test } from './fixtures.js';
export { createRestClient } from './restClient.js';
export { fillRoute, listRoutes } from './routes.js';
