import { formatBloodPressure } from '../utils/bloodPressure';
import { isPlainNumber } from '../utils/expression';
import { localizeInput } from '../utils/inputText';
import { formatUnroundedValue, formatValue, type Precision } from '../utils/numberFormat';
import { isInRange } from '../utils/pressureInput';
import { createRows } from '../utils/resultRows';
import { strings } from '../utils/strings';
import { pickWiderText } from '../utils/textFit';
import type { UnitId } from '../utils/units';
import { evaluateConverter } from './converterSlice';
import { createSelector } from './createSelector';
import type { RootState } from './rootReducer';

export type InputMessage = { kind: 'hint' | 'result' | 'bloodPressure' | 'error'; text: string };

export const selectInput = (state: RootState) => state.converter.input;
export const selectSelection = (state: RootState) => state.converter.selection;
export const selectSourceUnitId = (state: RootState) => state.converter.sourceUnitId;
export const selectSettings = (state: RootState) => state.settings;
export const selectNumberFormat = (state: RootState) => state.settings.numberFormat;
export const selectThemeSetting = (state: RootState) => state.settings.theme;
export const selectUnits = (state: RootState) => state.units;
export const selectRecents = (state: RootState) => state.recents;
export const selectHasRecents = (state: RootState) => state.recents.length > 0;
export const selectToast = (state: RootState) => state.toast;

export function selectPrecision({ settings }: RootState): Precision {
  return settings.precisionMode === 'auto' ? 'auto' : settings.fixedDecimals;
}

export const selectFieldText = createSelector([selectInput, selectNumberFormat], localizeInput);

export const selectEvaluation = createSelector([state => state.converter], evaluateConverter);

export function selectIsDimmed(state: RootState): boolean {
  return selectEvaluation(state).parseState !== 'valid';
}

/** The value behind the rows. Changing the source unit can put the last valid one out of range. */
export const selectRowValue = createSelector(
  [state => state.converter.lastValidValue, selectSourceUnitId],
  (value, sourceUnitId) => (value !== null && isInRange(value, sourceUnitId) ? value : null),
);

export const selectVisibleUnitIds = createSelector([selectUnits], units =>
  units.filter(unit => unit.visible).map(unit => unit.unitId),
);

export const selectRows = createSelector(
  [selectRowValue, selectSourceUnitId, selectVisibleUnitIds, selectNumberFormat, selectPrecision],
  (value, sourceUnitId, unitIds, numberFormat, precision) =>
    createRows(value, { sourceUnitId, unitIds, numberFormat, precision }),
);

export function selectHasRowValue(state: RootState): boolean {
  return selectRowValue(state) !== null;
}

export function selectValueText(state: RootState, unitId: UnitId): string | null {
  return selectRows(state).find(row => row.unitId === unitId)?.valueText ?? null;
}

export const selectWidestValueText = createSelector([selectRows], rows =>
  rows.map(row => row.valueText ?? '').reduce(pickWiderText, ''),
);

export const selectInputMessage = createSelector(
  [selectEvaluation, selectInput, selectSourceUnitId, selectNumberFormat, selectPrecision],
  (evaluation, input, sourceUnitId, numberFormat, precision): InputMessage | null => {
    if (evaluation.parseState === 'empty') {
      return { kind: 'hint', text: strings.converter.hint };
    }
    if (evaluation.parseState === 'invalid') {
      return { kind: 'error', text: strings.inputErrors[evaluation.error] };
    }
    if (evaluation.parseState === 'incomplete' || isPlainNumber(input)) {
      return null;
    }
    const bloodPressure = formatBloodPressure(input, sourceUnitId, numberFormat);
    if (bloodPressure !== null) {
      return { kind: 'bloodPressure', text: strings.converter.getBloodPressure(bloodPressure) };
    }
    const valueText = formatValue(evaluation.value, numberFormat, precision);
    return { kind: 'result', text: strings.converter.getRunningResult(valueText, sourceUnitId) };
  },
);

/** What a screen reader says about the input: an error, a blood pressure or the result of "=". */
export function selectAnnouncement(state: RootState): string | null {
  const { result, isFinalized, sourceUnitId } = state.converter;
  const message = selectInputMessage(state);
  if (message?.kind === 'error' || message?.kind === 'bloodPressure') {
    return message.text;
  }
  if (result && isFinalized) {
    const valueText = formatUnroundedValue(result.value, selectNumberFormat(state));
    return strings.converter.getResultAnnouncement(valueText, sourceUnitId);
  }
  return null;
}
