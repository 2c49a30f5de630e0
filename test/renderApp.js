import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createFakeServices } from './fakes/createFakeServices';
import { toKeyNames } from './keyNames';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderWithServices(services) {
  render(<App services={services} initialMetrics={PHONE_METRICS} />);
  await advanceTime(0);
  return services;
}

/** Renders the whole app over fake services, and returns them. */
export function renderApp(stored) {
  return renderWithServices(createFakeServices(stored));
}

export async function relaunchApp(services) {
  await advanceTime(0);
  screen.unmount();
  await renderWithServices(services);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Matches labels only: a query by role and name would also match "2" in a row's value. */
export async function pressButtons(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(0);
  }
}

export function pressKeys(keys) {
  return pressButtons(...toKeyNames(keys));
}

export const getField = () => screen.getByTestId('expression-input');
export const getMessage = () => screen.getByTestId('input-message');
export const getToast = () => screen.getByTestId('toast');
export const getValue = unitId => screen.getByTestId(`result-value-${unitId}`);

function getUnitIdsByTestId(prefix) {
  return screen
    .getAllByTestId(new RegExp(`^${prefix}`))
    .map(({ props }) => props.testID.slice(prefix.length));
}

export const getRowUnitIds = () => getUnitIdsByTestId('result-value-');
export const getOptionUnitIds = () => getUnitIdsByTestId('source-unit-option-');
export const getHandleUnitIds = () => getUnitIdsByTestId('drag-handle-');
