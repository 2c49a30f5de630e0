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

/**
 * Rounds the sum to 15 significant digits of the larger operand. Lower digits are representation
 * error, which cancellation would expose: 0.1 + 0.2 - 0.3 is 5.55e-17 in doubles.
 */
export function addRounded(left: number, right: number): number {
  if (left === 0 || right === 0) {
    return left + right;
  }
  const exponent = toDecimal(Math.max(Math.abs(left), Math.abs(right))).e;
  return new Big(left + right).round(MAX_SIGNIFICANT_DIGITS - 1 - exponent).toNumber();
}
