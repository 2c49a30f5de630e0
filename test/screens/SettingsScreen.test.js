import { screen } from '@testing-library/react-native';

import { createSampleRecents } from '../../dev/sampleData';
import { version } from '../../package.json';
import { advanceTime, pressButtons, pressControl, renderApp } from '../renderApp';
import { createStoredUnits } from '../storedData';

async function openSettings(stored) {
  const services = await renderApp(stored);
  await pressButtons('Settings');
  return services;
}

test('hides the stepper in Automatic mode', async () => {
  await openSettings();

  expect(screen.queryByLabelText('More decimals')).toBeNull();
});

test.each([
  ['More decimals', '1 bar = 14.504 psi'],
  ['Fewer decimals', '1 bar = 14.5 psi'],
])('updates the example on "%s"', async (label, example) => {
  await openSettings({ settings: { precisionMode: 'fixed', fixedDecimals: 2 } });

  await pressButtons(label);

  expect(screen.getByText(example)).toBeOnTheScreen();
});

test.each([
  ['Fewer decimals', 0],
  ['More decimals', 10],
])('disables "%s" at %i', async (name, fixedDecimals) => {
  await openSettings({ settings: { precisionMode: 'fixed', fixedDecimals } });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('applies the theme to native controls at launch and on a change', async () => {
  const { appearance } = await openSettings({ settings: { theme: 'dark' } });

  await pressControl('radio', 'System');

  expect(appearance.setTheme.mock.calls).toEqual([['dark'], ['system']]);
});

test('counts the visible units', async () => {
  await openSettings({ units: createStoredUnits(['bar', 'psi']) });

  expect(screen.getByText('2 of 9 shown')).toBeOnTheScreen();
});

test('clears the recents after confirmation', async () => {
  await openSettings({ recents: createSampleRecents() });

  await pressButtons('Clear recent conversions', 'Clear');
  await advanceTime(200);
  await pressButtons('Back', 'Recents');

  expect(screen.getByText('No conversions yet.')).toBeOnTheScreen();
});

test('disables clearing when there are no recents', async () => {
  await openSettings();

  expect(screen.getByRole('button', { name: 'Clear recent conversions' })).toBeDisabled();
});

test('shows the version from package.json', async () => {
  await openSettings();

  expect(screen.getByText(version)).toBeOnTheScreen();
});
