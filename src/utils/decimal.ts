import Big from 'big.js';

/** The number of decimal digits that every double preserves. */
export const MAX_SIGNIFICANT_DIGITS = 15;

/**
 * Reduces `value` to 15 significant digits. This removes the binary representation error, so that
 * later rounding treats 1.015 as a tie, although the nearest double is 1.01499999999999990.
 */
export function toDecimal(value: number): Big {
  return new Big(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
}

/** Applies the reduction of `toDecimal` and returns the nearest double. */
export function reducePrecision(value: number): number {
  return Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
}

/** `Math.log10` is not exact enough: it returns 15 for 999999999999999. */
function getExponent(value: number): number {
  const text = value.toExponential(MAX_SIGNIFICANT_DIGITS - 1);
  return Number(text.slice(text.indexOf('e') + 1));
}

/**
 * Rounds the sum to 15 significant digits of the larger operand. Lower digits are representation
 * error, which cancellation would expose: 0.1 + 0.2 - 0.3 is 5.55e-17 in doubles.
 */
export function addRounded(left: number, right: number): number {
  const sum = left + right;
  if (left === 0 || right === 0) {
    return sum;
  }
  const lastDigitExponent =
    getExponent(Math.max(Math.abs(left), Math.abs(right))) - (MAX_SIGNIFICANT_DIGITS - 1);
  const digitCount = sum === 0 ? 0 : getExponent(sum) - lastDigitExponent + 1;
  // `toPrecision` is three times as fast as big.js, but needs at least one digit to keep.
  return digitCount >= 1
    ? Number(sum.toPrecision(digitCount))
    : new Big(sum).round(-lastDigitExponent).toNumber();
}
