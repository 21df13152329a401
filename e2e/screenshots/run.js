import path from 'node:path';
import { chromium } from '@playwright/test';
import { createDemoAccounts, seedRecords } from '../../dev/demo/seedDemo.js';
import { goOffline, signIn } from '../support/app.js';
import { watchBrowserErrors } from '../support/browserErrors.js';
import { DEFAULT_CONTEXT_OPTIONS, DEVICES, getLaunchOptions, LOCALES } from '../support/chromium.js';
import { fillRoute } from '../support/routes.js';
import { startWebServer } from '../support/server.js';
import { captureRoute } from './captureRoute.js';
import { writeContactSheets } from './contactSheets.js';
import { parseOptions, USAGE } from './options.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');

function reportFailure(description) {
  console.error(description);
  process.exitCode = 1;
}

/** '/farms/[farmId]/edit' gives 'farms-id-edit'. */
const toFileName = (pattern) =>
  pattern
    .split('?')[0]
    .replaceAll(/\[\w+\]/g, 'id')
    .slice(1)
    .replaceAll('/', '-') || 'home';

async function captureVariant({ browser, server, account, exampleIds }, variant, options) {
  const inspection =
    exampleIds &&
    (await server.repositories.records.getRecord(account.actor.orgId, 'inspection', exampleIds.inspection));
  const context = await browser.newContext({
    ...DEFAULT_CONTEXT_OPTIONS,
    ...DEVICES[variant.device],
    ...(inspection && {
      permissions: ['geolocation'],
      geolocation: { latitude: inspection.lat, longitude: inspection.lng, accuracy: 5 },
    }),
    baseURL: server.url,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: variant.device === 'desktop' ? 1 : 2,
    locale: LOCALES[variant.language],
  });
  const page = await context.newPage();
  watchBrowserErrors(context, server.url, (description) => reportFailure(`${page.url()}: ${description}`));
  const captures = [];

  async function captureRoutes(routes) {
    for (const { pattern } of routes) {
      const filePath = path.join(OUTPUT_DIRECTORY, variant.name, `${toFileName(pattern)}.png`);
      await captureRoute(page, { ...options, path: fillRoute(pattern, exampleIds), filePath }).catch((error) =>
        reportFailure(`${pattern}: ${error.message}`),
      );
      console.log(filePath);
      captures.push({ device: variant.device, filePath });
    }
  }

  await captureRoutes(options.routes.filter(({ isSignedOut }) => isSignedOut));
  const signedInRoutes = options.routes.filter(({ isSignedOut }) => !isSignedOut);
  if (signedInRoutes.length > 0) {
    await signIn(page, account);
    if (options.isOffline) await goOffline(page);
    await captureRoutes(signedInRoutes);
  }
  await context.close();
  return captures;
}

/** Each language has its own server, so that the same logins see names and notes in that language. */
async function captureLanguage(browser, language, options) {
  const server = await startWebServer();
  try {
    const { size, role, variants } = options;
    const accounts = await createDemoAccounts(server.dependencies, { language });
    const exampleIds = size === 'empty' ? null : await seedRecords(server.dependencies, accounts, { size, language });
    const captures = [];
    for (const variant of variants.filter((candidate) => candidate.language === language)) {
      captures.push(
        ...(await captureVariant({ browser, server, account: accounts[role], exampleIds }, variant, options)),
      );
    }
    return captures;
  } finally {
    await server.stop();
  }
}

async function main() {
  let options;
  try {
    options = parseOptions();
  } catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exit(2);
  }
  const browser = await chromium.launch(getLaunchOptions());
  const languages = [...new Set(options.variants.map(({ language }) => language))];
  const outcomes = await Promise.allSettled(languages.map((language) => captureLanguage(browser, language, options)));
  await browser.close();
  for (const { status, reason } of outcomes) if (status === 'rejected') reportFailure(reason);
  if (options.hasContactSheet) {
    const captures = outcomes.flatMap(({ value }) => value ?? []);
    console.log((await writeContactSheets(captures, OUTPUT_DIRECTORY)).join('\n'));
  }
}

await main();
