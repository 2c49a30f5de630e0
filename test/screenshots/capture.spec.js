import { DEVICES } from '../browser/devices';
import { test } from '../browser/fixtures';
import { MAIN_STATE_NAMES, openState, STATES } from '../browser/states';

const OUTPUT_DIRECTORY = 'build/screenshots';

const STEADY_CARET = 'input { caret-animation: manual; }';

const VARIANTS = [
  ...Object.entries(DEVICES).map(([name, device]) => ({
    name,
    options: { device },
    stateNames: name === '390x844' ? Object.keys(STATES) : MAIN_STATE_NAMES,
  })),
  { name: 'large-text', options: { fontScale: 2 }, stateNames: MAIN_STATE_NAMES },
];

for (const { name, options, stateNames } of VARIANTS) {
  for (const colorScheme of ['light', 'dark']) {
    for (const stateName of stateNames) {
      const fileName = `${name}/${stateName}-${colorScheme}.png`;
      test(`captures ${fileName}`, async ({ app, page }) => {
        await openState(app, stateName, { ...options, colorScheme });
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${fileName}`,
          caret: 'initial',
          style: STEADY_CARET,
        });
      });
    }
  }
}
