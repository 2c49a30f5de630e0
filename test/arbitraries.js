import fc from 'fast-check';

import { NUMBER_FORMATS } from '../src/utils/numberFormat';
import { UNIT_IDS } from '../src/utils/units';

export const unitIdArbitrary = fc.constantFrom(...UNIT_IDS);
export const numberFormatArbitrary = fc.constantFrom(...NUMBER_FORMATS);
export const precisionArbitrary = fc.oneof(fc.constant('auto'), fc.integer({ min: 0, max: 10 }));

/** Positive readings of one to six digits with up to three decimals, such as "1013.25". */
const readingArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 0, max: 3 }))
  .chain(([digitCount, decimalCount]) =>
    fc
      .integer({ min: 1, max: 10 ** digitCount - 1 })
      .map(digits => (digits / 10 ** decimalCount).toFixed(decimalCount)),
  );

const sumArbitrary = fc.tuple(fc.constantFrom('+', '-'), readingArbitrary);
const scalingArbitrary = fc.tuple(
  fc.constantFrom('*', '/'),
  fc.constantFrom('0.8', '1.5', '2', '3', '7', '12'),
);

/** A reading with an optional sign, followed by up to three operations. */
export const expressionArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '-'),
    readingArbitrary,
    fc.array(fc.oneof(sumArbitrary, scalingArbitrary), { maxLength: 3 }),
  )
  .map(parts => parts.flat(2).join(''));

const TEXT_FRAGMENTS = [
  ..."0159.,' \n+-−–*/×÷x^()eE%²½٫٣３😀",
  ...['000', '1,000', 'e-5', 'e999', 'psi', 'mPa', 'mm Hg', 'minus', 'tyre'],
];

/** Arbitrary Unicode, and sequences of the fragments that the parsers react to. */
export const textArbitrary = fc.oneof(
  fc.fullUnicodeString(),
  fc.array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength: 8 }).map(parts => parts.join('')),
);
