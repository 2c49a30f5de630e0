import conversionCases from '../cases/conversions.json';
import pasteCases from '../cases/paste.json';
import { launchStore } from '../launchStore';
import { toStoredSettings } from '../storedData';

test.each(conversionCases)(
  'converts $expression $sourceUnitId at precision $precision',
  async testCase => {
    const app = await launchStore({ settings: toStoredSettings(testCase) });

    app.pressKeys(testCase.expression);

    expect(app.getRows()).toEqual(testCase.expectedRows);
  },
);

test.each(pasteCases)('pastes $text', async testCase => {
  const app = await launchStore({ settings: { ...toStoredSettings(testCase), lastInput: '7' } });

  await app.paste(testCase.text);

  expect(app.getField()).toBe(testCase.expectedInput ?? '7');
  expect(app.getState().converter.sourceUnitId).toBe(testCase.expectedSourceUnitId ?? 'bar');
  expect(app.getToast()).toBe(testCase.expectedToast);
});
