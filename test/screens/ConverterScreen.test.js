import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  getField,
  getMessage,
  getOptionUnitIds,
  getToast,
  getValue,
  pressButtons,
  pressControl,
  pressKeys,
  renderApp,
} from '../renderApp';
import { createStoredUnits } from '../storedData';

const renderWithInput = lastInput => renderApp({ settings: { lastInput } });

test('shows a hint and dashes while the input is empty', async () => {
  await renderApp();

  expect(getMessage()).toHaveTextContent('Type a pressure or a calculation');
  expect(getValue('psi')).toHaveTextContent('—');
});

test('makes a tapped row the source', async () => {
  await renderWithInput('2.2');

  await pressControl('button', '31.9083');

  expect(getField()).toHaveDisplayValue('31.9083');
  expect(screen.getByTestId('source-unit-chip')).toHaveTextContent('psi');
});

describe('the keypad', () => {
  test.each([
    ['7', 'keyboardTap'],
    ['=', 'confirm'],
  ])('answers %s with the %s haptic', async (key, hapticType) => {
    const { haptics } = await renderWithInput('2');

    await pressKeys(key);

    expect(haptics.trigger.mock.calls).toEqual([[hapticType]]);
  });

  test('clears the input on a long press of Backspace', async () => {
    await renderWithInput('32+5');

    fireEvent(screen.getByLabelText('Backspace'), 'longPress');

    expect(getField()).toHaveDisplayValue('');
  });

  test('shows the decimal separator of the active format', async () => {
    await renderApp({ settings: { numberFormat: 'eu' } });

    expect(screen.getByLabelText('Decimal separator')).toHaveTextContent(',');
  });
});

describe('the clipboard buttons', () => {
  test('Copy is disabled while the row has no value', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Copy Bar' })).toBeDisabled();
  });

  test('Copy copies a dimmed value in the active format', async () => {
    const { clipboard } = await renderApp({ settings: { lastInput: '-2.2+', numberFormat: 'eu' } });

    await pressButtons('Copy Millimetres of mercury');

    expect(clipboard.text).toBe('-1.650,14');
  });

  test('Copy reports a clipboard that throws', async () => {
    const { clipboard } = await renderWithInput('2.2');
    clipboard.shouldFail = true;

    await pressButtons('Copy Bar');

    expect(getToast()).toHaveTextContent('Could not copy');
  });

  test('Paste sets the value and its unit', async () => {
    const { clipboard } = await renderApp();
    clipboard.text = '37 psi';

    await pressButtons('Paste');

    expect(getValue('bar')).toHaveTextContent('2.55106');
  });
});

test('dismisses a toast by itself', async () => {
  await renderWithInput('2.2');
  await pressButtons('Copy Bar');

  await advanceTime(2500);
  await advanceTime(200);

  expect(screen.queryByTestId('toast')).toBeNull();
});

describe('the unit sheet', () => {
  test("lists all units in the user's order, hidden ones too", async () => {
    await renderApp({ units: [{ unitId: 'inHg', visible: false, position: 0 }] });

    await pressButtons(/^Convert from/);

    expect(getOptionUnitIds()).toEqual([
      'inHg',
      'bar',
      'psi',
      'kPa',
      'MPa',
      'Pa',
      'hPa',
      'atm',
      'mmHg',
    ]);
  });

  test('changes the source unit and keeps the input', async () => {
    await renderWithInput('32+5');
    await pressButtons(/^Convert from/);

    await pressControl('radio', /^psi/);
    await advanceTime(200);

    expect(getField()).toHaveDisplayValue('32+5');
    expect(getValue('bar')).toHaveTextContent('2.55106');
  });

  test('closes on the system back action', async () => {
    await renderApp();
    await pressButtons(/^Convert from/);

    fireEvent(screen.getByText('Convert from'), 'requestClose');
    await advanceTime(200);

    expect(screen.queryByText('Convert from')).toBeNull();
  });
});

test('converts from a source unit that is hidden', async () => {
  await renderApp({ settings: { lastInput: '2.2' }, units: createStoredUnits(['psi']) });

  expect(getValue('psi')).toHaveTextContent('31.9083');
});

test.each([
  ['an error', ['5', 'Divide', '0'], 'Cannot divide by zero'],
  ['the result of Equals', ['2', 'Plus', '3', 'Equals'], 'Equals 5 Bar'],
  ['a toast', ['2', 'Copy Bar'], 'Copied 2 bar'],
])('announces %s to the screen reader', async (_description, labels, announcement) => {
  await renderApp();

  await pressButtons(...labels);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[announcement]]);
});
