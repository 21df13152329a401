/* eslint-disable no-empty-pattern -- Playwright requires every fixture to destructure its first parameter. */
import { test as baseTest, expect } from '@playwright/test';
import { getLocalDate } from '@zafral/domain/dates.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEMO_TIME_ZONE } from '../../dev/demo/generatorContext.js';
import { createDemoAccounts, generateLogins, seedRecords } from '../../dev/demo/seedDemo.js';
import { createRateLimiter } from '../../server/accounts/rateLimits.js';
import { loadPath, signIn } from './app.js';
import { watchBrowserErrors } from './browserErrors.js';
import { trackHistoryTraversals } from './navigation.js';
import { createRestClient } from './restClient.js';
import { startWebServer } from './server.js';

const FARM_TIME_ZONES = ['UTC', DEMO_TIME_ZONE, 'America/Bogota'];
const MIDNIGHT_MARGIN_MS = 60_000;

const isMidnightNear = (now) =>
  FARM_TIME_ZONES.some((timeZone) => getLocalDate(now, timeZone) !== getLocalDate(now + MIDNIGHT_MARGIN_MS, timeZone));

async function instrumentContext(context, baseURL, browserErrors) {
  watchBrowserErrors(context, baseURL, (description) => browserErrors.push(description));
  await trackHistoryTraversals(context, Number(process.env.HISTORY_DELAY_MS ?? 0));
}

export const test = baseTest.extend({
  /** The worker's server: see `startTestServer`. */
  server: [
    async ({}, use) => {
      const server = await startWebServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Undoes what one test can leave on the shared server: a fixed clock, and sign-ins counted against its address. */
  serverReset: [
    async ({ server }, use) => {
      await use();
      server.clock.setTime(null);
      await createRateLimiter(server.dependencies, 'authRequests', '127.0.0.1').resetCounter();
    },
    { auto: true },
  ],

  /** Delays a test that would span a farm's midnight, and so expect two different dates for today. */
  stableDate: [
    async ({}, use) => {
      while (isMidnightNear(Date.now())) await sleep(1000);
      await use();
    },
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],

  /** Console errors, uncaught exceptions and requests to other origins. A test fails unless this ends empty. */
  browserErrors: async ({}, use) => {
    const browserErrors = [];
    await use(browserErrors);
    expect(browserErrors).toEqual([]);
  },

  baseURL: ({ server }, use) => use(server.url),
  inbox: ({ server }, use) => use(server.inbox),

  context: async ({ context, baseURL, browserErrors }, use) => {
    await instrumentContext(context, baseURL, browserErrors);
    await use(context);
  },

  /** A new organisation with no farm: `{owner, technician, supervisor}`, each a session with `email` and `password`. */
  accounts: async ({ server }, use) => {
    await use(await createDemoAccounts(server.dependencies, { logins: generateLogins() }));
  },

  demoSize: ['small', { option: true }],

  /** Fills the organisation of `accounts` with demo data of `demoSize`. Holds the id of one record by record type. */
  demo: async ({ server, accounts, demoSize }, use) => {
    await use(await seedRecords(server.dependencies, accounts, { size: demoSize }));
  },

  /** The owner's REST client. */
  api: ({ server, accounts }, use) => use(createRestClient(server.url, accounts.owner)),

  /**
   * `openApp({role, account, path, ...contextOptions})` signs in on a new device, waits for the first download, and
   * resolves to the page at `path`. `account` defaults to the member of `accounts` with `role`.
   */
  openApp: async ({ browser, baseURL, accounts, browserErrors }, use) => {
    const contexts = [];
    await use(async ({ role = 'owner', account = accounts[role], path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await instrumentContext(context, baseURL, browserErrors);
      const page = await context.newPage();
      await signIn(page, account);
      await loadPath(page, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
