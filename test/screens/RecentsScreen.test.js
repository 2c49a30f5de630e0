import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleRecent, createSampleRecents } from '../../dev/sampleData';
import { advanceTime, pressButtons, pressKeys, renderApp } from '../renderApp';

async function openRecents(recents = createSampleRecents(2), settings = {}) {
  await renderApp({ recents, settings });
  await pressButtons('Recents');
}

const getEntry = () => screen.getByLabelText(/^37 psi/);
const queryEntry = () => screen.queryByLabelText(/^37 psi/);

test('shows the empty state without "Clear all"', async () => {
  await openRecents([]);

  expect(screen.getByText('No conversions yet.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Clear all')).toBeNull();
});

test("shows an entry's value, unit, expression and time", async () => {
  await openRecents();

  expect(getEntry()).toHaveTextContent(['37', 'psi', '32 + 5', 'less than a minute ago'].join(''));
});

test('shows an entry in the current format, unrounded by the precision setting', async () => {
  const recent = createSampleRecent([1013.255, 'hPa', 0, '1013+.255'], 'id');

  await openRecents([recent], { numberFormat: 'eu', precisionMode: 'fixed', fixedDecimals: 0 });

  expect(screen.getByText('1.013,255')).toBeOnTheScreen();
  expect(screen.getByText('1013 + ,255')).toBeOnTheScreen();
});

test('keeps relative times current', async () => {
  await openRecents();

  await advanceTime(5 * 60_000);

  expect(getEntry()).toHaveTextContent(/5 minutes ago/);
});

test('shows a time in the future as the present', async () => {
  await openRecents([createSampleRecent([37, 'psi', -60], 'id')]);

  expect(getEntry()).toHaveTextContent(/less than a minute ago/);
});

test('shows an entry that is auto-saved while the screen is open', async () => {
  await renderApp({ settings: { sourceUnitId: 'psi' } });
  await pressKeys('37');
  await pressButtons('Recents');

  await advanceTime(2000);

  expect(getEntry()).toBeOnTheScreen();
});

test('deletes an entry on a swipe', async () => {
  await openRecents();

  fireEvent(getEntry(), 'swipeableOpen');

  expect(queryEntry()).toBeNull();
});

test('deletes an entry through its accessibility action', async () => {
  await openRecents();

  fireEvent(getEntry(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(queryEntry()).toBeNull();
});

test('ignores the press that ends a swipe', async () => {
  await openRecents();

  fireEvent(getEntry(), 'swipeableOpenStartDrag');
  await pressButtons(/^37 psi/);

  expect(screen.getByRole('heading', { name: 'Recents' })).toBeOnTheScreen();
});

test('brings a deleted entry back on Undo', async () => {
  await openRecents();
  fireEvent(getEntry(), 'swipeableOpen');

  await pressButtons('Undo');

  expect(getEntry()).toBeOnTheScreen();
});

test('clears all entries after confirmation', async () => {
  await openRecents();

  await pressButtons('Clear all', 'Clear');
  await advanceTime(200);

  expect(screen.getByText('No conversions yet.')).toBeOnTheScreen();
});

test('keeps the entries when the confirmation is cancelled', async () => {
  await openRecents();

  await pressButtons('Clear all', 'Cancel');
  await advanceTime(200);

  expect(getEntry()).toBeOnTheScreen();
});
