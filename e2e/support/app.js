// Steps that browser tests, screenshots and benchmarks share. A `path` is a route of the app, such as '/settings'.
import en from '../../locales/en/index.js';
import es from '../../locales/es/index.js';
import { waitForIdle } from './navigation.js';

export const BASE_PATH = '/app';
/** Matches skeletons and spinners, but not progress bars that show a value. */
export const LOADING_SELECTOR = '[role="progressbar"]:not([aria-valuenow])';

const FIRST_DOWNLOAD_TIMEOUT_MS = 60_000;
// A form navigates two frames after its save.
const NAVIGATION_FRAME_COUNT = 3;

/** Resolves to the app's translations, by namespace, in the browser's language. */
export async function getTranslations(page) {
  return (await page.evaluate(() => navigator.language)).startsWith('es') ? es : en;
}

/** Returns the screen in front. Screens under it stay in the document, so scope `getByText` and `getByLabel` to it. */
export const getScreen = (page) => page.getByRole('main').last();

/** Waits until a screen is shown with nothing left loading. */
export async function waitForScreen(page) {
  await getScreen(page).waitFor();
  await getScreen(page).locator(LOADING_SELECTOR).first().waitFor({ state: 'hidden' });
}

/** Loads the app at `path`, as typing the address does. */
export async function loadPath(page, path) {
  if (page.url() !== 'about:blank') await waitForIdle(page, NAVIGATION_FRAME_COUNT);
  await page.goto(BASE_PATH + path);
  await waitForScreen(page);
}

/** Reloads the screen that `page` shows, once the address has caught up with it. */
export async function reloadPage(page) {
  await waitForIdle(page, NAVIGATION_FRAME_COUNT);
  await page.reload();
}

/** Opens `path` inside the running app, as the browser's Forward button does. */
export async function navigateToPath(page, path) {
  await page.evaluate((url) => {
    history.pushState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate', { state: history.state }));
  }, BASE_PATH + path);
  await waitForIdle(page, 1);
  await waitForScreen(page);
}

/** Fills and submits the sign-in screen that `page` shows. */
export async function submitSignIn(page, { email, password }) {
  const { auth } = await getTranslations(page);
  await getScreen(page).getByLabel(auth.email, { exact: true }).fill(email);
  await getScreen(page).getByLabel(auth.password, { exact: true }).fill(password);
  await page.getByRole('button', { name: auth.signIn.submit, exact: true }).click();
}

/** Waits until the sync screen, which `page` shows, reports nothing left to send or download. */
export async function waitForSyncedStatus(page, timeout) {
  const { sync } = await getTranslations(page);
  await getScreen(page).getByText(sync.status.synced).waitFor({ timeout });
}

/** Signs in with `credentials`, and resolves on the sync screen once the first download is complete. */
export async function signIn(page, credentials, { timeout = FIRST_DOWNLOAD_TIMEOUT_MS } = {}) {
  await page.goto(`${BASE_PATH}/sync`);
  await submitSignIn(page, credentials);
  await waitForSyncedStatus(page, timeout);
}

/** Cuts the network once the service worker has cached the app, so that the page can still reload. */
export async function goOffline(page) {
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
  });
  await page.context().setOffline(true);
}

/** Restores the network, and resolves when the server has answered the sync that this starts. */
export async function goOnline(page) {
  const isSyncReply = (response) => new URL(response.url()).pathname === '/sync';
  await Promise.all([page.waitForResponse(isSyncReply), page.context().setOffline(false)]);
}

/** Makes the app sync at once, by reconnecting, without leaving its screen. */
export async function syncNow(page) {
  await page.context().setOffline(true);
  await goOnline(page);
}
