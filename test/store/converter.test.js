import { fieldTouched, selectionChanged, sourceUnitChosen } from '../../src/store/converterSlice';
import { tapRow } from '../../src/store/inputThunks';
import { selectIsDimmed } from '../../src/store/selectors';
import { settingsChanged } from '../../src/store/settingsSlice';
import { createCaret } from '../../src/utils/textEdit';
import { launchStore } from '../launchStore';

const FULL_INPUT = `${'1+'.repeat(31)}11`;
const FIXED_2 = { precisionMode: 'fixed', fixedDecimals: 2 };

async function launchWithKeys(keys, settings) {
  const app = await launchStore({ settings });
  app.pressKeys(keys);
  return app;
}

describe('rows', () => {
  test('keep the last valid result while the input is invalid', async () => {
    const app = await launchWithKeys('32+5**');

    expect(app.getRows().bar).toBe('37');
  });

  test('forget the last valid result when the input is cleared', async () => {
    const app = await launchWithKeys('32C-');

    expect(app.getRows().bar).toBeNull();
  });

  test('show the complete part of a relaunched incomplete input, dimmed', async () => {
    const app = await launchStore({ settings: { lastInput: '32+' } });

    expect(app.getRows().bar).toBe('32');
    expect(selectIsDimmed(app.getState())).toBe(true);
  });

  test('show no value when a new source unit puts it out of range', async () => {
    const app = await launchWithKeys('99999999999', { sourceUnitId: 'Pa' });

    app.dispatch(sourceUnitChosen('MPa'));

    expect(app.getRows().Pa).toBeNull();
  });

  test('follow the input when a new source unit brings it into range', async () => {
    const app = await launchWithKeys('20000000000');

    app.dispatch(sourceUnitChosen('Pa'));

    expect(app.getRows().Pa).toBe('20,000,000,000');
  });
});

describe('limits', () => {
  test('a 65th character is refused with its limit', async () => {
    const app = await launchWithKeys(`${FULL_INPUT}1`);

    expect(app.getField()).toBe(FULL_INPUT);
    expect(app.getToast()).toBe('Up to 64 characters');
  });

  test('a 16th significant digit is refused with its limit', async () => {
    const app = await launchWithKeys('1.234567890123456');

    expect(app.getField()).toBe('1.23456789012345');
    expect(app.getToast()).toBe('Up to 15 digits per number');
  });

  test('leading zeros are not significant', async () => {
    const app = await launchWithKeys('0.000123456789012345');

    expect(app.getField()).toBe('0.000123456789012345');
  });

  test('a refused key gives only the reject haptic', async () => {
    const app = await launchWithKeys(FULL_INPUT);
    app.haptics.trigger.mockClear();

    app.pressKeys('1');

    expect(app.haptics.trigger.mock.calls).toEqual([['reject']]);
  });

  test('a deletion that would join two numbers past 15 digits is refused', async () => {
    const app = await launchWithKeys('12345678+12345678');
    app.dispatch(selectionChanged(createCaret(9)));

    app.pressKeys('<');

    expect(app.getField()).toBe('12345678+12345678');
  });

  test('a result of 1e15 remains editable', async () => {
    const app = await launchWithKeys('100000000000000*10=/2', { sourceUnitId: 'Pa' });

    expect(app.getField()).toBe('1000000000000000÷2');
  });
});

describe('Equals', () => {
  test.each(['', '32+', '5/0', '99999999999'])(
    'changes and saves nothing on %j',
    async lastInput => {
      const app = await launchStore({ settings: { lastInput } });
      const stateBefore = app.getState();

      app.pressKeys('=');

      expect(app.getState()).toBe(stateBefore);
    },
  );

  test('writes at most 15 significant digits', async () => {
    const app = await launchWithKeys('100/3=');

    expect(app.getField()).toBe('33.3333333333333');
  });

  test('continues from the unrounded result, also after a repeated Equals', async () => {
    const app = await launchWithKeys('100/3==*3=');

    expect(app.getField()).toBe('100');
  });

  test('discards the unrounded result once its digits are edited', async () => {
    const app = await launchWithKeys('100/3=<3*3=');

    expect(app.getField()).toBe('99.9999999999999');
  });

  test('refuses a result that is too small for the field', async () => {
    const app = await launchWithKeys(`.${'0'.repeat(62)}1=`);

    expect(app.getToast()).toBe('Up to 64 characters');
  });
});

