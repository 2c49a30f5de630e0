import { createSampleRecent, createSampleRecents } from '../../dev/sampleData';
import { UNIT_IDS } from '../../src/utils/units';
import { createStoredUnits } from '../storedData';

const LONG_EXPRESSION = '1013.25+29.92*33.8639-760*1.33322+14.6959*68.9476-101.325*10/7.5';
const FIXED_2 = { precisionMode: 'fixed', fixedDecimals: 2 };
const FIXED_10 = { precisionMode: 'fixed', fixedDecimals: 10 };

function createInputState(lastInput, settings = {}, arrange = undefined) {
  return { stored: { settings: { lastInput, ...settings } }, arrange };
}

function createScreenState(buttonNames, stored, arrange = async () => {}) {
  return {
    stored,
    arrange: async app => {
      await app.tapButtons(...buttonNames);
      await arrange(app);
    },
  };
}

const createRecentsState = (recents, arrange) =>
  createScreenState(['Recents'], { recents }, arrange);
const createSettingsState = (settings, arrange) =>
  createScreenState(['Settings'], { settings, recents: createSampleRecents() }, arrange);
const createUnitsState = (visibleUnitIds, arrange) =>
  createScreenState(['Settings', /^Units/], { units: createStoredUnits(visibleUnitIds) }, arrange);

/** Every designed state: the data stored at launch, and the actions that lead to it. */
export const STATES = {
  'converter-empty': createInputState(''),
  'converter-value': createInputState('2.2'),
  'converter-expression': createInputState('32+5', { sourceUnitId: 'psi' }),
  'converter-incomplete': createInputState('32+'),
  'converter-invalid': createInputState('5+*'),
  'converter-divide-by-zero': createInputState('5/0'),
  'converter-out-of-range': createInputState('1000000000', {}, app => app.tapKeys('*99')),
  'converter-negative': createInputState('-0.85'),
  'converter-european': createInputState('1013.25', { sourceUnitId: 'hPa', numberFormat: 'eu' }),
  'converter-fixed-10': createInputState('-9876543210.5', FIXED_10),
  'converter-64-characters': createInputState(LONG_EXPRESSION, { sourceUnitId: 'hPa' }, app =>
    app.tapKeys('<51'),
  ),
  'converter-one-unit': {
    stored: { settings: { lastInput: '2.2' }, units: createStoredUnits(['psi']) },
  },
  'converter-unit-sheet': createInputState('2.2', {}, app => app.chip.tap()),
  'converter-copied': createInputState('2.2', {}, app =>
    app.tapButtons('Copy Pounds per square inch'),
  ),
  'converter-could-not-copy': createInputState('2.2', {}, async app => {
    await app.page.evaluate(() => {
      navigator.clipboard.writeText = () => Promise.reject(new Error('Clipboard is unavailable'));
    });
    await app.tapButtons('Copy Bar');
  }),
  'converter-refused-paste': createInputState('2.2', {}, async app => {
    await app.page.evaluate(() => {
      navigator.clipboard.readText = async () => '30-35 psi';
    });
    await app.tapButtons('Paste');
  }),
  'converter-blood-pressure': createInputState('120/80', { sourceUnitId: 'mmHg' }),

  'recents-list': createRecentsState(createSampleRecents()),
  'recents-50-entries': createRecentsState(createSampleRecents(50)),
  'recents-long-expression': createRecentsState([
    createSampleRecent([1891.35705284, 'hPa', 0, LONG_EXPRESSION], 'long-expression'),
    createSampleRecent([-33333333.3333333, 'mmHg', 0, '-100000000/3'], 'long-value'),
    ...createSampleRecents(3),
  ]),
  'recents-mid-swipe': createRecentsState(createSampleRecents(), app =>
    app.startDrag(app.getButton(/^1,013.25 hPa/), { x: -110 }),
  ),
  'recents-undo': createRecentsState(createSampleRecents(), async app => {
    await app.drag(app.getButton(/^1,013.25 hPa/), { x: -140 });
    await app.toast.waitFor();
  }),
  'recents-confirmation': createRecentsState(createSampleRecents(), app =>
    app.tapButtons('Clear all'),
  ),
  'recents-empty': createRecentsState([]),

  'units-default': createUnitsState(UNIT_IDS),
  'units-dragging': createUnitsState(UNIT_IDS, app =>
    app.startDrag(app.page.getByTestId('drag-handle-MPa'), { y: -70, isLongPress: true }),
  ),
  'units-hidden-unit': createUnitsState(UNIT_IDS, app => app.tapSwitch('Pa')),
  'units-last-unit-blocked': createUnitsState(['bar'], app => app.tapSwitch('bar')),

  'settings-automatic': createSettingsState({}),
  'settings-fixed': createSettingsState(FIXED_2),
  'settings-stepper-minimum': createSettingsState({ ...FIXED_2, fixedDecimals: 0 }),
  'settings-stepper-maximum': createSettingsState(FIXED_10),
  'settings-confirmation': createSettingsState({}, app =>
    app.tapButtons('Clear recent conversions'),
  ),
  'settings-nothing-to-clear': createScreenState(['Settings'], {}),
};

/** The states that are also checked on other devices and at a large text size. */
export const MAIN_STATE_NAMES = [
  'converter-value',
  'converter-fixed-10',
  'converter-copied',
  'converter-unit-sheet',
  'recents-long-expression',
  'recents-confirmation',
  'units-default',
  'settings-fixed',
];

const SETTLE_MS = 500;

export async function openState(app, stateName, launchOptions) {
  const { stored, arrange } = STATES[stateName];
  await app.launch({ stored, ...launchOptions });
  await arrange?.(app);
  await app.page.waitForTimeout(SETTLE_MS);
}
