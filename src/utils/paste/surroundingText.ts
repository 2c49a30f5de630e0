import type { UnitMatch } from './findUnit';
import type { RefusalReason } from './refusal';

/** The first expression in a pasted text, and the text before and after it. */
export type TextParts = { prefix: string; expression: string; suffix: string };

// Text before the expression that changes its value: "√4", "sqrt(4)", "-(4)", "--4".
const FUNCTION_PREFIX =
  /(?:[√∛^]|\b(?:sqrt|log|ln|exp|sin|cos|tan)|[-−*/÷] *[([]|[-−] *[-−])[ (]*$/i;
// Text after the expression that changes its value: "5%", "2π", "3k", "2 million", "1 1/2".
const FACTOR_SUFFIX =
  /^ *(?:[%‰π]|k\b|\d+\/\d)|\b(?:half|quarters?|hundred|thousand|lakh|[mb]illion|mio|squared|cubed)\b/i;
// Notation that joins the expression to another number: "^5", ")*3", "(3+4)", "..2", "·2".
const UNSUPPORTED_NOTATION = /^(?:[ )\]}]*[-−+*/÷^][-−+*/÷^ ([{.,]*|\)?[([{][-−]?|[.,·']+)\d/;
const FRACTION_SLASH = '⁄';
// With a unit, these separate the numbers of a range, a tolerance or a blood pressure.
const READING_SEPARATOR = /^(?:\+?-|--|\/)$/;

/** Returns the reason why dropping the text around the expression would change the value. */
export function findAmbiguity(
  { prefix, suffix }: TextParts,
  suffixUnit: UnitMatch | undefined,
): RefusalReason | null {
  const textBeforeUnit = suffix.slice(0, suffixUnit?.start);
  const textAfterUnit = suffixUnit ? suffix.slice(suffixUnit.end) : '';
  if (
    FUNCTION_PREFIX.test(prefix) ||
    FACTOR_SUFFIX.test(textBeforeUnit) ||
    UNSUPPORTED_NOTATION.test(suffix) ||
    (prefix + suffix).includes(FRACTION_SLASH)
  ) {
    return 'unreadableNumber';
  }
  return /\d/.test(textBeforeUnit + textAfterUnit) ? 'multipleReadings' : null;
}

/** `operators` holds the canonical operators between the numbers of the expression. */
export function isRangeOrPair(operators: string[]): boolean {
  return operators.length > 0 && operators.every(operator => READING_SEPARATOR.test(operator));
}

/** Returns the sign before the expression, or null if a dash could be a sign or punctuation. */
export function readSign({ prefix, suffix }: TextParts): '-' | '' | null {
  if (/(?:−|\bminus|\bnegative) *$/i.test(prefix)) {
    return '-';
  }
  const isHyphenatedWord = /[a-z]-$/i.test(prefix);
  const isPossibleBullet = /(?:^|\n) *- +$/.test(prefix) && `${prefix}${suffix}`.trim() !== '-';
  if (isHyphenatedWord || isPossibleBullet) {
    return null;
  }
  const isDashAfterWord = /[^\s:=(] +- +$/.test(prefix);
  return /- *$/.test(prefix) && !isDashAfterWord ? '-' : '';
}
