import { createSampleRecents } from '../../dev/sampleData';
import { selectionChanged } from '../../src/store/converterSlice';
import { recentsCleared } from '../../src/store/recentsSlice';
import { settingsChanged } from '../../src/store/settingsSlice';
import { unitMoved, unitToggled } from '../../src/store/unitsSlice';
import { createCaret } from '../../src/utils/textEdit';
import { createFakeServices } from '../fakes/createFakeServices';
import { flushPromises, launchStore, launchStoreWith } from '../launchStore';
import { createStoredUnits } from '../storedData';

describe('writes', () => {
  test('nothing is written at launch', async () => {
    const app = await launchStore({ settings: { lastInput: '2.2' }, units: [] });

    await jest.advanceTimersByTimeAsync(5000);

    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('a write starts in the same tick as the change', async () => {
    const app = await launchStore();

    app.dispatch(unitToggled('Pa'));

    expect(app.storage.writtenKeys).toEqual(['pascaline.units']);
  });

  test('a key press writes only the settings key', async () => {
    const app = await launchStore({ recents: createSampleRecents(50) });

    app.pressKeys('2');
    await flushPromises();

    expect(app.storage.writtenKeys).toEqual(['pascaline.settings']);
  });

  test('a caret move writes nothing', async () => {
    const app = await launchStore({ settings: { lastInput: '2.2' } });

    app.dispatch(selectionChanged(createCaret(0)));
    await flushPromises();

    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('clearing the recents removes their key', async () => {
    const app = await launchStore({ recents: createSampleRecents() });

    app.dispatch(recentsCleared());
    await flushPromises();

    expect(app.storage.entries.has('pascaline.recents')).toBe(false);
  });

  test('one write per key is in flight', async () => {
    const app = await launchStore();
    app.storage.shouldHoldWrites = true;

    app.pressKeys('123');

    expect(app.storage.heldWrites).toHaveLength(1);
  });

  test('the newest value wins when storage finishes writes out of order', async () => {
    const app = await launchStore();
    app.storage.shouldHoldWrites = true;

    app.pressKeys('123');
    while (app.storage.heldWrites.length > 0) {
      app.storage.heldWrites.pop()();
      await flushPromises();
    }

    expect(app.storage.getData('settings').lastInput).toBe('123');
  });
});

describe('a write that throws', () => {
  test('leaves the state current and shows no error', async () => {
    const app = await launchStore();
    app.storage.shouldFailWrites = true;

    app.pressKeys('2.2');
    await flushPromises();

    expect(app.getField()).toBe('2.2');
    expect(app.getToast()).toBeUndefined();
  });

  test('is retried on the next change, even to another key', async () => {
    const app = await launchStore();
    app.storage.shouldFailWrites = true;
    app.dispatch(unitToggled('Pa'));
    await flushPromises();

    app.storage.shouldFailWrites = false;
    app.pressKeys('2');

    expect((await app.relaunch()).getRows()).not.toHaveProperty('Pa');
  });

  test('does not lose a change that was made while it was in flight', async () => {
    const app = await launchStore();
    app.storage.shouldFailWrites = true;
    app.pressKeys('1');

    app.storage.shouldFailWrites = false;
    app.pressKeys('2');

    expect((await app.relaunch()).getField()).toBe('12');
  });
});

describe('after a read that throws', () => {
  const KEY_COUNT = 3;

  function launchWithFailedReads(stored, failingReadCount = KEY_COUNT) {
    const services = createFakeServices(stored);
    services.storage.failingReadCount = failingReadCount;
    return launchStoreWith(services);
  }

  test('the app opens with the defaults', async () => {
    const app = await launchWithFailedReads({ settings: { theme: 'dark' } });

    expect(app.getState().settings.theme).toBe('system');
  });

  test('stored settings are kept under a changed one', async () => {
    const app = await launchWithFailedReads({
      settings: { theme: 'dark', fixedDecimals: 5, lastInput: '7' },
    });

    app.dispatch(settingsChanged({ theme: 'light' }));
    await flushPromises();

    expect(app.storage.getData('settings')).toMatchObject({
      theme: 'light',
      fixedDecimals: 5,
      lastInput: '7',
    });
  });

  test('a typed value keeps the unit in which it was typed', async () => {
    const app = await launchWithFailedReads({ settings: { sourceUnitId: 'psi', lastInput: '7' } });

    app.pressKeys('2');
    await flushPromises();
    app.pressKeys('5');

    expect(app.getState().converter).toMatchObject({ input: '25', sourceUnitId: 'bar' });
  });

  test('stored recents are kept under a new one', async () => {
    const app = await launchWithFailedReads({ recents: createSampleRecents(2) });

    app.pressKeys('9=');

    expect((await app.relaunch()).getRecentValues()).toEqual([9, 37, 2.2]);
  });

  test('a new recent that duplicates the newest stored one is dropped', async () => {
    const app = await launchWithFailedReads({ recents: createSampleRecents(2).slice(1) });

    app.pressKeys('2.2=');

    expect((await app.relaunch()).getRecentValues()).toEqual([2.2]);
  });

  test('stored hidden units are kept under a new order', async () => {
    const app = await launchWithFailedReads({ units: createStoredUnits(['bar', 'psi']) });

    app.dispatch(unitMoved({ fromIndex: 1, toIndex: 0 }));

    expect(Object.keys((await app.relaunch()).getRows())).toEqual(['psi', 'bar']);
  });

  test('the key is not overwritten while reads keep throwing', async () => {
    const app = await launchWithFailedReads({ recents: createSampleRecents(2) }, Infinity);

    app.pressKeys('9=');
    await flushPromises();

    expect(app.storage.writtenKeys).toEqual([]);
  });
});
