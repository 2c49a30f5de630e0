import { reducePrecision } from './decimal';
import { evaluateExpression, type Evaluation, type ExpressionError } from './expression';
import { convertPressure, type UnitId } from './units';

const MAX_PASCALS = 1e15;

export type InputError = ExpressionError | 'outOfRange';

export function isInRange(value: number, unitId: UnitId): boolean {
  return reducePrecision(Math.abs(convertPressure(value, unitId, 'Pa'))) <= MAX_PASCALS;
}

/** Evaluates `input` as a pressure in `unitId`, which adds the range check. */
export function evaluateInput(
  input: string,
  unitId: UnitId,
  firstOperand?: number,
): Evaluation<InputError> {
  const evaluation = evaluateExpression(input, firstOperand);
  if ('value' in evaluation && evaluation.value !== null && !isInRange(evaluation.value, unitId)) {
    return { parseState: 'invalid', error: 'outOfRange' };
  }
  return evaluation;
}

/** Returns the value of the longest valid prefix of `input` that ends before an operator. */
export function findLastValidValue(input: string, unitId: UnitId): number | null {
  const evaluation = evaluateInput(input, unitId);
  if (evaluation.parseState === 'valid') {
    return evaluation.value;
  }
  const lastOperatorIndex = input.search(/[-+*/][\d.]*$/);
  return lastOperatorIndex > 0
    ? findLastValidValue(input.slice(0, lastOperatorIndex), unitId)
    : null;
}
