import fc from 'fast-check';

import { evaluateExpression } from '../../src/utils/expression';
import { textArbitrary } from '../arbitraries';
import { getPropertyOptions } from '../propertyOptions';

const getValue = expression => evaluateExpression(expression).value;

test('reports an empty expression as empty', () => {
  expect(evaluateExpression('')).toEqual({ parseState: 'empty' });
});

test.each([
  ['5.', 5],
  ['.5', 0.5],
  ['007', 7],
  ['-5', -5],
])('accepts the number %s', (expression, value) => {
  expect(evaluateExpression(expression)).toEqual({ parseState: 'valid', value });
});

test.each([
  ['5--3', 8],
  ['5*-3', -15],
  ['6/-.5', -12],
])('accepts a unary minus after an operator: %s', (expression, value) => {
  expect(getValue(expression)).toBe(value);
});

test('binds multiplication and division tighter than addition and subtraction', () => {
  expect(getValue('2+3*4-6/2')).toBe(11);
});

test.each([
  ['10-4-3', 3],
  ['24/4/2', 3],
  ['24/4*2', 12],
])('evaluates equal precedence left to right: %s', (expression, value) => {
  expect(getValue(expression)).toBe(value);
});

test.each([
  ['0.1+0.2-0.3', 0],
  ['743.11-741.979', 1.131],
  ['1.000001-1+0', 0.000001],
  ['1-.999999999999993', 1e-14],
  ['999999999999999-1', 999999999999998],
])('rounds a sum to 15 digits of its larger operand: %s', (expression, value) => {
  expect(getValue(expression)).toBe(value);
});

test.each(['.', '-', '32+', '5*-', '5/.'])(
  'reports %s as incomplete, because a digit would complete it',
  expression => {
    expect(evaluateExpression(expression).parseState).toBe('incomplete');
  },
);

test.each(['*5', '+5', '--5', '1..', '1.2.3', '1..+', '5+*', '5---3', '.+', '1e5'])(
  'reports %s as invalid',
  expression => {
    expect(evaluateExpression(expression)).toEqual({
      parseState: 'invalid',
      error: 'invalidExpression',
    });
  },
);

test.each(['5/0', '0/0', '5/0.00', '5/-0', '5/0*0'])(
  'reports division by zero in %s',
  expression => {
    expect(evaluateExpression(expression).error).toBe('divisionByZero');
  },
);

test('reports division by zero rather than an incomplete expression', () => {
  expect(evaluateExpression('5/0+').error).toBe('divisionByZero');
});

test('substitutes a more precise first operand', () => {
  expect(evaluateExpression('-33.3*3', -100 / 3).value).toBe(-100);
});

test('gives a finite value or no value for any text', () => {
  const keysArbitrary = fc.stringOf(fc.constantFrom(...'0001599.+-*/'), { maxLength: 64 });
  fc.assert(
    fc.property(fc.oneof(textArbitrary, keysArbitrary), text => {
      expect(Number.isFinite(getValue(text) ?? 0)).toBe(true);
    }),
    getPropertyOptions(2000),
  );
});
