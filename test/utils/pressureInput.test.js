import { evaluateInput, findLastValidValue } from '../../src/utils/pressureInput';

test('accepts a pressure of exactly 1e15 Pa', () => {
  expect(evaluateInput('10000000000', 'bar').parseState).toBe('valid');
});

test.each(['10000000001', '-10000000001'])('reports %s bar as out of range', input => {
  expect(evaluateInput(input, 'bar').error).toBe('outOfRange');
});

test('reports out of range rather than an incomplete expression', () => {
  expect(evaluateInput('10000000001+', 'bar').error).toBe('outOfRange');
});

test.each([
  ['32+', 32],
  ['32+5*-', 37],
  ['5/0', 5],
  ['*5', null],
  ['-', null],
])('finds the last valid value of %s', (input, expectedValue) => {
  expect(findLastValidValue(input, 'bar')).toBe(expectedValue);
});
