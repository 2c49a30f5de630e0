import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isOperator, isPlainNumber } from '../utils/expression';
import type { FieldState } from '../utils/keys';
import { evaluateInput, findLastValidValue } from '../utils/pressureInput';
import {
  applyEdit,
  createCaret,
  isSameRange,
  type TextEdit,
  type TextRange,
} from '../utils/textEdit';
import type { UnitId } from '../utils/units';

export const DEFAULT_SOURCE_UNIT_ID: UnitId = 'bar';

export type Reading = { input: string; sourceUnitId: UnitId };

/** The text that "=" wrote and its unrounded value. */
type Result = { text: string; value: number };

export type ConverterState = FieldState & {
  sourceUnitId: UnitId;
  lastValidValue: number | null;
  /** Non-null while `input` starts with the text that "=" wrote. */
  result: Result | null;
};

export function createConverterState({ input, sourceUnitId }: Reading): ConverterState {
  return {
    input,
    selection: createCaret(input.length),
    isFinalized: isPlainNumber(input),
    sourceUnitId,
    lastValidValue: findLastValidValue(input, sourceUnitId),
    result: null,
  };
}

/** An operator after the result of "=" continues from the unrounded value. */
export function evaluateConverter({ input, sourceUnitId, result }: ConverterState) {
  const isContinued = result !== null && isOperator(input.charAt(result.text.length));
  return evaluateInput(input, sourceUnitId, isContinued ? result.value : undefined);
}

function updateLastValidValue(state: ConverterState) {
  const evaluation = evaluateConverter(state);
  if (evaluation.parseState === 'valid') {
    state.lastValidValue = evaluation.value;
  } else if (evaluation.parseState === 'empty') {
    state.lastValidValue = null;
  }
}

function loadReading(_state: ConverterState, action: PayloadAction<Reading>) {
  return createConverterState(action.payload);
}

export const converterSlice = createSlice({
  name: 'converter',
  initialState: createConverterState({ input: '', sourceUnitId: DEFAULT_SOURCE_UNIT_ID }),
  reducers: {
    inputEdited(state, { payload: edit }: PayloadAction<TextEdit>) {
      state.input = applyEdit(state.input, edit);
      state.selection = createCaret(edit.start + edit.text.length);
      state.isFinalized = false;
      if (state.result && edit.start < state.result.text.length) {
        state.result = null;
      }
      updateLastValidValue(state);
    },
    selectionChanged(state, { payload: { start, end } }: PayloadAction<TextRange>) {
      const { length } = state.input;
      const selection = { start: Math.min(start, length), end: Math.min(end, length) };
      if (!isSameRange(selection, state.selection)) {
        state.selection = selection;
        state.isFinalized = false;
      }
    },
    fieldTouched(state) {
      state.isFinalized = false;
    },
    sourceUnitChosen(state, action: PayloadAction<UnitId>) {
      state.sourceUnitId = action.payload;
      updateLastValidValue(state);
    },
    resultFinalized: ({ sourceUnitId }, { payload: result }: PayloadAction<Result>) => ({
      ...createConverterState({ input: result.text, sourceUnitId }),
      result,
    }),
    readingPasted: (_state, action: PayloadAction<Reading>) => ({
      ...createConverterState(action.payload),
      isFinalized: false,
    }),
    rowTapped: loadReading,
    recentRestored: loadReading,
  },
});

export const {
  inputEdited,
  selectionChanged,
  fieldTouched,
  sourceUnitChosen,
  resultFinalized,
  readingPasted,
  rowTapped,
  recentRestored,
} = converterSlice.actions;
