import { expect } from '@playwright/test';

import { createSampleRecents } from '../../dev/sampleData';
import { test } from '../browser/fixtures';

const LIGHT_TEXT = 'rgb(22, 24, 29)';
const DARK_TEXT = 'rgb(243, 242, 239)';

test.describe('Recents', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ stored: { recents: createSampleRecents() } });
    await app.tapButtons('Recents');
  });

  test('a tap restores an entry', async ({ app }) => {
    await app.tapButtons(/^37 psi/);

    await expect(app.getValue('bar')).toHaveText('2.55106');
  });

  test('a swipe deletes an entry without restoring it', async ({ app }) => {
    await app.drag(app.getButton(/^37 psi/), { x: -140 });

    await expect(app.getButton(/^37 psi/)).toBeHidden();
    await expect(app.getButton(/^2.2 bar/)).toBeVisible();
  });

  test('a short swipe leaves the entry usable', async ({ app, page }) => {
    await app.drag(app.getButton(/^37 psi/), { x: -25 });
    await expect(page.getByRole('heading', { name: 'Recents' })).toBeVisible();

    await app.tapButtons(/^37 psi/);

    await expect(app.input).toHaveValue('37');
  });

  test('Undo brings a swiped entry back', async ({ app }) => {
    await app.drag(app.getButton(/^37 psi/), { x: -140 });

    await app.tapButtons('Undo');

    await expect(app.getButton(/^37 psi/)).toBeInViewport({ ratio: 1 });
  });
});

test('a dragged order and a hidden unit survive a relaunch', async ({ app, page }) => {
  await app.launch({ stored: { settings: { lastInput: '1' } } });
  await app.tapButtons('Settings', /^Units/);

  await app.tapSwitch('Pa');
  await app.drag(page.getByTestId('drag-handle-psi'), { y: -70, isLongPress: true });
  await expect(page.getByRole('switch').first()).toHaveAccessibleName(/^psi/);
  await app.relaunch();

  await expect(app.values).toHaveText([
    '14.5038',
    '1',
    '100',
    '0.1',
    '1,000',
    '0.986923',
    '750.062',
    '29.53',
  ]);
});

test('a second drag starts from the new order', async ({ app, page }) => {
  await app.launch();
  await app.tapButtons('Settings', /^Units/);
  await app.drag(page.getByTestId('drag-handle-bar'), { y: 120, isLongPress: true });
  await expect(page.getByRole('switch').nth(2)).toHaveAccessibleName(/^bar/);

  await app.drag(page.getByTestId('drag-handle-bar'), { y: 120, isLongPress: true });

  await expect(page.getByRole('switch').nth(4)).toHaveAccessibleName(/^bar/);
});

test('a long press without movement ends, also after a swipe over the handles', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tapButtons('Settings', /^Units/);
  await app.drag(page.getByTestId('drag-handle-bar'), { y: 120 });

  await app.drag(page.getByTestId('drag-handle-psi'), { isLongPress: true });
  await app.tapSwitch('Pa');

  await expect(page.getByRole('switch').nth(1)).toHaveAccessibleName(/^psi/);
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(1);
});

test('the input survives a relaunch', async ({ app }) => {
  await app.launch();
  await app.tapKeys('32+5');

  await app.relaunch();

  await expect(app.input).toHaveValue('32+5');
});

test('the System theme follows the device while the app runs', async ({ app, page }) => {
  await app.launch({ colorScheme: 'light' });

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.input).toHaveCSS('color', DARK_TEXT);
});

test('the Light theme overrides a dark device after a relaunch', async ({ app }) => {
  await app.launch({ colorScheme: 'dark' });
  await app.tapButtons('Settings');
  await app.tapRadio('Light');

  await app.relaunch();

  await expect(app.input).toHaveCSS('color', LIGHT_TEXT);
});

test('every screen works offline, without a request', async ({ app, page, context }) => {
  await app.launch();
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await context.setOffline(true);

  await app.tapKeys('2.2=C');
  await app.tapButtons('Recents', /^2.2 bar/, 'Settings', /^Units/, 'Back', 'Back');

  await expect(app.getValue('psi')).toHaveText('31.9083');
  expect(requestedUrls).toEqual([]);
});
