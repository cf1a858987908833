import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await runTest(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
