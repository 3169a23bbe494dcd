import { test as baseTest, expect } from '@playwright/test';

function isLocalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return hostname === 'localhost' || protocol === 'data:' || protocol === 'blob:';
}

/** Every test fails on a console warning, an uncaught error or a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.message));
    await page.route(
      (url) => !isLocalUrl(url),
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    // Keeps the development server from reloading the page during a test.
    await page.routeWebSocket(/localhost/, () => {});

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export { expect };
