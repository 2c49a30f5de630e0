import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../../src/utils/theme';
import {
  getField,
  getMessage,
  getRowUnitIds,
  getToast,
  getValue,
  pressButtons,
  pressControl,
  pressKeys,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { createStoredUnits } from '../storedData';

const DIMMED = { color: lightTheme.colors.textDimmed };

afterEach(() => useColorScheme.mockReturnValue('light'));

test('1. Basic conversion', async () => {
  await renderApp();

  await pressKeys('2.2');

  expect(getValue('psi')).toHaveTextContent('31.9083');
  expect(getValue('kPa')).toHaveTextContent('220');
  expect(getValue('atm')).toHaveTextContent('2.17123');
});

test('2. Live expression', async () => {
  await renderApp({ settings: { sourceUnitId: 'psi' } });

  await pressKeys('32+5');
  expect(getValue('bar')).toHaveTextContent('2.55106');

  await pressKeys('=');
  expect(getField()).toHaveDisplayValue('37');
});

test('3. Incomplete expression', async () => {
  await renderApp();

  await pressKeys('32+');

  expect(getValue('bar')).toHaveTextContent('32');
  expect(getValue('bar')).toHaveStyle(DIMMED);
  expect(getMessage()).toBeEmptyElement();
});

test('4. Division by zero', async () => {
  await renderApp();

  await pressKeys('5/0');

  expect(getMessage()).toHaveTextContent('Cannot divide by zero');
  expect(getValue('psi')).toHaveStyle(DIMMED);
});

test('5. European format', async () => {
  await renderApp({ settings: { sourceUnitId: 'Pa' } });
  await pressButtons('Settings');
  await pressControl('radio', /^European/);
  await pressButtons('Back');

  await pressKeys('1234.5');

  expect(getField()).toHaveDisplayValue('1234,5');
  expect(getValue('Pa')).toHaveTextContent('1.234,5');
});

test('6. Fixed precision', async () => {
  await renderApp();
  await pressButtons('Settings');
  await pressControl('radio', 'Fixed');
  await pressButtons('Back');

  await pressKeys('1');

  expect(getValue('MPa')).toHaveTextContent('0.10');
  expect(getValue('bar')).toHaveTextContent('1.00');
});

test('7. Copy', async () => {
  const { clipboard } = await renderApp();
  await pressKeys('2.2');

  await pressButtons('Copy Pounds per square inch');

  expect(clipboard.text).toBe('31.9083');
  expect(getToast()).toHaveTextContent('Copied 31.9083 psi');
});

test('8. Restore a recent entry', async () => {
  await renderApp({ settings: { sourceUnitId: 'psi' } });
  await pressKeys('37=C');
  await pressControl('button', 'Bar');

  await pressButtons('Recents', /^37 psi/);

  expect(getField()).toHaveDisplayValue('37');
  expect(screen.getByTestId('source-unit-chip')).toHaveTextContent('psi');
  expect(getValue('bar')).toHaveTextContent('2.55106');
});

test('9. Units order and visibility', async () => {
  const expectedUnitIds = ['psi', 'bar', 'kPa', 'MPa', 'hPa', 'atm', 'mmHg', 'inHg'];
  const services = await renderApp();
  await pressButtons('Settings', /^Units/);

  await pressControl('switch', 'Pa Pascal');
  fireEvent(screen.getByTestId('drag-handle-psi'), 'dragEnd', { from: 1, to: 0 });
  await pressButtons('Back', 'Back');
  expect(getRowUnitIds()).toEqual(expectedUnitIds);

  await relaunchApp(services);
  expect(getRowUnitIds()).toEqual(expectedUnitIds);
});

test('10. Last visible unit', async () => {
  await renderApp({ units: createStoredUnits(['bar']) });
  await pressButtons('Settings', /^Units/);

  await pressControl('switch', 'bar Bar');

  expect(screen.getByRole('switch', { name: 'bar Bar' })).toBeChecked();
  expect(getToast()).toHaveTextContent('Keep at least one unit visible.');
});

test('11. Offline', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('Network is unavailable'));
  await renderApp();

  await pressKeys('2.2=');
  await pressButtons('Recents', /^2.2 bar/, 'Settings', /^Units/, 'Back', 'Back');

  expect(getValue('psi')).toHaveTextContent('31.9083');
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('12. Theme', async () => {
  useColorScheme.mockReturnValue('dark');
  const services = await renderApp();
  await pressButtons('Settings');
  expect(screen.getByText('Settings')).toHaveStyle({ color: darkTheme.colors.text });

  await pressControl('radio', 'Light');
  expect(screen.getByText('Settings')).toHaveStyle({ color: lightTheme.colors.text });

  await relaunchApp(services);
  expect(screen.getByText('Pascaline')).toHaveStyle({ color: lightTheme.colors.text });
});
