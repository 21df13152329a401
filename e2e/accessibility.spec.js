import { createFeature, createGeoJson, createSquare } from '../server/test/support/importFiles.js';
import { findAxeViolations, findOverflows } from './support/accessibility.js';
import { getTranslations, navigateToPath } from './support/app.js';
import { DEVICES, expect, fillRoute, getScreen, listRoutes, loadPath, LOCALES, signIn, test } from './support/index.js';

const VARIANTS = ['light', 'dark'].flatMap((colorScheme) => [
  [`320 wide, Spanish, ${colorScheme}`, { ...DEVICES.narrow, locale: LOCALES.es, colorScheme }],
  [`desktop, English, ${colorScheme}`, { ...DEVICES.desktop, locale: LOCALES.en, colorScheme }],
]);
const CODE_PATHS = ['invite', 'reset'].map((purpose) => `/code?email=member@example.com&purpose=${purpose}`);

const listPatterns = (isSignedOut) =>
  listRoutes()
    .filter((route) => route.isSignedOut === isSignedOut)
    .map(({ pattern }) => pattern);

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

/** Asserts softly, so that one run reports the defects of every screen. */
async function expectAccessible(page, stateName) {
  // Contrast is wrong while a dialog fades in.
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  const defects = [...(await findAxeViolations(page)), ...(await findOverflows(page))];
  expect.soft(defects, stateName).toEqual([]);
}

for (const [variantName, contextOptions] of VARIANTS) {
  test.describe(variantName, () => {
    test.use(contextOptions);

    test('no route has a serious axe violation or overflowing text', async ({ page, accounts, demo }) => {
      test.setTimeout(600_000);
      await loadPath(page, '/sign-in');
      for (const path of [...listPatterns(true), ...CODE_PATHS]) {
        await navigateToPath(page, path);
        await expectAccessible(page, path);
      }
      await signIn(page, accounts.owner);
      for (const pattern of listPatterns(false)) {
        await navigateToPath(page, fillRoute(pattern, demo));
        await expectAccessible(page, pattern);
      }
    });

    test('sheets, dialogs, form errors and the import review have none either', async ({ page, accounts, demo }) => {
      test.slow();
      await signIn(page, accounts.owner);
      const { common, errors, imports, settings } = await getTranslations(page);

      await navigateToPath(page, '/members');
      await clickButton(page, settings.invite.title);
      await page.getByRole('dialog').waitFor();
      await expectAccessible(page, 'invitation sheet');
      await clickButton(page, common.actions.close);

      await navigateToPath(page, '/settings');
      await clickButton(page, settings.signOut.action);
      await page.getByText(settings.signOut.title).waitFor();
      await expectAccessible(page, 'sign-out dialog');
      await clickButton(page, common.actions.cancel);

      await navigateToPath(page, fillRoute('/deliveries/new?frontId=[frontId]', demo));
      await page.getByRole('button', { name: common.actions.save, exact: true }).click();
      await getScreen(page).getByText(errors.required).first().waitFor();
      await expectAccessible(page, 'delivery form with errors');

      await navigateToPath(page, `/farms/${demo.farm}/import`);
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickButton(page, imports.chooseFile),
      ]);
      const content = createGeoJson([createFeature({ name: '01' }, createSquare(0)), createFeature({ name: '02' })]);
      await fileChooser.setFiles({
        name: 'survey.geojson',
        mimeType: 'application/json',
        buffer: Buffer.from(content),
      });
      await page.getByTestId('map-drawing').filter({ visible: true }).first().waitFor();
      await expectAccessible(page, 'import review');
    });
  });
}
