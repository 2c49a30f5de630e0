import type Big from 'big.js';

import { MAX_SIGNIFICANT_DIGITS } from './decimal';
import { splitOperations } from './expression';
import { roundValue, SEPARATORS, type NumberFormat, type Precision } from './numberFormat';

export const MAX_INPUT_LENGTH = 64;

/** Maps canonical text to display text one character for one, so caret indexes apply to both. */
export function localizeInput(input: string, numberFormat: NumberFormat): string {
  return input
    .replaceAll('.', SEPARATORS[numberFormat].decimal)
    .replaceAll('-', '−')
    .replaceAll('*', '×')
    .replaceAll('/', '÷');
}

/** Localizes a valid `expression` and puts spaces around its binary operators. */
export function formatExpression(expression: string, numberFormat: NumberFormat): string {
  const tokens = splitOperations(expression).flatMap(text => [text.charAt(0), text.slice(1)]);
  return localizeInput(tokens.slice(1).join(' '), numberFormat);
}

/** Sums the significant digits past the 15th over all numbers in `input`. */
export function countExcessDigits(input: string): number {
  const digitSequences = input.replaceAll('.', '').match(/[1-9]\d*/g) ?? [];
  return digitSequences
    .map(digits => Math.max(0, digits.length - MAX_SIGNIFICANT_DIGITS))
    .reduce((total, count) => total + count, 0);
}

/**
 * Returns `decimal` as canonical input, rounded to the decimals that fit the field.
 * Returns null if that rounds a nonzero value to zero.
 */
export function toInputText(decimal: Big): string | null {
  const prefix = decimal.lt(0) ? '-0.' : '0.';
  const rounded = decimal.round(MAX_INPUT_LENGTH - prefix.length);
  return rounded.eq(0) && !decimal.eq(0) ? null : rounded.toFixed();
}

/** Returns a row's displayed value as input, or its Automatic form if it is displayed as zero. */
export function toRowInputText(value: number, precision: Precision): string | null {
  const displayed = roundValue(value, precision);
  return toInputText(displayed.eq(0) ? roundValue(value, 'auto') : displayed);
}
