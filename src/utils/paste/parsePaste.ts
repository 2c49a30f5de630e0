import { isOperator } from '../expression';
import { MAX_INPUT_LENGTH } from '../inputText';
import type { NumberFormat } from '../numberFormat';
import type { UnitId } from '../units';
import { findUnitAfterNumber, findUnitBeforeNumber } from './findUnit';
import { normalizeText } from './normalizeText';
import { NUMBER_SOURCE, readNumber } from './readNumber';
import { isRefusal, type Refusal } from './refusal';
import { findAmbiguity, isRangeOrPair, readSign, type TextParts } from './surroundingText';

const MAX_PASTE_LENGTH = 1000;

const NUMBER_PATTERN = new RegExp(NUMBER_SOURCE, 'gi');
const OPERATOR_SOURCE = ' *[-−+*/÷] *(?:[-−] *)?';
const EXPRESSION_PATTERN = new RegExp(
  `${NUMBER_SOURCE}(?:${OPERATOR_SOURCE}${NUMBER_SOURCE})*`,
  'i',
);

export type PastedInput = {
  /** Canonical text for the field. */
  expression: string;
  /** The "*" of "*2", or "". It applies only if the paste continues an expression. */
  leadingOperator: string;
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

function readOperator(text: string): string {
  return text.replace(/\s/g, '').replaceAll('−', '-').replace('÷', '/');
}

function readUnit(parts: TextParts, operators: string[]): UnitId | null | Refusal {
  const suffixUnit = findUnitAfterNumber(parts.suffix);
  const ambiguity = findAmbiguity(parts, suffixUnit);
  if (ambiguity) {
    return { refusal: ambiguity };
  }
  const unit = suffixUnit ?? findUnitBeforeNumber(parts.prefix);
  if (!unit) {
    return null;
  }
  if (unit.unitId === 'unsupported') {
    return { refusal: 'unsupportedUnit' };
  }
  return isRangeOrPair(operators) ? { refusal: 'multipleReadings' } : unit.unitId;
}

function readExpression(
  parts: TextParts,
  operators: string[],
  numberFormat: NumberFormat,
): string | Refusal {
  const sign = readSign(parts);
  if (sign === null) {
    return { refusal: 'unreadableNumber' };
  }
  let expression: string = sign;
  for (const [index, numberText] of (parts.expression.match(NUMBER_PATTERN) ?? []).entries()) {
    const number = readNumber(numberText, numberFormat);
    if (isRefusal(number)) {
      return number;
    }
    expression += number + (operators[index] ?? '');
  }
  // An incomplete expression such as "32+" keeps its operator; the "*" of "*32*" is punctuation.
  const trailingOperator = readOperator(parts.suffix);
  if (isOperator(trailingOperator) && readOperator(parts.prefix) === sign) {
    expression += trailingOperator;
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
  const operators = parts.expression.split(NUMBER_PATTERN).slice(1, -1).map(readOperator);
  const unitId = readUnit(parts, operators);
  if (isRefusal(unitId)) {
    return unitId;
  }
  const expression = readExpression(parts, operators, numberFormat);
  if (isRefusal(expression)) {
    return expression;
  }
  const prefix = readOperator(parts.prefix);
  return { expression, leadingOperator: /^[+*/]$/.test(prefix) ? prefix : '', unitId };
}
