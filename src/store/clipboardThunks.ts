import { isOperator } from '../utils/expression';
import { parsePaste } from '../utils/paste/parsePaste';
import { isRefusal } from '../utils/paste/refusal';
import { strings } from '../utils/strings';
import { createCaret, type TextRange } from '../utils/textEdit';
import type { UnitId } from '../utils/units';
import { readingPasted } from './converterSlice';
import { editInput } from './inputThunks';
import { refuseAction } from './refuseAction';
import type { AppThunk } from './rootReducer';
import { selectInput, selectNumberFormat, selectValueText } from './selectors';
import { toastShown } from './toastSlice';

const PASTE_LIMIT_MESSAGES = {
  ...strings.inputLimits,
  characterLimit: strings.pasteRefusals.textTooLong,
};

export function copyRow(unitId: UnitId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clipboard }) => {
    const valueText = selectValueText(getState(), unitId);
    if (valueText === null) {
      return;
    }
    try {
      await clipboard.setString(valueText);
    } catch {
      dispatch(refuseAction(strings.clipboard.copyFailed));
      return;
    }
    dispatch(
      toastShown({ message: strings.clipboard.getCopied(valueText, unitId), tone: 'success' }),
    );
  };
}

/** Replaces `range` with the expression in `text`. A unit in `text` replaces the whole input. */
export function pasteText(text: string, range: TextRange): AppThunk {
  return (dispatch, getState) => {
    const paste = parsePaste(text, selectNumberFormat(getState()));
    if (isRefusal(paste)) {
      dispatch(refuseAction(strings.pasteRefusals[paste.refusal]));
      return;
    }
    const { input, sourceUnitId } = getState().converter;
    if (paste.unitId !== null || range.end - range.start === input.length) {
      dispatch(
        readingPasted({ input: paste.expression, sourceUnitId: paste.unitId ?? sourceUnitId }),
      );
      return;
    }
    if (paste.isBracketed) {
      dispatch(refuseAction(strings.pasteRefusals.unreadableNumber));
      return;
    }
    const isAfterNumber = /[\d.]/.test(input.charAt(range.start - 1));
    const edit = {
      ...range,
      text: (isAfterNumber ? paste.leadingOperator : '') + paste.expression,
    };
    dispatch(editInput(edit, PASTE_LIMIT_MESSAGES));
  };
}

/** The Paste button: appends after a trailing operator, and otherwise replaces the input. */
export function pasteFromClipboard(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clipboard }) => {
    let text: string;
    try {
      text = await clipboard.getString();
    } catch {
      dispatch(refuseAction(strings.clipboard.pasteFailed));
      return;
    }
    const input = selectInput(getState());
    const range = isOperator(input.slice(-1))
      ? createCaret(input.length)
      : { start: 0, end: input.length };
    dispatch(pasteText(text, range));
  };
}
