import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from '../browser/fixtures';
import { openState } from '../browser/states';

const STATE_NAMES = [
  'converter-empty',
  'converter-expression',
  'converter-divide-by-zero',
  'converter-blood-pressure',
  'converter-unit-sheet',
  'converter-copied',
  'recents-undo',
  'recents-confirmation',
  'recents-empty',
  'units-last-unit-blocked',
  'settings-fixed',
];

for (const colorScheme of ['light', 'dark']) {
  for (const stateName of STATE_NAMES) {
    test(`${stateName} has no serious axe violation in ${colorScheme}`, async ({ app, page }) => {
      await openState(app, stateName, { colorScheme });
      await page.evaluate(axe.source);

      const { violations } = await page.evaluate(() => window.axe.run());

      const seriousViolations = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
      expect(seriousViolations).toEqual([]);
    });
  }
}

test("a row's name is its value and its unit", async ({ app }) => {
  await app.launch({ stored: { settings: { lastInput: '2.2' } } });

  await expect(app.getButton('31.9083 Pounds per square inch psi')).toBeVisible();
});

test('the sheet does not slide when Reduce Motion is on', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  const sampledOffsets = page.evaluate(async () => {
    const offsets = [];
    while (offsets.length < 15) {
      await new Promise(requestAnimationFrame);
      const top = document.querySelector('[role=radiogroup]')?.getBoundingClientRect().top;
      if (top < window.innerHeight) {
        offsets.push(top);
      }
    }
    return offsets;
  });

  await app.chip.tap();

  expect(new Set(await sampledOffsets).size).toBe(1);
});
