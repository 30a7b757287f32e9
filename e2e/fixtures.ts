import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer } from '../scripts/previewServer';

/** Serves the exported preview, and fails a test whose page logs or throws an error. */
export const test = baseTest.extend({
  // Playwright requires a destructuring pattern here.
  // eslint-disable-next-line no-empty-pattern
  async baseURL({}, runTest) {
    const server = await startPreviewServer();
    await runTest(server.url);
    server.close();
  },

  async page({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.route('**/favicon.ico', (route) => route.fulfill({ status: 204 }));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
