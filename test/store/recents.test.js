import { createSampleRecents } from '../../dev/sampleData';
import { selectionChanged, sourceUnitChosen } from '../../src/store/converterSlice';
import { tapRow } from '../../src/store/inputThunks';
import { deletionUndone, recentSaved, recentsCleared } from '../../src/store/recentsSlice';
import { deleteRecent, restoreRecent } from '../../src/store/recentsThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { createCaret } from '../../src/utils/textEdit';
import { launchStore } from '../launchStore';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

describe('saving', () => {
  test('Equals saves the expression, the value and the unit', async () => {
    const app = await launchStore();

    app.pressKeys('2+0.5=');

    expect(app.getState().recents).toEqual([
      {
        id: expect.any(String),
        createdAt: new Date().toISOString(),
        sourceUnitId: 'bar',
        expression: '2+0.5',
        valuePa: 250000,
        inputValue: 2.5,
      },
    ]);
  });

  test('a plain number is saved without an expression', async () => {
    const app = await launchStore();

    app.pressKeys('-2.5=');

    expect(app.getState().recents[0].expression).toBeNull();
  });

  test('a duplicate of the newest entry is not saved', async () => {
    const app = await launchStore();

    app.pressKeys('1=2=2=');

    expect(app.getRecentValues()).toEqual([2, 1]);
  });

  test('a product and its 15-digit result are duplicates', async () => {
    const app = await launchStore({ settings: { sourceUnitId: 'Pa' } });

    app.pressKeys('0.1*3=0.3=');

    expect(app.getRecentValues()).toEqual([0.3]);
  });

  test('a duplicate of an older entry is saved', async () => {
    const app = await launchStore();

    app.pressKeys('1=2=1=');

    expect(app.getRecentValues()).toEqual([1, 2, 1]);
  });

  test('the same pressure in another unit is saved', async () => {
    const app = await launchStore();
    app.pressKeys('1=');

    app.dispatch(tapRow('kPa'));
    app.pressKeys('=');

    expect(app.getRecentValues()).toEqual([100, 1]);
  });

  test('the 51st entry drops the oldest', async () => {
    const recents = createSampleRecents(50);
    const app = await launchStore({ recents });

    app.pressKeys('9=');

    expect(app.getState().recents.slice(1)).toEqual(recents.slice(0, 49));
  });
});

describe('the auto-save timer', () => {
  test('saves an input that is unchanged for two seconds', async () => {
    const app = await launchStore();
    app.pressKeys('2.2');

    await advanceTime(2000);

    expect(app.getRecentValues()).toEqual([2.2]);
  });

  test('restarts on each edit', async () => {
    const app = await launchStore();
    app.pressKeys('2');
    await advanceTime(1999);

    app.pressKeys('5');
    await advanceTime(1999);

    expect(app.getRecentValues()).toEqual([]);
  });

  test('is cancelled by Equals', async () => {
    const app = await launchStore();
    app.pressKeys('9=');
    // With another entry on top, the duplicate rule would not hide a second save.
    app.dispatch(recentSaved({ input: '1', value: 1, sourceUnitId: 'bar' }));

    await advanceTime(2000);

    expect(app.getRecentValues()).toEqual([1, 9]);
  });

  test('does not save an incomplete input', async () => {
    const app = await launchStore();
    app.pressKeys('32+');

    await advanceTime(2000);

    expect(app.getRecentValues()).toEqual([]);
  });

  test.each([
    ['a new source unit', app => app.dispatch(sourceUnitChosen('psi')), 2.2],
    ['a row tap', app => app.dispatch(tapRow('kPa')), 220],
    ['a paste', app => app.paste('32 psi'), 32],
  ])('starts on %s', async (_description, performAction, value) => {
    const app = await launchStore({ settings: { lastInput: '2.2' } });

    await performAction(app);
    await advanceTime(2000);

    expect(app.getRecentValues()).toEqual([value]);
  });

  test.each([
    ['a relaunch', { type: 'none' }],
    ['a format change', settingsChanged({ numberFormat: 'eu' })],
    ['a caret move', selectionChanged(createCaret(0))],
    ['choosing the current unit', sourceUnitChosen('bar')],
    ['a restore', restoreRecent(createSampleRecents()[0])],
  ])('does not start on %s', async (_description, action) => {
    const app = await launchStore({ settings: { lastInput: '2.2' } });

    app.dispatch(action);
    await advanceTime(2000);

    expect(app.getRecentValues()).toEqual([]);
  });

  test.each([
    ['a restore', restoreRecent(createSampleRecents()[1]), [37, 2.2]],
    ['a delete', deleteRecent(createSampleRecents()[0]), [2.2]],
    ['clearing all', recentsCleared(), []],
  ])('is cancelled by %s', async (_description, action, expectedValues) => {
    const app = await launchStore({ recents: createSampleRecents(2) });
    app.pressKeys('9');

    app.dispatch(action);
    await advanceTime(2000);

    expect(app.getRecentValues()).toEqual(expectedValues);
  });
});

test('a restore writes the saved value, whatever the precision setting is', async () => {
  const app = await launchStore({
    settings: { precisionMode: 'fixed', fixedDecimals: 0, sourceUnitId: 'psi' },
  });
  app.pressKeys('100/3=C');

  app.dispatch(restoreRecent(app.getState().recents[0]));

  expect(app.getField()).toBe('33.3333333333333');
});

describe('Undo', () => {
  async function launchWithDeletion() {
    const recents = createSampleRecents(3);
    const app = await launchStore({ recents });
    app.dispatch(deleteRecent(recents[1]));
    return { app, recents, undoAction: deletionUndone(app.getState().toast.content.deletedRecent) };
  }

  test('returns the entry to its index', async () => {
    const { app, recents, undoAction } = await launchWithDeletion();

    app.dispatch(undoAction);

    expect(app.getState().recents).toEqual(recents);
  });

  test('returns the entry once when it is pressed twice', async () => {
    const { app, recents, undoAction } = await launchWithDeletion();

    app.dispatch(undoAction);
    app.dispatch(undoAction);

    expect(app.getState().recents).toEqual(recents);
  });
});
