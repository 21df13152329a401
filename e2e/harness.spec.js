import { expect, loadPath, test } from './support/index.js';

test('console errors, uncaught exceptions and requests to other origins are collected', async ({
  page,
  server,
  browserErrors,
}) => {
  await loadPath(page, '/sign-in');
  await page.evaluate(async () => {
    await fetch('/farms');
    console.error('logged by the test');
    reportError(new Error('thrown by the test'));
  });
  const otherOriginUrl = `${server.url.replace('127.0.0.1', 'localhost')}/health`;
  await page.goto(otherOriginUrl);

  expect(browserErrors.splice(0)).toEqual([
    'Console error: logged by the test',
    expect.stringContaining('thrown by the test'),
    `Request to another origin: ${otherOriginUrl}`,
  ]);
});
