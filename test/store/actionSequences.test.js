import fc from 'fast-check';

import { pasteText } from '../../src/store/clipboardThunks';
import { selectionChanged, sourceUnitChosen } from '../../src/store/converterSlice';
import { tapRow } from '../../src/store/inputThunks';
import { selectIsDimmed, selectPrecision } from '../../src/store/selectors';
import { settingsChanged } from '../../src/store/settingsSlice';
import { evaluateInput } from '../../src/utils/pressureInput';
import { createRows } from '../../src/utils/resultRows';
import { UNIT_IDS } from '../../src/utils/units';
import {
  expressionArbitrary,
  numberFormatArbitrary,
  precisionArbitrary,
  textArbitrary,
  unitIdArbitrary,
} from '../arbitraries';
import { launchStore } from '../launchStore';
import { getPropertyOptions } from '../propertyOptions';
import { toStoredSettings } from '../storedData';

const pastedTextArbitrary = fc.oneof(
  textArbitrary,
  expressionArbitrary,
  fc.constantFrom('32 psi', '1e-55', '1e15', `${'1+'.repeat(30)}1`),
);

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .stringOf(fc.constantFrom(...'00123379.+-*/=<'), { maxLength: 5 })
      .map(keys => app => app.pressKeys(keys)),
  },
  fc.constant(app => app.pressKeys('C')),
  unitIdArbitrary.map(unitId => app => app.dispatch(tapRow(unitId))),
  unitIdArbitrary.map(unitId => app => app.dispatch(sourceUnitChosen(unitId))),
  pastedTextArbitrary.map(text => app => app.paste(text)),
  pastedTextArbitrary.map(
    text => app => app.dispatch(pasteText(text, app.getState().converter.selection)),
  ),
  fc.tuple(fc.nat(20), fc.nat(3)).map(
    ([start, length]) =>
      app =>
        app.dispatch(selectionChanged({ start, end: start + length })),
  ),
  numberFormatArbitrary.map(numberFormat => app => app.dispatch(settingsChanged({ numberFormat }))),
  precisionArbitrary.map(precision => app => {
    const { precisionMode = 'auto', fixedDecimals = 2 } = toStoredSettings({ precision });
    app.dispatch(settingsChanged({ precisionMode, fixedDecimals }));
  }),
);

function checkAfterEachStep(checkApp) {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), async steps => {
      const app = await launchStore();
      for (const runStep of steps) {
        await runStep(app);
        checkApp(app);
      }
    }),
    getPropertyOptions(200),
  );
}

/** Recomputes the rows from the field's text. The result of "=" stands for its unrounded value. */
function getRowsFromField(state) {
  const { input, sourceUnitId, result } = state.converter;
  const firstNumber = /^-?[\d.]+(?=[-+*/])/.exec(input)?.[0];
  const firstOperand = firstNumber === result?.text ? result?.value : undefined;
  const rows = createRows(evaluateInput(input, sourceUnitId, firstOperand).value, {
    sourceUnitId,
    unitIds: UNIT_IDS,
    numberFormat: state.settings.numberFormat,
    precision: selectPrecision(state),
  });
  return Object.fromEntries(rows.map(row => [row.unitId, row.valueText]));
}

test('no sequence of actions leaves an input over 64 characters', () =>
  checkAfterEachStep(app => expect(app.getField().length).toBeLessThanOrEqual(64)));

test('no sequence of actions leaves an undimmed row that disagrees with the field', () =>
  checkAfterEachStep(app => {
    const expectedRows = selectIsDimmed(app.getState()) ? {} : getRowsFromField(app.getState());
    expect(app.getRows()).toMatchObject(expectedRows);
  }));
