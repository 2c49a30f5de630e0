import type Big from 'big.js';

import { toDecimal } from './decimal';

export const NUMBER_FORMATS = ['en', 'eu'] as const;
export const PRECISION_MODES = ['auto', 'fixed'] as const;
export const MAX_FIXED_DECIMALS = 10;

export type NumberFormat = (typeof NUMBER_FORMATS)[number];
export type PrecisionMode = (typeof PRECISION_MODES)[number];

/** Automatic precision, or a fixed number of decimals. */
export type Precision = 'auto' | number;

export type Separators = { decimal: string; group: string };

export const SEPARATORS: Record<NumberFormat, Separators> = {
  en: { decimal: '.', group: ',' },
  eu: { decimal: ',', group: '.' },
};

const AUTO_SIGNIFICANT_DIGITS = 6;
const GROUP_SIZE = 3;
const MIN_PLAIN_EXPONENT = -4;
const MAX_PLAIN_EXPONENT = 11;

/** Returns the decimal that a row displays. big.js rounds half away from zero by default. */
export function roundValue(value: number, precision: Precision): Big {
  const decimal = toDecimal(value);
  return precision === 'auto' ? decimal.prec(AUTO_SIGNIFICANT_DIGITS) : decimal.round(precision);
}

function localizePlainDecimal(text: string, { decimal, group }: Separators): string {
  const pointIndex = text.indexOf('.');
  const firstDigitIndex = text.startsWith('-') ? 1 : 0;
  // Builds the result from the right: the fraction, then groups of three digits.
  let index = pointIndex === -1 ? text.length : pointIndex;
  let tail = pointIndex === -1 ? '' : decimal + text.slice(pointIndex + 1);
  for (; index - GROUP_SIZE > firstDigitIndex; index -= GROUP_SIZE) {
    tail = group + text.slice(index - GROUP_SIZE, index) + tail;
  }
  return text.slice(0, index) + tail;
}

function formatSignificantDigits(decimal: Big, separators: Separators): string {
  if (decimal.e < MIN_PLAIN_EXPONENT || decimal.e > MAX_PLAIN_EXPONENT) {
    return decimal.toExponential().replace('e+', 'e').replace('.', separators.decimal);
  }
  return localizePlainDecimal(decimal.toFixed(), separators);
}

export function formatValue(
  value: number,
  numberFormat: NumberFormat,
  precision: Precision,
): string {
  const rounded = roundValue(value, precision);
  return precision === 'auto'
    ? formatSignificantDigits(rounded, SEPARATORS[numberFormat])
    : localizePlainDecimal(rounded.toFixed(precision), SEPARATORS[numberFormat]);
}

/** Formats all 15 significant digits of `value`, whatever the precision setting is. */
export function formatUnroundedValue(value: number, numberFormat: NumberFormat): string {
  return formatSignificantDigits(toDecimal(value), SEPARATORS[numberFormat]);
}
