import { expect } from '@playwright/test';

import { DEVICES } from '../browser/devices';
import { findLayoutProblems } from '../browser/findLayoutProblems';
import { test } from '../browser/fixtures';
import { MAIN_STATE_NAMES, openState } from '../browser/states';

test('shows all nine rows and the keypad inside the insets at 390x844', async ({ app }) => {
  await app.launch();

  await expect(app.getButton('Copy Inches of mercury')).toBeInViewport({ ratio: 0.99 });
  const topButton = await app.getButton('Settings').boundingBox();
  const bottomKey = await app.getButton('0').boundingBox();
  expect(topButton.y).toBeGreaterThanOrEqual(47);
  expect(bottomKey.y + bottomKey.height).toBeLessThanOrEqual(844 - 34);
});

test('shows at least three rows and the keypad at 320x568', async ({ app }) => {
  await app.launch({ device: DEVICES['320x568'] });

  await expect(app.getButton('Copy Kilopascal')).toBeInViewport({ ratio: 0.99 });
  await expect(app.getButton('Equals')).toBeInViewport({ ratio: 0.99 });
});

for (const deviceName of ['844x390', '820x1180']) {
  test(`puts the rows beside the keypad at ${deviceName}`, async ({ app }) => {
    await app.launch({ device: DEVICES[deviceName] });

    const copyButton = await app.getButton('Copy Bar').boundingBox();
    const leftKey = await app.getButton('7').boundingBox();

    expect(copyButton.x + copyButton.width).toBeLessThan(leftKey.x);
  });
}

test('keeps the rows in place when a message appears', async ({ app }) => {
  await app.launch({ stored: { settings: { lastInput: '5/' } } });
  const boxBefore = await app.getButton('Copy Bar').boundingBox();

  await app.tapKeys('0');

  await expect(app.message).toHaveText('Cannot divide by zero');
  expect(await app.getButton('Copy Bar').boundingBox()).toEqual(boxBefore);
});

const VARIANTS = {
  'at 320x568': { device: DEVICES['320x568'] },
  'at 200% text size': { fontScale: 2 },
  'at 320x568 and 200% text size': { device: DEVICES['320x568'], fontScale: 2 },
};

for (const [description, launchOptions] of Object.entries(VARIANTS)) {
  for (const stateName of MAIN_STATE_NAMES) {
    test(`${stateName} has no small target, cut text or overlap ${description}`, async ({
      app,
      page,
    }) => {
      await openState(app, stateName, launchOptions);

      expect(await page.evaluate(findLayoutProblems)).toEqual([]);
    });
  }
}

test.describe('in a desktop window', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('the preview has the width of a phone', async ({ app, page }) => {
    await app.launch({ device: { viewport: { width: 1440, height: 900 }, insets: {} } });

    expect((await page.locator('#root').boundingBox()).width).toBe(390);
    await expect(app.getButton('Copy Inches of mercury')).toBeInViewport({ ratio: 0.99 });
  });
});
