import fc from 'fast-check';

import { evaluateInput } from '../../src/utils/pressureInput';
import { createRows } from '../../src/utils/resultRows';
import { UNIT_IDS } from '../../src/utils/units';
import {
  expressionArbitrary,
  numberFormatArbitrary,
  precisionArbitrary,
  unitIdArbitrary,
} from '../arbitraries';
import { getExactValue, parseDisplayedValue } from './exactValue';

export const conversionArbitrary = fc
  .record({
    expression: expressionArbitrary,
    sourceUnitId: unitIdArbitrary,
    numberFormat: numberFormatArbitrary,
    precision: precisionArbitrary,
  })
  .filter(
    ({ expression, sourceUnitId }) =>
      evaluateInput(expression, sourceUnitId).parseState === 'valid',
  )
  .noBias();

/** Returns the displayed and the exact value of each row, and the number of digits displayed. */
export function compareRows(conversion) {
  const { expression, sourceUnitId, numberFormat, precision } = conversion;
  const { value } = evaluateInput(expression, sourceUnitId);
  return createRows(value, { ...conversion, unitIds: UNIT_IDS }).map(({ unitId, valueText }) => {
    const exact = getExactValue(conversion, unitId);
    const digitCount = precision === 'auto' ? 6 : exact.e + 1 + precision;
    const displayed = parseDisplayedValue(valueText, numberFormat);
    return { displayed, exact, isExact: displayed.eq(exact), digitCount };
  });
}
