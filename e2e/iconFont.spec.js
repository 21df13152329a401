import { signIn } from './support/app.js';
import { expect, loadPath, test } from './support/index.js';

const UNUSED_ICON = String.fromCodePoint(0xf16e0);

test.use({ serviceWorkers: 'block' });

test('screens load only the subset of the icon font, and another icon loads the whole font', async ({
  page,
  accounts,
  demo,
}) => {
  const fontFormats = new Set();
  page.on('request', (request) => {
    if (request.resourceType() === 'font') fontFormats.add(request.url().split('.').at(-1));
  });
  await signIn(page, accounts.owner);
  await loadPath(page, `/fields/${demo.field}`);
  await page.evaluate(() => document.fonts.ready);
  expect([...fontFormats]).toEqual(['woff2']);

  await page.evaluate((text) => document.fonts.load('24px material-community', text), UNUSED_ICON);
  expect([...fontFormats]).toEqual(['woff2', 'ttf']);
});
