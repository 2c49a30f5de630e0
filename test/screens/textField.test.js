import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, getField, getToast, getValue, pressKeys, renderApp } from '../renderApp';

const USER_PAUSE_MS = 500;

/** Only iOS includes the field's text in a selection event. */
function reportSelection(start, end, text) {
  const nativeEvent = { selection: { start, end }, ...(Platform.OS === 'ios' && { text }) };
  fireEvent(getField(), 'selectionChange', { nativeEvent });
}

async function selectRange(start, end = start) {
  await advanceTime(USER_PAUSE_MS);
  reportSelection(start, end, getField().props.value);
  await advanceTime(USER_PAUSE_MS);
}

/** Replaces the selection with `text`, and emits the events in the platform's order. */
async function insertText(text) {
  const { value, selection } = getField().props;
  const newText = value.slice(0, selection.start) + text + value.slice(selection.end);
  const caretIndex = selection.start + text.length;
  if (Platform.OS === 'ios') {
    reportSelection(caretIndex, caretIndex, newText);
  } else if (selection.start !== selection.end) {
    reportSelection(selection.end, selection.end);
  }
  fireEvent.changeText(getField(), newText);
  reportSelection(caretIndex, caretIndex, newText);
  await advanceTime(USER_PAUSE_MS);
}

async function typeCharacters(characters) {
  for (const character of characters) {
    await insertText(character);
  }
}

async function renderWithKeys(keys, settings) {
  await renderApp({ settings });
  await pressKeys(keys);
  await advanceTime(USER_PAUSE_MS);
}

test('is an editable field without a soft keyboard or a native length limit', async () => {
  await renderApp();

  expect(getField()).toBeEnabled();
  expect(getField()).toHaveProp('showSoftInputOnFocus', false);
  expect(getField()).not.toHaveProp('maxLength');
});

describe('the caret', () => {
  test('lets the keypad correct a digit in the middle', async () => {
    await renderWithKeys('32+5');

    await selectRange(2);
    await pressKeys('<6');

    expect(getField()).toHaveDisplayValue('36+5');
    expect(getField()).toHaveProp('selection', { start: 2, end: 2 });
  });

  test('ignores a late report of an earlier key press', async () => {
    await renderApp();
    await pressKeys('12');

    reportSelection(1, 1, '1');
    await pressKeys('3');

    expect(getField()).toHaveDisplayValue('123');
  });

  test('does not move for an ignored character', async () => {
    await renderWithKeys('123');
    await selectRange(1);

    await typeCharacters('a9');

    expect(getField()).toHaveDisplayValue('1923');
  });
});

describe('a hardware keyboard', () => {
  test('types digits and operators', async () => {
    await renderApp();

    await typeCharacters('8*3/2-1+4');

    expect(getField()).toHaveDisplayValue('8×3÷2−1+4');
  });

  test.each([
    ['en', '1.5+2.5'],
    ['eu', '1,5+2,5'],
  ])('types the %s separator for both "." and ","', async (numberFormat, text) => {
    await renderApp({ settings: { numberFormat } });

    await typeCharacters('1.5+2,5');

    expect(getField()).toHaveDisplayValue(text);
  });

  test('finalizes on "="', async () => {
    await renderApp();

    await typeCharacters('32+5=');

    expect(getField()).toHaveDisplayValue('37');
  });

  test('finalizes on Enter', async () => {
    await renderWithKeys('32+5');

    fireEvent(getField(), 'submitEditing');

    expect(getField()).toHaveDisplayValue('37');
  });

  test('deletes with Backspace', async () => {
    await renderWithKeys('32*5');

    fireEvent.changeText(getField(), '32×');

    expect(getField()).toHaveDisplayValue('32×');
  });

  test('starts a new number with two keys that outrun the field update', async () => {
    await renderWithKeys('37=');

    fireEvent.changeText(getField(), '375');
    fireEvent.changeText(getField(), '3756');

    expect(getField()).toHaveDisplayValue('56');
  });
});

describe("the system's paste", () => {
  test('inserts at the caret', async () => {
    await renderWithKeys('1+*2');
    await selectRange(2);

    await insertText('1,013.25');

    expect(getField()).toHaveDisplayValue('1+1013.25×2');
  });

  test('replaces a selection that the pasted text starts with', async () => {
    await renderWithKeys('2.2');
    await selectRange(0, 3);

    await insertText('2.25 psi');

    expect(getValue('psi')).toHaveTextContent('2.25');
  });

  test('keeps the input when it is refused', async () => {
    await renderWithKeys('2.2');

    await insertText('5 torr');

    expect(getField()).toHaveDisplayValue('2.2');
    expect(getToast()).toHaveTextContent('That unit is not supported');
  });
});
