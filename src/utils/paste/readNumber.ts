import Big from 'big.js';

import { MAX_SIGNIFICANT_DIGITS } from '../decimal';
import { countExcessDigits, MAX_INPUT_LENGTH } from '../inputText';
import { SEPARATORS, type NumberFormat, type Separators } from '../numberFormat';
import type { Refusal } from './refusal';

const ARABIC_SEPARATORS: Separators = { decimal: '٫', group: '٬' };

// A digit after a letter or "#" is a label, as in "O2 200 bar".
const SPACE_GROUPED_INTEGER = String.raw`(?<![a-z#])[1-9]\d{0,2}(?: \d{3})+(?!\d)`;
// Elsewhere a leading separator is punctuation, as in "max.36" and "tyres ,32".
const OMITTED_INTEGER = String.raw`(?<=^|[-−+*/÷\s([=:~≈<>"])(?=\.\d|(?<![a-z] ),\d)`;
const SEPARATED_DIGITS = String.raw`(?:[.,'٫٬]\d+)*`;
const SPACE_GROUPED_FRACTION = String.raw`(?<=[.,]\d{3})(?: \d{3})*(?: \d{1,2})?(?!\d)`;
const TRAILING_SEPARATOR = String.raw`[.,](?=[-−+*/÷e])`;
const EXPONENT = String.raw`e[-−+]?\d+`;

/** Regular expression source for the extent of one unsigned number, well-formed or not. */
export const NUMBER_SOURCE =
  String.raw`(?:${SPACE_GROUPED_INTEGER}|\d+|${OMITTED_INTEGER})${SEPARATED_DIGITS}` +
  `(?:${SPACE_GROUPED_FRACTION})?(?:${TRAILING_SEPARATOR})?(?:${EXPONENT})?`;

/** Accepts thousands grouping (1,234,567) and Indian grouping (12,34,567). */
function isGroupedInteger(integer: string, groupSeparator: string): boolean {
  return [groupSeparator, ' ', "'"].some(separator => {
    const groups = integer.split(separator).join('_');
    return /^[1-9](?:\d{0,2}(?:_\d{3})+|\d?(?:_\d{2})+_\d{3})$/.test(groups);
  });
}

/** Returns `text` as a canonical decimal, or null if it is malformed under `separators`. */
function readDecimal(text: string, separators: Separators, canBeGrouped: boolean): string | null {
  const [integer = '', fraction = '', ...extraParts] = text.split(separators.decimal);
  const isIntegerValid =
    /^\d*$/.test(integer) || (canBeGrouped && isGroupedInteger(integer, separators.group));
  if (!isIntegerValid || !/^[\d ]*$/.test(fraction) || extraParts.length > 0) {
    return null;
  }
  const integerDigits = integer.replace(/\D/g, '');
  return fraction === '' ? integerDigits : `${integerDigits}.${fraction.replaceAll(' ', '')}`;
}

/** Reads one match of `NUMBER_SOURCE` as a canonical decimal, preferring `numberFormat`. */
export function readNumber(text: string, numberFormat: NumberFormat): string | Refusal {
  const [mantissa = '', exponent] = text.replace('−', '-').split(/e/i);
  const otherFormat = numberFormat === 'en' ? 'eu' : 'en';
  // "1,013 998" is more likely two English readings than one European number.
  const hasSpacedFraction = /[.,]\d+ /.test(mantissa);
  const candidates = hasSpacedFraction
    ? [SEPARATORS[numberFormat]]
    : [SEPARATORS[numberFormat], SEPARATORS[otherFormat], ARABIC_SEPARATORS];

  // A mantissa has no grouping, so "1.234e-5" has the same value in both formats.
  const decimal = candidates
    .map(separators => readDecimal(mantissa, separators, exponent === undefined))
    .find(candidate => candidate !== null);
  if (decimal === undefined) {
    return { refusal: 'unreadableNumber' };
  }
  if (exponent === undefined && countExcessDigits(decimal) === 0) {
    return decimal;
  }
  const rounded = new Big(`${decimal}e${exponent ?? '0'}`).prec(MAX_SIGNIFICANT_DIGITS);
  return Math.abs(rounded.e) > MAX_INPUT_LENGTH ? { refusal: 'textTooLong' } : rounded.toFixed();
}
