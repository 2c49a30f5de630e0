import { getConverterLayout } from '../../src/utils/converterLayout';

test('stops few rows at 64 points', () => {
  expect(getConverterLayout(366, 761, 2).rowHeight).toBe(64);
});

test('ends a scrolling list on a whole row', () => {
  expect(getConverterLayout(726, 360, 9).rowHeight).toBe(360 / 8);
});

test('shrinks the keys when that lets all nine rows fit', () => {
  expect(getConverterLayout(351, 730, 9)).toMatchObject({ keyHeight: 45, rowHeight: 44 });
});

test('grows the rows and keys on a taller screen', () => {
  const regular = getConverterLayout(366, 761, 9);
  const tall = getConverterLayout(388, 860, 9);

  expect(tall.rowHeight).toBeGreaterThan(regular.rowHeight);
  expect(tall.keyHeight).toBeGreaterThan(regular.keyHeight);
});

test.each([
  [366, 761, 'portrait'],
  [726, 359, 'landscape'],
  [796, 1134, 'tablet'],
])('lays out %i by %i points as %s', (width, height, kind) => {
  expect(getConverterLayout(width, height, 9).kind).toBe(kind);
});
