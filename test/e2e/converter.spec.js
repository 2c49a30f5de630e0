import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';

const VALUE_STATE = { stored: { settings: { lastInput: '2.2' } } };

test('converts as keys are tapped', async ({ app }) => {
  await app.launch();

  await app.tapKeys('2.2');

  await expect(app.getValue('psi')).toHaveText('31.9083');
});

test('copies a value to the clipboard', async ({ app, page }) => {
  await app.launch(VALUE_STATE);

  await app.tapButtons('Copy Pounds per square inch');

  await expect(app.toast).toHaveText('Copied 31.9083 psi');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('31.9083');
});

test('passes a tap through the toast to the top bar', async ({ app, page }) => {
  await app.launch(VALUE_STATE);
  await app.tapButtons('Copy Bar');
  await app.toast.waitFor();
  const box = await app.getButton('Settings').boundingBox();

  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('clears on a long press of Backspace', async ({ app }) => {
  await app.launch(VALUE_STATE);

  await app.startDrag(app.getButton('Backspace'), { isLongPress: true });

  await expect(app.input).toHaveValue('');
});

test.describe('the unit sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(VALUE_STATE);
    await app.chip.tap();
  });

  test('changes the source unit', async ({ app }) => {
    await app.tapRadio(/^MPa/);

    await expect(app.getValue('bar')).toHaveText('22');
  });

  test('closes on a tap outside', async ({ page }) => {
    await page.getByTestId('scrim').tap({ position: { x: 195, y: 100 } });

    await expect(page.getByRole('radiogroup')).toBeHidden();
  });

  test('closes when it is dragged down', async ({ app, page }) => {
    await app.drag(page.getByRole('heading', { name: 'Convert from' }), { y: 200 });

    await expect(page.getByRole('radiogroup')).toBeHidden();
  });

  test('holds the focus', async ({ page }) => {
    const dialog = page.getByRole('dialog');
    await dialog.waitFor();

    for (let tabCount = 0; tabCount < 15; tabCount += 1) {
      await page.keyboard.press('Tab');
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
  });
});

test.describe('the field', () => {
  test('takes a hardware keyboard', async ({ app, page }) => {
    await app.launch();

    await page.keyboard.type('1a,5*2.5');

    await expect(app.input).toHaveValue('1.5×2.5');
  });

  test('keeps the focus after Enter', async ({ app, page }) => {
    await app.launch();

    await page.keyboard.type('32+5\n+1\n', { delay: 20 });

    await expect(app.input).toHaveValue('38');
  });

  test('inserts keypad digits at the caret', async ({ app, page }) => {
    await app.launch();
    await app.tapKeys('32+5');

    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowLeft');
    await app.tapKeys('<67');

    await expect(app.input).toHaveValue('367+5');
  });

  test('reads a system paste over a selection', async ({ app, page }) => {
    await app.launch(VALUE_STATE);
    await app.setClipboard('2.25 psi');

    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+v');

    await expect(app.getValue('psi')).toHaveText('2.25');
  });
});
