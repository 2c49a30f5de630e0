import fc from 'fast-check';

import { evaluateExpression } from '../../src/utils/expression';
import { formatValue, roundValue } from '../../src/utils/numberFormat';
import { parsePaste } from '../../src/utils/paste/parsePaste';
import { numberFormatArbitrary, precisionArbitrary, textArbitrary } from '../arbitraries';
import { getPropertyOptions } from '../propertyOptions';

const getExpression = (text, numberFormat = 'en') => parsePaste(text, numberFormat).expression;
const getRefusal = text => parsePaste(text, 'en').refusal;

describe('numbers', () => {
  test.each([
    ['1,013', 'en', '1013'],
    ['1,013', 'eu', '1.013'],
    ['1.013', 'en', '1.013'],
    ['1.013', 'eu', '1013'],
  ])('prefers the active format for %s in %s', (text, numberFormat, expression) => {
    expect(getExpression(text, numberFormat)).toBe(expression);
  });

  test.each([
    ['2,25', 'en', '2.25'],
    ['1013,250', 'en', '1013.250'],
    ['0.125', 'eu', '0.125'],
    ['1,000,000', 'eu', '1000000'],
  ])('falls back to the other format for %s in %s', (text, numberFormat, expression) => {
    expect(getExpression(text, numberFormat)).toBe(expression);
  });

  test.each([
    '101 325',
    '101\u00a0325',
    '101\u202f325',
    '101\u2009325',
    "101'325",
    '101’325',
    '1,01,325',
  ])('removes the grouping of %s', text => {
    expect(getExpression(text)).toBe('101325');
  });

  test('reads a separator after space grouping as the decimal separator', () => {
    expect(getExpression('1 013,250')).toBe('1013.250');
  });

  test('joins a fraction that is grouped by spaces', () => {
    expect(getExpression('6 894.757 293 Pa')).toBe('6894.757293');
  });

  test.each([
    ['1e3', '1000'],
    ['5.E2', '500'],
    ['.5e−2', '0.005'],
    ['1,013e5', '101300'],
  ])('expands the exponent of %s', (text, expression) => {
    expect(getExpression(text)).toBe(expression);
  });

  test('rounds to 15 significant digits', () => {
    expect(getExpression(`3.${'6'.repeat(100)}`)).toBe('3.66666666666667');
  });

  test.each(['１２．５', '١٢٫٥', '۱۲٫۵', '१२.५'])('reads the digits of %s', text => {
    expect(getExpression(text)).toBe('12.5');
  });

  test('ignores invisible characters', () => {
    expect(getExpression('\ufeff\u200e-1\u200b2\u202c')).toBe('-12');
  });
});

describe('surrounding text', () => {
  test.each([
    'Set it to 36.',
    '(36)',
    '"36"',
    '*36*',
    '≈36!',
    'max.36',
    '36,even cold',
    '(max).36',
    'Front (cold),36',
    'tyres ,36',
    '前轮，36',
    '+36',
    'Front tyre - 36',
    '36 - cold',
    '36 in the front',
    'At 36',
    '= 36',
  ])('drops the words and punctuation of %s', text => {
    expect(getExpression(text)).toBe('36');
  });

  test.each([
    '-5',
    '- 5',
    '− 5 psi',
    '—5',
    'Vacuum -5',
    'Vacuum: - 5',
    '(-5 psi)',
    'minus 5',
    'psi -5',
  ])('keeps the sign of %s', text => {
    expect(getExpression(text)).toBe('-5');
  });

  test.each([
    ['5−−3', '5--3'],
    ['2 X 3', '2*3'],
    ['8 ÷ 2', '8/2'],
    ['32 – 5', '32-5'],
    ['5.+.5', '5+.5'],
    ['2x.5', '2*.5'],
    ['(1+2)', '1+2'],
    ['32 +', '32+'],
  ])('keeps the operators of %s', (text, expression) => {
    expect(getExpression(text)).toBe(expression);
  });
});

describe('units', () => {
  const SPELLINGS = {
    bar: ['BAR', 'bars', 'barg', 'bara', 'bar(g)', 'бар'],
    psi: [
      'Psi',
      'psia',
      'p.s.i.',
      'lbf/in²',
      'lb/in^2',
      'pounds per square inch',
      '(psi)',
      'front PSI',
    ],
    kPa: ['kpa', 'KPA', 'kPag', 'Kilopascal', 'kilo pascals', 'kN/m2', '㎪'],
    MPa: ['MPa', 'mpa', 'MPA', 'megapascals', 'N/mm²'],
    Pa: ['pa', 'pascals', 'N/m²', 'N·m⁻²'],
    hPa: ['HPA', 'hectopascal', 'Hektopascal', 'mb', 'MBAR', 'millibars', 'milibar'],
    atm: ['ATM', 'atmospheres', 'atmosphères'],
    mmHg: ['MMHG', 'mm-Hg', 'millimetres of mercury', 'millimeters of mercury', 'мм рт. ст.'],
    inHg: ['in Hg', 'in. Hg', '″Hg', 'inches of mercury', 'inHgA'],
  };
  const cases = Object.entries(SPELLINGS).flatMap(([unitId, spellings]) =>
    spellings.map(spelling => [spelling, unitId]),
  );

  test.each(cases)('reads %s as %s', (spelling, unitId) => {
    expect(parsePaste(`2.5 ${spelling}`, 'en')).toMatchObject({ expression: '2.5', unitId });
  });

  test.each(['PSI: 32', 'Pressure (psi) = 32', 'PSI is 32', '"pressure_psi": 32'])(
    'reads the unit that labels the number in %s',
    text => {
      expect(parsePaste(text, 'en').unitId).toBe('psi');
    },
  );

  test.each([
    '32 barrels',
    '32 passengers',
    'Atm. pressure 32',
    'convert 32 to bar',
    '32 in Erie, PA',
  ])('finds no unit in %s', text => {
    expect(parsePaste(text, 'en').unitId).toBeNull();
  });

  test('accepts a calculation with a unit', () => {
    expect(parsePaste('32 + 5 psi', 'en')).toMatchObject({ expression: '32+5', unitId: 'psi' });
  });
});

