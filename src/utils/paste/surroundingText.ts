import type { UnitMatch } from './findUnit';
import type { RefusalReason } from './refusal';

/** The first expression in a pasted text, and the text before and after it. */
export type TextParts = { prefix: string; expression: string; suffix: string };

// Text before the expression that changes its value: "√4", "sqrt(4)", "-(4)", "--4", "#DIV/0!".
const FUNCTION_PREFIX =
  /(?:[√∛^]|[a-z]\/|\b(?:sqrt|log|ln|exp|sin|cos|tan)|[-−*/÷] *[([]|[-−] *[-−])[ (]*$/i;
// A symbol after the expression that changes its value: "5%", "2π", "3k", "1 1/2".
const FACTOR_SYMBOL = /^(?:[%‰π万亿]|k\b|\d+\/\d)/i;
const FACTOR_WORD =
  /\b(?:half|quarter|hundred|thousand|lakh|[mb]illion|mio\b|mln|bn\b|squared|cubed)|млн|тыс/i;
// Notation that joins the expression to another number: "^5", ")*3", "(3+4)", "..2", "·2".
const UNSUPPORTED_NOTATION = /^(?:[ )\]}]*[-−+*/÷^][-−+*/÷^ ([{.,]*|\)?[([{][-−]?|[.,·']+)\d/;
const FRACTION_SLASH = '⁄';

/** Returns the reason why dropping the text around the expression would change the value. */
export function findAmbiguity(
  { prefix, suffix }: TextParts,
  suffixUnit: UnitMatch | undefined,
): RefusalReason | null {
  const textBeforeUnit = suffix.slice(0, suffixUnit?.start);
  const textAfterUnit = suffixUnit ? suffix.slice(suffixUnit.end) : '';
  if (
    FUNCTION_PREFIX.test(prefix) ||
    FACTOR_SYMBOL.test(textBeforeUnit) ||
    FACTOR_WORD.test(textBeforeUnit) ||
    UNSUPPORTED_NOTATION.test(suffix) ||
    (prefix + suffix).includes(FRACTION_SLASH)
  ) {
    return 'unreadableNumber';
  }
  return /\d/.test(textBeforeUnit + textAfterUnit) ? 'multipleReadings' : null;
}

/** `null` means that the dash could be either a sign or punctuation. The first match wins. */
const SIGN_BY_PREFIX: [RegExp, '-' | '' | null][] = [
  [/(?:−|\bminus|\bnegative|минус) *$/i, '-'],
  // "Front-36", "Pressure:- 32" and "Vacuum - 0.8".
  [/(?:[^\s:=([~≈<>*/÷+"']-|:- |vacuum +- ) *$/i, null],
  // "Front tyre - 36".
  [/[^\s:=(*/÷+] +- +$/, ''],
  [/- *$/, '-'],
];

/** Returns the sign before the expression, or null if it is ambiguous. */
export function readSign({ prefix, suffix }: TextParts): '-' | '' | null {
  const isPossibleBullet = /(?:^|\n) *- +$/.test(prefix) && `${prefix}${suffix}`.trim() !== '-';
  if (isPossibleBullet) {
    return null;
  }
  const [, sign = ''] = SIGN_BY_PREFIX.find(([pattern]) => pattern.test(prefix)) ?? [];
  return sign;
}
