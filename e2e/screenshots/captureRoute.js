import { getScreen, loadPath } from '../support/app.js';

const MAX_HEIGHT = 3200;
// Springs and sheets animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 500;

async function fitWindowToContent(page) {
  const hiddenHeight = await getScreen(page).evaluate((screen) => {
    const scrollers = [...screen.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT, height + hiddenHeight) });
}

/** Loads `path`, presses each of `controlNames`, and writes a PNG to `filePath`. */
export async function captureRoute(page, { path, filePath, controlNames, isFullHeight }) {
  const viewport = page.viewportSize();
  try {
    await loadPath(page, path);
    for (const name of controlNames) {
      const control = page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true }));
      await control.filter({ visible: true }).last().click();
    }
    if (isFullHeight) await fitWindowToContent(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } finally {
    await page.screenshot({ path: filePath });
    await page.setViewportSize(viewport);
  }
}
