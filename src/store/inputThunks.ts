import { toDecimal } from '../utils/decimal';
import { toInputText, toRowInputText } from '../utils/inputText';
import { getKeyEdit, type Key } from '../utils/keys';
import { strings } from '../utils/strings';
import { findExceededLimit, type InputLimit, type TextEdit } from '../utils/textEdit';
import { convertPressure, type UnitId } from '../utils/units';
import { inputEdited, resultFinalized, rowTapped, sourceUnitChosen } from './converterSlice';
import { saveRecent } from './recentsThunks';
import { refuseAction } from './refuseAction';
import type { AppThunk } from './rootReducer';
import {
  selectEvaluation,
  selectInput,
  selectPrecision,
  selectRowValue,
  selectSourceUnitId,
} from './selectors';

/** Applies `edit` unless it exceeds an input limit. Returns whether it was applied. */
export function editInput(
  edit: TextEdit,
  limitMessages: Record<InputLimit, string> = strings.inputLimits,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const limit = findExceededLimit(selectInput(getState()), edit);
    if (limit) {
      dispatch(refuseAction(limitMessages[limit]));
      return false;
    }
    dispatch(inputEdited(edit));
    return true;
  };
}

/** Replaces a valid input with its result. Returns false if the result does not fit the field. */
function finalizeInput(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const evaluation = selectEvaluation(getState());
    if (evaluation.parseState !== 'valid') {
      return true;
    }
    const text = toInputText(toDecimal(evaluation.value));
    if (text === null) {
      dispatch(refuseAction(strings.inputLimits.characterLimit));
      return false;
    }
    const { input, result } = getState().converter;
    // A repeated "=" keeps the unrounded value of the first.
    const value = result?.text === input ? result.value : evaluation.value;
    dispatch(saveRecent());
    dispatch(resultFinalized({ text, value }));
    return true;
  };
}

/** Handles `key` from the keypad or a hardware keyboard. Returns false if a limit refuses it. */
export function enterKey(key: Key): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(key === 'equals' ? finalizeInput() : editInput(getKeyEdit(getState().converter, key)));
}

export function pressKey(key: Key): AppThunk {
  return (dispatch, getState, { haptics }) => {
    const isResult = key === 'equals' && selectEvaluation(getState()).parseState === 'valid';
    if (dispatch(enterKey(key))) {
      haptics.trigger(isResult ? 'confirm' : 'keyboardTap');
    }
  };
}

/** Makes `unitId` the source unit and writes its row's displayed value to the field. */
export function tapRow(unitId: UnitId): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const value = selectRowValue(state);
    if (value === null) {
      dispatch(sourceUnitChosen(unitId));
      return;
    }
    const convertedValue = convertPressure(value, selectSourceUnitId(state), unitId);
    const input = toRowInputText(convertedValue, selectPrecision(state));
    if (input === null) {
      dispatch(refuseAction(strings.inputLimits.characterLimit));
    } else {
      dispatch(rowTapped({ input, sourceUnitId: unitId }));
    }
  };
}
