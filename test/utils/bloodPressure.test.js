import { formatBloodPressure } from '../../src/utils/bloodPressure';

test('shows a reading in mmHg as kPa with one decimal', () => {
  expect(formatBloodPressure('120/80', 'mmHg', 'en')).toBe('16.0/10.7 kPa');
});

test('shows a reading in kPa as whole mmHg', () => {
  expect(formatBloodPressure('16/10.7', 'kPa', 'en')).toBe('120/80 mmHg');
});

test('follows the number format', () => {
  expect(formatBloodPressure('120/80', 'mmHg', 'eu')).toBe('16,0/10,7 kPa');
});

test.each(['60/30', '260/160'])('accepts %s, at the limits', input => {
  expect(formatBloodPressure(input, 'mmHg', 'en')).not.toBeNull();
});

test.each(['59/30', '261/80', '120/29', '200/161'])('ignores %s, past a limit', input => {
  expect(formatBloodPressure(input, 'mmHg', 'en')).toBeNull();
});

test('ignores a pair whose diastolic value is not lower', () => {
  expect(formatBloodPressure('90/90', 'mmHg', 'en')).toBeNull();
});

test.each(['120/80/2', '1+120/80', '-120/80'])(
  'ignores %s, which is not exactly two numbers',
  input => {
    expect(formatBloodPressure(input, 'mmHg', 'en')).toBeNull();
  },
);

test('ignores other source units', () => {
  expect(formatBloodPressure('160/107', 'hPa', 'en')).toBeNull();
});
