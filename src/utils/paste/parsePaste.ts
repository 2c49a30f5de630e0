import { isOperator, isPlainNumber } from '../expression';
import { MAX_INPUT_LENGTH } from '../inputText';
import type { NumberFormat } from '../numberFormat';
import type { UnitId } from '../units';
import { findUnitAfterNumber, findUnitBeforeNumber } from './findUnit';
import { normalizeText } from './normalizeText';
import { NUMBER_SOURCE, readNumber } from './readNumber';
import { isRefusal, type Refusal } from './refusal';
import { findAmbiguity, readSign, type TextParts } from './surroundingText';

const MAX_PASTE_LENGTH = 1000;

const NUMBER_PATTERN = new RegExp(NUMBER_SOURCE, 'gi');
const OPERATOR_SOURCE = ' *[-−+*/÷] *(?:[-−] *)?';
const EXPRESSION_PATTERN = new RegExp(
  `${NUMBER_SOURCE}(?:${OPERATOR_SOURCE}${NUMBER_SOURCE})*`,
  'i',
);

// Before a unit, these canonical expressions are not calculations.
const RANGE_OR_PAIR = /^-?[\d.]+(?:(?:\+?-|--|\/)[\d.]+)+$/;
// "1.5*10-3" and "1.013*105" are powers of ten that lost their superscript.
const FLATTENED_POWER = /^-?[\d.]+\*10(?:-\d\d?|[1-9])$/;

export type PastedInput = {
  /** Canonical text for the field. */
  expression: string;
  /** The "*" of "*2", or "". It applies only if the paste follows a number. */
  leadingOperator: string;
  /** True for "(3+4)": without its brackets, it cannot become part of a longer expression. */
  isBracketed: boolean;
  unitId: UnitId | null;
};

function splitText(text: string): TextParts | null {
  const match = EXPRESSION_PATTERN.exec(text);
  return (
    match && {
      prefix: text.slice(0, match.index),
      expression: match[0],
      suffix: text.slice(match.index + match[0].length).replace(/^ +/, ''),
    }
  );
}

function normalizeOperators(text: string): string {
  return text.replace(/\s/g, '').replaceAll('−', '-').replaceAll('÷', '/');
}

function readUnit(parts: TextParts): UnitId | null | Refusal {
  const suffixUnit = findUnitAfterNumber(parts.suffix);
  const unit = suffixUnit ?? findUnitBeforeNumber(parts.prefix);
  if (unit?.unitId === 'unsupported') {
    return { refusal: 'unsupportedUnit' };
  }
  const ambiguity = findAmbiguity(parts, suffixUnit);
  return ambiguity ? { refusal: ambiguity } : (unit?.unitId ?? null);
}

function readExpression(parts: TextParts, numberFormat: NumberFormat): string | Refusal {
  const sign = readSign(parts);
  if (sign === null) {
    return { refusal: 'unreadableNumber' };
  }
  const numberTexts = parts.expression.match(NUMBER_PATTERN) ?? [];
  const operatorTexts = parts.expression.split(NUMBER_PATTERN).slice(1, -1);
  let expression: string = sign;
  for (const [index, numberText] of numberTexts.entries()) {
    const number = readNumber(numberText, numberFormat);
    if (isRefusal(number)) {
      return number;
    }
    expression += number + normalizeOperators(operatorTexts[index] ?? '');
  }
  // An incomplete expression such as "32+" keeps its operator; the "*" of "*32*" is punctuation.
  const suffix = normalizeOperators(parts.suffix);
  if (isOperator(suffix) && normalizeOperators(parts.prefix) === sign) {
    expression += suffix;
  }
  return expression.length > MAX_INPUT_LENGTH ? { refusal: 'textTooLong' } : expression;
}

/** Reads one expression and its unit from `text`, or returns the reason why it cannot. */
export function parsePaste(text: string, numberFormat: NumberFormat): PastedInput | Refusal {
  if (text.length > MAX_PASTE_LENGTH) {
    return { refusal: 'textTooLong' };
  }
  const parts = splitText(normalizeText(text));
  if (!parts) {
    return { refusal: 'noNumber' };
  }
  const unitId = readUnit(parts);
  if (isRefusal(unitId)) {
    return unitId;
  }
  const expression = readExpression(parts, numberFormat);
  if (isRefusal(expression)) {
    return expression;
  }
  if (unitId !== null && RANGE_OR_PAIR.test(expression)) {
    return { refusal: 'multipleReadings' };
  }
  if (unitId !== null && FLATTENED_POWER.test(expression)) {
    return { refusal: 'unreadableNumber' };
  }
  const prefix = normalizeOperators(parts.prefix);
  return {
    expression,
    leadingOperator: /^[+*/]-?$/.test(prefix) ? prefix.charAt(0) : '',
    isBracketed: /[([{]-?$/.test(prefix) && !isPlainNumber(expression),
    unitId,
  };
}
