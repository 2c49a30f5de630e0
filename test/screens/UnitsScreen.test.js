import { fireEvent, screen } from '@testing-library/react-native';

import { UNIT_IDS } from '../../src/utils/units';
import { advanceTime, getHandleUnitIds, pressButtons, pressControl, renderApp } from '../renderApp';
import { createStoredUnits } from '../storedData';

async function openUnits(units) {
  const services = await renderApp({ units });
  await pressButtons('Settings', /^Units/);
  return services;
}

test('shows a hidden unit again', async () => {
  await openUnits(createStoredUnits(['bar']));

  await pressControl('switch', 'Pa Pascal');

  expect(screen.getByRole('switch', { name: 'Pa Pascal' })).toBeChecked();
});

test('gives a reject haptic when the last visible unit is switched off', async () => {
  const { haptics } = await openUnits(createStoredUnits(['bar']));

  await pressControl('switch', 'bar Bar');

  expect(haptics.trigger).toHaveBeenCalledWith('reject');
});

test.each([
  ['moveUp', ['psi', 'bar', 'kPa']],
  ['moveDown', ['bar', 'kPa', 'psi']],
])('reorders through the %s accessibility action', async (actionName, expectedUnitIds) => {
  await openUnits();

  fireEvent(screen.getByTestId('drag-handle-psi'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(0);

  expect(getHandleUnitIds().slice(0, 3)).toEqual(expectedUnitIds);
});

test('offers no "Move up" action on the first unit', async () => {
  await openUnits();

  expect(screen.getByTestId('drag-handle-bar')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('resets the order and the visibility', async () => {
  await openUnits([{ unitId: 'inHg', visible: false, position: 0 }]);

  await pressButtons('Reset to default');

  expect(getHandleUnitIds()).toEqual(UNIT_IDS);
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(9);
});
