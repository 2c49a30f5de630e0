import keyCases from '../cases/keys.json';
import { getField, getMessage, getValue, pressKeys, renderApp } from '../renderApp';
import { toStoredSettings } from '../storedData';

test.each(keyCases)('the keys $keys give $expectedInput', async testCase => {
  const { keys, expectedInput, expectedMessage, expectedRows = {} } = testCase;
  await renderApp({ settings: toStoredSettings(testCase) });

  await pressKeys(keys);

  expect(getField()).toHaveDisplayValue(expectedInput);
  expect(getMessage()).toHaveTextContent(expectedMessage ?? /^(?:=.+|Type.+)?$/);
  for (const [unitId, valueText] of Object.entries(expectedRows)) {
    expect(getValue(unitId)).toHaveTextContent(valueText);
  }
});
