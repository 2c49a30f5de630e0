import { createSampleRecents } from '../../dev/sampleData';
import { deletionUndone } from '../../src/store/recentsSlice';
import { deleteRecent } from '../../src/store/recentsThunks';
import { DEFAULT_SETTINGS, settingsChanged } from '../../src/store/settingsSlice';
import { DEFAULT_UNITS, unitToggled } from '../../src/store/unitsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import fixture from '../fixtures/storage-v1.json';
import { flushPromises, launchStore, launchStoreWith } from '../launchStore';
import { createStoredUnits } from '../storedData';

const FIXTURE_ENTRIES = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
);
const DEFAULTS = { settings: DEFAULT_SETTINGS, units: DEFAULT_UNITS, recents: [] };

function launchWithFixture(replacedEntries = {}) {
  const storage = new FakeStorage({ ...FIXTURE_ENTRIES, ...replacedEntries });
  return launchStoreWith({ ...createFakeServices(), storage });
}

const getUnitIds = app => app.getState().units.map(unit => unit.unitId);

describe('format version 1', () => {
  test('opens whole', async () => {
    const app = await launchWithFixture();

    expect(app.getState()).toMatchObject({
      settings: { numberFormat: 'eu', precisionMode: 'fixed', fixedDecimals: 3, theme: 'dark' },
      converter: { input: '32.5+5', sourceUnitId: 'psi' },
      units: fixture['pascaline.units'].data.map(({ unitId, visible }) => ({ unitId, visible })),
      recents: fixture['pascaline.recents'].data,
    });
  });

  test.each([
    [
      'pascaline.settings',
      () => [settingsChanged({ theme: 'light' }), settingsChanged({ theme: 'dark' })],
    ],
    ['pascaline.units', () => [unitToggled('bar'), unitToggled('bar')]],
    [
      'pascaline.recents',
      ([recent]) => [deleteRecent(recent), deletionUndone({ recent, index: 0 })],
    ],
  ])('is what the app writes to %s', async (key, createCancellingActions) => {
    const app = await launchWithFixture();
    app.storage.entries.clear();

    createCancellingActions(app.getState().recents).forEach(action => app.dispatch(action));
    await flushPromises();

    expect(JSON.parse(app.storage.entries.get(key))).toEqual(fixture[key]);
  });
});

describe.each(Object.keys(DEFAULTS))('only the %s key falls back to its defaults', name => {
  const key = `pascaline.${name}`;

  test.each([
    ['corrupt', '\u0000{]'],
    ['truncated', FIXTURE_ENTRIES[key].slice(0, 40)],
    ['null', 'null'],
    ['of the wrong shape', '{"version":1,"data":"text"}'],
  ])('when it is %s', async (_description, text) => {
    const { settings, units, recents } = (await launchWithFixture()).getState();

    const app = await launchWithFixture({ [key]: text });

    expect(app.getState()).toMatchObject({ settings, units, recents, [name]: DEFAULTS[name] });
    expect(app.getToast()).toBeUndefined();
  });
});

test.each([
  ['numberFormat', 'fr', 'en'],
  ['fixedDecimals', 11, 2],
  ['fixedDecimals', 1.5, 2],
  ['theme', null, 'system'],
  ['sourceUnitId', 'torr', 'bar'],
  ['lastInput', '2 psi', ''],
  ['lastInput', '1'.repeat(65), ''],
])('a bad %s (%j) costs only that field', async (field, badValue, defaultValue) => {
  const stored = fixture['pascaline.settings'].data;

  const app = await launchStore({ settings: { ...stored, [field]: badValue } });

  const { settings, converter } = app.getState();
  expect({ ...settings, sourceUnitId: converter.sourceUnitId, lastInput: converter.input }).toEqual(
    { ...stored, [field]: defaultValue },
  );
});

describe('stored recents', () => {
  const [first, second, third] = createSampleRecents(3);

  test.each([
    ['null', null],
    ['an unknown unit', { ...second, sourceUnitId: 'torr' }],
    ['an impossible date', { ...second, createdAt: 'yesterday' }],
    ['a value that is not a number', { ...second, inputValue: '2.2' }],
    ['a value out of range', { ...second, inputValue: 1e300 }],
    ['a repeated id', first],
  ])('lose only a bad entry: %s', async (_description, badEntry) => {
    const app = await launchStore({ recents: [first, badEntry, third] });

    expect(app.getState().recents).toEqual([first, third]);
  });

  test('keep an entry whose derived or optional fields are bad', async () => {
    const app = await launchStore({ recents: [{ ...second, expression: '2+', valuePa: null }] });

    expect(app.getState().recents).toEqual([second]);
  });

  test('are capped at 50', async () => {
    const app = await launchStore({ recents: createSampleRecents(51) });

    expect(app.getState().recents).toHaveLength(50);
  });
});

describe('a stored unit list', () => {
  const createUnit = (unitId, position, visible = true) => ({ unitId, position, visible });

  test('is ordered by position', async () => {
    const app = await launchStore({ units: [createUnit('atm', 1), createUnit('Pa', 0)] });

    expect(getUnitIds(app).slice(0, 2)).toEqual(['Pa', 'atm']);
  });

  test('that is partial gets the missing units appended', async () => {
    const app = await launchStore({ units: [createUnit('inHg', 0)] });

    expect(getUnitIds(app)).toEqual([
      'inHg',
      'bar',
      'psi',
      'kPa',
      'MPa',
      'Pa',
      'hPa',
      'atm',
      'mmHg',
    ]);
  });

  test('keeps the first of repeated units', async () => {
    const app = await launchStore({ units: [createUnit('psi', 0, false), createUnit('psi', 1)] });

    expect(app.getState().units.filter(unit => unit.unitId === 'psi')).toEqual([
      { unitId: 'psi', visible: false },
    ]);
  });

  test('loses unknown units', async () => {
    const app = await launchStore({ units: [createUnit('torr', 0)] });

    expect(app.getState().units).toEqual(DEFAULT_UNITS);
  });

  test('that is all hidden shows its first unit', async () => {
    const app = await launchStore({ units: createStoredUnits([]) });

    expect(Object.keys(app.getRows())).toEqual(['bar']);
  });
});
