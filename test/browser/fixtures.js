import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

const REDUCE_MOTION_NOTICE = /^\[Reanimated\] Reduced motion setting is enabled/;

export const test = baseTest.extend({
  /** Fails the test if the page throws or logs a warning. */
  app: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !REDUCE_MOTION_NOTICE.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(new AppPage(page));
    expect(problems).toEqual([]);
  },
});
