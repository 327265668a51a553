import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error =>
      errorMessages.push(error.stack ?? `${error}`),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(message.text());
      }
    });
    await runTest(page);
    expect(errorMessages, 'console errors and page errors').toEqual([]);
  },
});
