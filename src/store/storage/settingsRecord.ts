import * as v from 'valibot';

import { MAX_INPUT_LENGTH } from '../../utils/inputText';
import { MAX_FIXED_DECIMALS, NUMBER_FORMATS, PRECISION_MODES } from '../../utils/numberFormat';
import { THEME_SETTINGS } from '../../utils/theme';
import { UNIT_IDS } from '../../utils/units';
import { createConverterState, DEFAULT_SOURCE_UNIT_ID } from '../converterSlice';
import { createSelector } from '../createSelector';
import { selectInput, selectSettings, selectSourceUnitId } from '../selectors';
import { DEFAULT_SETTINGS } from '../settingsSlice';
import type { StoredRecord } from './storedRecord';

const settingsSchema = v.object({
  numberFormat: v.fallback(v.picklist(NUMBER_FORMATS), DEFAULT_SETTINGS.numberFormat),
  precisionMode: v.fallback(v.picklist(PRECISION_MODES), DEFAULT_SETTINGS.precisionMode),
  fixedDecimals: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_FIXED_DECIMALS)),
    DEFAULT_SETTINGS.fixedDecimals,
  ),
  theme: v.fallback(v.picklist(THEME_SETTINGS), DEFAULT_SETTINGS.theme),
  sourceUnitId: v.fallback(v.picklist(UNIT_IDS), DEFAULT_SOURCE_UNIT_ID),
  lastInput: v.fallback(
    v.pipe(v.string(), v.maxLength(MAX_INPUT_LENGTH), v.regex(/^[-+*/.\d]*$/)),
    '',
  ),
});

type StoredSettings = v.InferOutput<typeof settingsSchema>;

const defaults: StoredSettings = v.parse(settingsSchema, {});

export const settingsRecord: StoredRecord<StoredSettings> = {
  key: 'pascaline.settings',

  selectValue: createSelector(
    [selectSettings, selectSourceUnitId, selectInput],
    (settings, sourceUnitId, lastInput) => ({ ...settings, sourceUnitId, lastInput }),
  ),

  toState({ lastInput: input, sourceUnitId, ...settings }, { converter }) {
    const isReadingUnchanged = input === converter.input && sourceUnitId === converter.sourceUnitId;
    return {
      settings,
      converter: isReadingUnchanged ? converter : createConverterState({ input, sourceUnitId }),
    };
  },

  toData: settings => settings,

  parseData: data => v.parse(v.fallback(settingsSchema, defaults), data),

  mergeValues(stored, current) {
    function mergeField<Field extends keyof StoredSettings>(field: Field) {
      return current[field] === defaults[field] ? stored[field] : current[field];
    }
    return {
      numberFormat: mergeField('numberFormat'),
      precisionMode: mergeField('precisionMode'),
      fixedDecimals: mergeField('fixedDecimals'),
      theme: mergeField('theme'),
      // A typed value keeps the unit in which it was typed.
      sourceUnitId: current.lastInput === '' ? mergeField('sourceUnitId') : current.sourceUnitId,
      lastInput: mergeField('lastInput'),
    };
  },
};
