import { formatUnroundedValue, formatValue } from '../../src/utils/numberFormat';

describe('Automatic precision', () => {
  test('rounds to six significant digits', () => {
    expect(formatValue(31.9083023, 'en', 'auto')).toBe('31.9083');
  });

  test('rounds a tie away from zero', () => {
    expect(formatValue(-1.000025, 'en', 'auto')).toBe('-1.00003');
  });

  test('trims trailing zeros', () => {
    expect(formatValue(2.5, 'en', 'auto')).toBe('2.5');
  });

  test.each([0, -0])('shows %p as 0', value => {
    expect(formatValue(value, 'en', 'auto')).toBe('0');
  });

  test.each([
    [0.0001, '0.0001'],
    [0.0000999, '9.99e-5'],
  ])('uses scientific form below 1e-4: %p', (value, text) => {
    expect(formatValue(value, 'en', 'auto')).toBe(text);
  });

  test.each([
    [999999000000, '999,999,000,000'],
    [1e12, '1e12'],
  ])('uses scientific form from 1e12: %p', (value, text) => {
    expect(formatValue(value, 'en', 'auto')).toBe(text);
  });

  test.each([
    [999999999999, '1e12'],
    [0.00009999999, '0.0001'],
  ])('chooses the form after rounding %p', (value, text) => {
    expect(formatValue(value, 'en', 'auto')).toBe(text);
  });
});

describe('Fixed precision', () => {
  test('keeps trailing zeros', () => {
    expect(formatValue(0.1, 'en', 3)).toBe('0.100');
  });

  test.each([
    [2.5, '3'],
    [-2.5, '-3'],
  ])('rounds the tie %p away from zero', (value, text) => {
    expect(formatValue(value, 'en', 0)).toBe(text);
  });

  test('reduces to 15 digits first, so that representation error does not break a tie', () => {
    expect(formatValue(1.0149999999999997, 'en', 2)).toBe('1.02');
  });

  test('shows digits past the 15th as zeros', () => {
    expect(formatValue(1e7 / 3, 'en', 10)).toBe('3,333,333.3333333300');
  });

  test('omits the sign of a value that rounds to zero', () => {
    expect(formatValue(-0.001, 'en', 2)).toBe('0.00');
  });
});

describe('separators', () => {
  test.each([
    ['en', '-1,234,567.8912'],
    ['eu', '-1.234.567,8912'],
  ])('groups only the integer part in %s', (numberFormat, text) => {
    expect(formatValue(-1234567.8912, numberFormat, 4)).toBe(text);
  });

  test('puts no group separator after the sign', () => {
    expect(formatValue(-123, 'en', 'auto')).toBe('-123');
  });

  test('uses the European decimal separator in scientific form', () => {
    expect(formatValue(0.0000123, 'eu', 'auto')).toBe('1,23e-5');
  });
});

test('formats an unrounded value with 15 significant digits', () => {
  expect(formatUnroundedValue(10000 / 3, 'eu')).toBe('3.333,33333333333');
});
