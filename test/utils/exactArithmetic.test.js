import fc from 'fast-check';

import { compareRows, conversionArbitrary } from '../exact/compareRows';
import { getPropertyOptions } from '../propertyOptions';

const MAX_SHORT_DIGIT_COUNT = 11;

test('rows of up to 11 digits equal exact arithmetic', () => {
  fc.assert(
    fc.property(conversionArbitrary, conversion => {
      const rows = compareRows(conversion).filter(row => row.digitCount <= MAX_SHORT_DIGIT_COUNT);

      expect(rows.map(row => row.displayed.toFixed())).toEqual(
        rows.map(row => row.exact.toFixed()),
      );
    }),
    getPropertyOptions(2000),
  );
});

test('longer rows are within one unit of the 12th digit of exact arithmetic', () => {
  fc.assert(
    fc.property(conversionArbitrary, conversion => {
      const rows = compareRows(conversion).filter(row => row.digitCount > MAX_SHORT_DIGIT_COUNT);

      for (const { displayed, exact } of rows) {
        expect(
          displayed
            .minus(exact)
            .abs()
            .lte(`1e${exact.e - MAX_SHORT_DIGIT_COUNT}`),
        ).toBe(true);
      }
    }),
    getPropertyOptions(2000),
  );
});