describe('a finalized value', () => {
  test.each([
    ['5', '5'],
    ['.', '.'],
  ])('is replaced by the key %s', async (key, field) => {
    const app = await launchWithKeys(`37=${key}`);

    expect(app.getField()).toBe(field);
  });

  test.each([
    ['+5', '37+5'],
    ['<5', '35'],
  ])('is continued by the keys %s', async (keys, field) => {
    const app = await launchWithKeys(`37=${keys}`);

    expect(app.getField()).toBe(field);
  });

  test('is continued after the caret moves', async () => {
    const app = await launchWithKeys('37=');

    app.dispatch(selectionChanged(createCaret(1)));
    app.pressKeys('5');

    expect(app.getField()).toBe('357');
  });

  test('is continued after a touch on the field', async () => {
    const app = await launchWithKeys('37=');

    app.dispatch(fieldTouched());
    app.pressKeys('5');

    expect(app.getField()).toBe('375');
  });

  test('remains finalized when the field reports the same caret', async () => {
    const app = await launchWithKeys('37=');

    app.dispatch(selectionChanged(createCaret(2)));
    app.pressKeys('5');

    expect(app.getField()).toBe('5');
  });

  test.each([
    ['2.2', '5'],
    ['2+2', '2+25'],
  ])('results from a relaunch only on a plain number: %s', async (lastInput, field) => {
    const app = await launchWithKeys('5', { lastInput });

    expect(app.getField()).toBe(field);
  });
});

describe('a row tap', () => {
  test('writes the displayed value without grouping', async () => {
    const app = await launchWithKeys('2.2');

    app.dispatch(tapRow('Pa'));

    expect(app.getField()).toBe('220000');
  });

  test('writes a scientific value as a plain decimal', async () => {
    const app = await launchWithKeys('1', { sourceUnitId: 'Pa' });

    app.dispatch(tapRow('bar'));

    expect(app.getField()).toBe('0.00001');
  });

  test('makes the rows follow the rounded value', async () => {
    const app = await launchWithKeys('2.2', FIXED_2);

    app.dispatch(tapRow('atm'));

    expect(app.getRows()).toMatchObject({ atm: '2.17', Pa: '219,875.25' });
  });

  test('writes the Automatic form of a nonzero value that is displayed as zero', async () => {
    const app = await launchWithKeys('1', { ...FIXED_2, sourceUnitId: 'Pa' });

    app.dispatch(tapRow('psi'));

    expect(app.getField()).toBe('0.000145038');
  });

  test('changes only the source unit when the input is empty', async () => {
    const app = await launchStore();

    app.dispatch(tapRow('psi'));

    expect(app.getState().converter).toMatchObject({ input: '', sourceUnitId: 'psi' });
  });

  test('lets the next digit start a new number', async () => {
    const app = await launchWithKeys('2.2');

    app.dispatch(tapRow('psi'));
    app.pressKeys('5');

    expect(app.getField()).toBe('5');
  });
});

describe('the caret', () => {
  test('receives typed keys', async () => {
    const app = await launchWithKeys('32+5');

    app.dispatch(selectionChanged(createCaret(2)));
    app.pressKeys('<67');

    expect(app.getField()).toBe('367+5');
  });

  test.each([
    ['9', '19'],
    ['<', '1'],
  ])('as a selection is replaced by the key %s', async (key, field) => {
    const app = await launchWithKeys('1234');

    app.dispatch(selectionChanged({ start: 1, end: 4 }));
    app.pressKeys(key);

    expect(app.getField()).toBe(field);
  });

  test('at the start leaves Backspace nothing to delete', async () => {
    const app = await launchWithKeys('12');

    app.dispatch(selectionChanged(createCaret(0)));
    app.pressKeys('<');

    expect(app.getField()).toBe('12');
  });
});

test('a format change converts the separators in the field', async () => {
  const app = await launchWithKeys('1.5+2.5');

  app.dispatch(settingsChanged({ numberFormat: 'eu' }));

  expect(app.getField()).toBe('1,5+2,5');
});

test('the line under the field shows the running result of an expression', async () => {
  const app = await launchWithKeys('32+5', { sourceUnitId: 'psi' });

  expect(app.getMessage()).toBe('= 37 psi');
});
