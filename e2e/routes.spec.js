import en from '../locales/en/index.js';
import { expect, fillRoute, getScreen, goOffline, listRoutes, loadPath, test } from './support/index.js';

const FAILURE_TITLES = [en.common.notFound.title, en.auth.unknownRoute.title, en.auth.crash.title];

test('every signed-in route loads from its address while offline', async ({ demo, openApp }) => {
  test.slow();
  const page = await openApp();
  await goOffline(page);
  for (const { pattern } of listRoutes().filter(({ isSignedOut }) => !isSignedOut)) {
    await test.step(pattern, async () => {
      await loadPath(page, fillRoute(pattern, demo));
      await expect(getScreen(page).getByRole('heading').first()).toBeVisible();
      for (const title of FAILURE_TITLES) await expect(getScreen(page)).not.toContainText(title);
    });
  }
});
