import { toKeyNames } from '../keyNames';
import { toStorageEntries } from '../storedData';
import { DEVICES } from './devices';

const LONG_PRESS_MS = 450;
const MOVE_STEP_COUNT = 12;
const FRAME_MS = 20;

/** Drives the browser preview as a phone: touch events, safe-area insets and stored data. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.input = page.getByTestId('expression-input');
    this.message = page.getByTestId('input-message');
    this.chip = page.getByTestId('source-unit-chip');
    this.toast = page.getByTestId('toast').filter({ visible: true });
    this.values = page.getByTestId(/^result-value-/);
  }

  async launch({ stored = {}, device = DEVICES['390x844'], colorScheme, fontScale } = {}) {
    this.cdp = await this.page.context().newCDPSession(this.page);
    await this.page.setViewportSize(device.viewport);
    await this.page.emulateMedia({ colorScheme });
    await this.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await this.page.addInitScript(entries => {
      if (sessionStorage.getItem('isSeeded') === null) {
        sessionStorage.setItem('isSeeded', 'true');
        Object.assign(localStorage, entries);
      }
    }, toStorageEntries(stored));
    await this.page.goto(fontScale ? `/?fontScale=${fontScale}` : '/');
    await this.input.waitFor();
  }

  async relaunch() {
    await this.page.reload();
    await this.input.waitFor();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  getValue(unitId) {
    return this.page.getByTestId(`result-value-${unitId}`);
  }

  async tapButtons(...names) {
    for (const name of names) {
      await this.getButton(name).tap();
    }
  }

  async tapKeys(keys) {
    await this.tapButtons(...toKeyNames(keys));
  }

  async tapRadio(name) {
    await this.page.getByRole('radio', { name }).tap();
  }

  async tapSwitch(unitId) {
    await this.page.getByRole('switch', { name: new RegExp(`^${unitId} `) }).tap();
  }

  async setClipboard(text) {
    await this.page.evaluate(value => navigator.clipboard.writeText(value), text);
  }

  /** Touches the center of `locator` and moves by `x` and `y`. The finger stays down. */
  async startDrag(locator, { x = 0, y = 0, isLongPress = false }) {
    await locator.tap({ trial: true });
    const box = await locator.boundingBox();
    const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });
    await this.page.waitForTimeout(isLongPress ? LONG_PRESS_MS : 0);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      const touchPoints = [{ x: origin.x + x * fraction, y: origin.y + y * fraction }];
      await this.cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      await this.page.waitForTimeout(FRAME_MS);
    }
  }

  async drag(locator, movement) {
    await this.startDrag(locator, movement);
    await this.cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
