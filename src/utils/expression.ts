import { addRounded } from './decimal';

// Expressions are canonical: ASCII digits, "." and the operators + - * /, without spaces.
const OPERAND = String.raw`-?(?:\d+(?:\.\d*)?|\.\d+)`;
const EXPRESSION_PATTERN = new RegExp(`^${OPERAND}(?:[-+*/]${OPERAND})*$`);
const PLAIN_NUMBER_PATTERN = new RegExp(`^${OPERAND}$`);
const OPERATION_PATTERN = new RegExp(`[-+*/]${OPERAND}`, 'g');

export type ExpressionError = 'invalidExpression' | 'divisionByZero';

export type Evaluation<ErrorCode = ExpressionError> =
  | { parseState: 'empty' }
  | { parseState: 'valid'; value: number }
  // `value` is the result of the complete operations, or null if there is none.
  | { parseState: 'incomplete'; value: number | null }
  | { parseState: 'invalid'; error: ErrorCode };

type Operation = { operator: string; operand: number };

export function isPlainNumber(expression: string): boolean {
  return PLAIN_NUMBER_PATTERN.test(expression);
}

export function isOperator(character: string): boolean {
  return /^[-+*/]$/.test(character);
}

/** Splits "2*-3" into ["+2", "*-3"], and omits a trailing operator that has no operand. */
export function splitOperations(expression: string): string[] {
  return `+${expression}`.match(OPERATION_PATTERN) ?? [];
}

function tokenizeExpression(expression: string): Operation[] {
  return splitOperations(expression).map(text => ({
    operator: text.charAt(0),
    operand: Number(text.slice(1)),
  }));
}

function isDivisionByZero({ operator, operand }: Operation): boolean {
  return operator === '/' && operand === 0;
}

/** Evaluates left to right. `term` accumulates * and / until the next + or - adds it to `sum`. */
function calculateResult(operations: Operation[]): number {
  let sum = 0;
  let term = 0;
  for (const { operator, operand } of operations) {
    if (operator === '*') {
      term *= operand;
    } else if (operator === '/') {
      term /= operand;
    } else {
      sum = addRounded(sum, term);
      term = operator === '-' ? -operand : operand;
    }
  }
  return addRounded(sum, term);
}

/** `firstOperand` replaces the first number of `expression` with a more precise value. */
export function evaluateExpression(expression: string, firstOperand?: number): Evaluation {
  if (expression === '') {
    return { parseState: 'empty' };
  }
  const isComplete = EXPRESSION_PATTERN.test(expression);
  if (!isComplete && !EXPRESSION_PATTERN.test(`${expression}1`)) {
    return { parseState: 'invalid', error: 'invalidExpression' };
  }

  const operations = tokenizeExpression(expression);
  if (operations.length === 0) {
    return { parseState: 'incomplete', value: null };
  }
  if (operations.some(isDivisionByZero)) {
    return { parseState: 'invalid', error: 'divisionByZero' };
  }
  if (firstOperand !== undefined) {
    operations[0] = { operator: '+', operand: firstOperand };
  }
  return { parseState: isComplete ? 'valid' : 'incomplete', value: calculateResult(operations) };
}
