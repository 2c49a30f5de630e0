import { all, create } from 'mathjs';

// An independent implementation of the rows in exact arithmetic. It shares no code with src/.
const math = create(all, { number: 'Fraction' });
const { bignumber } = create(all, { precision: 100 });
const ROUND_HALF_AWAY_FROM_ZERO = 4;

const PASCALS_PER_UNIT = {
  bar: '100000',
  psi: '6894.757293168',
  kPa: '1000',
  MPa: '1000000',
  Pa: '1',
  hPa: '100',
  atm: '101325',
  mmHg: '133.322387415',
  inHg: '3386.389',
};

function convertExactly(expression, sourceUnitId, unitId) {
  const {
    s: sign,
    n: numerator,
    d: denominator,
  } = math.evaluate(
    `(${expression}) * ${PASCALS_PER_UNIT[sourceUnitId]} / ${PASCALS_PER_UNIT[unitId]}`,
  );
  return bignumber(String(sign * numerator)).div(String(denominator));
}

function roundExactly(value, precision) {
  return precision === 'auto'
    ? value.toSignificantDigits(6, ROUND_HALF_AWAY_FROM_ZERO)
    : value.toDecimalPlaces(precision, ROUND_HALF_AWAY_FROM_ZERO);
}

/** Returns the exact conversion, rounded to `precision`, as a decimal.js number. */
export function getExactValue({ expression, sourceUnitId, precision }, unitId) {
  return roundExactly(convertExactly(expression, sourceUnitId, unitId), precision);
}

export function parseDisplayedValue(valueText, numberFormat) {
  const [group, decimal] = numberFormat === 'en' ? ',.' : '.,';
  return bignumber(valueText.replaceAll(group, '').replace(decimal, '.'));
}
