import { toDecimal } from '../../src/utils/decimal';
import { formatExpression, localizeInput, toInputText } from '../../src/utils/inputText';

test('localizes input one character for one', () => {
  expect(localizeInput('-1234.5*2/.5+1', 'eu')).toBe('−1234,5×2÷,5+1');
});

test('puts spaces around binary operators only', () => {
  expect(formatExpression('-1.5*-2+3', 'eu')).toBe('−1,5 × −2 + 3');
});

test.each([
  [1e-7, '0.0000001'],
  [1e15, '1000000000000000'],
  [-0, '0'],
])('writes %p as a plain decimal', (value, text) => {
  expect(toInputText(toDecimal(value))).toBe(text);
});

test.each([1e-55 / 3, -1e-55 / 3])('rounds %p to the 64 characters of the field', value => {
  expect(toInputText(toDecimal(value))).toHaveLength(64);
});

test('does not write a nonzero value as zero', () => {
  expect(toInputText(toDecimal(1e-63))).toBeNull();
});