describe('refusals', () => {
  test.each(['', ' \n', 'psi', '—', 'NaN'])('finds no number in %j', text => {
    expect(getRefusal(text)).toBe('noNumber');
  });

  test.each([
    '32 35',
    '32, 35',
    '32\t-5',
    '120\n130',
    '32 and 35',
    '12:30',
    '32 ± 2',
    '32 +/- 2',
    '32 psi / 2.2 bar',
    '32+5=37',
    'O2 200 bar',
    'Tank #2 150 psi',
  ])('refuses the two readings in %j', text => {
    expect(getRefusal(text)).toBe('multipleReadings');
  });

  test.each([
    '30 - 35 psi',
    '30–35',
    '30 to 35 psi',
    '-0.5--0.3 bar',
    '32+-2 psi',
    '16/10.7 kPa',
    '120/80/72 mmHg',
  ])('refuses the range or pair %s', text => {
    expect(getRefusal(text)).toBe('multipleReadings');
  });

  test.each([
    'Torr',
    'mTorr',
    'ksi',
    'psf',
    'GPa',
    'mPa',
    'µPa',
    'daPa',
    'kbar',
    'millipascals',
    'kg/cm²',
    'kgf/cm^2',
    'kp/cm2',
    'lb/ft²',
    'dyn/cm2',
    'cmH₂O',
    'mm H2O',
    'in w.c.',
    'inches of water',
    'cmHg',
    'at',
    'technical atmospheres',
    'pounds per square foot',
    'in',
    'in falling',
    '(in)',
    '"',
    'lbs',
    'iwc',
    'G Pa',
    'kg/cm2g',
    'kg cm-2',
  ])('refuses the unsupported unit %s', unit => {
    expect(getRefusal(`5 ${unit}`)).toBe('unsupportedUnit');
  });

  test.each(['2*(3+4)', '2(3+4)', '-(5)', '[1+2]/3'])('refuses the brackets in %s', text => {
    expect(getRefusal(text)).toBe('unreadableNumber');
  });

  test.each([
    '2^3',
    '2**3',
    '10²',
    '10⁻³ bar',
    '√4',
    'sqrt(4)',
    '1.5 x 10-3 mbar',
    '1.013 x 105 Pa',
  ])('refuses the power or root %s', text => {
    expect(getRefusal(text)).toBe('unreadableNumber');
  });

  test.each(['½', '2½ bar', '2 ½', '1 1/2 psi'])('refuses the fraction %s', text => {
    expect(getRefusal(text)).toBe('unreadableNumber');
  });

  test.each(['1,2,3', '1,23,4', '1.234.5', '1..2', "5'11", '1,013 998', '2·2', '#DIV/0!'])(
    'refuses the malformed number %s',
    text => {
      expect(getRefusal(text)).toBe('unreadableNumber');
    },
  );

  test.each(['3k psi', '2 million Pa', '2 Millionen Pa', '10万Pa', '32+10%', '2 and a half bar'])(
    'refuses %s, whose words change the value',
    text => {
      expect(getRefusal(text)).toBe('unreadableNumber');
    },
  );

  test.each(['- 36 psi', 'Front-36', 'Front (cold)—36', 'Pressure:- 36', 'Vacuum - 0.8 bar'])(
    'refuses %s, whose dash may or may not be a sign',
    text => {
      expect(getRefusal(text)).toBe('unreadableNumber');
    },
  );

  test('accepts 1,000 characters of text', () => {
    expect(getExpression('5'.padEnd(1000))).toBe('5');
  });

  test('refuses 1,001 characters of text', () => {
    expect(getRefusal('5'.padEnd(1001))).toBe('textTooLong');
  });

  test('accepts an expression of 64 characters', () => {
    expect(getExpression(`${'1 + '.repeat(31)}11`)).toHaveLength(64);
  });

  test('refuses an expression of 65 characters', () => {
    expect(getRefusal(`${'1 + '.repeat(31)}111`)).toBe('textTooLong');
  });

  test.each(['1e-400', '1e999999999999'])('refuses %s without expanding it', text => {
    expect(getRefusal(text)).toBe('textTooLong');
  });
});

describe('properties', () => {
  const valueArbitrary = fc
    .tuple(fc.maxSafeInteger(), fc.integer({ min: -30, max: -1 }))
    .map(([mantissa, exponent]) => mantissa * 10 ** exponent);

  test('a displayed value pastes back as that value', () => {
    fc.assert(
      fc.property(
        valueArbitrary,
        numberFormatArbitrary,
        precisionArbitrary,
        (value, numberFormat, precision) => {
          const expression = getExpression(
            formatValue(value, numberFormat, precision),
            numberFormat,
          );

          expect(roundValue(value, precision).eq(expression)).toBe(true);
        },
      ),
      getPropertyOptions(3000),
    );
  });

  test('any text gives a refusal or a well-formed expression that fits the field', () => {
    fc.assert(
      fc.property(textArbitrary, numberFormatArbitrary, (text, numberFormat) => {
        const { expression = '0' } = parsePaste(text, numberFormat);

        expect(expression.length).toBeLessThanOrEqual(64);
        expect(evaluateExpression(expression).error).not.toBe('invalidExpression');
      }),
      getPropertyOptions(5000),
    );
  });
});
