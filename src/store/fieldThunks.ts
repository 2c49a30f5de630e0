import { findKey } from '../utils/keys';
import { normalizeText } from '../utils/paste/normalizeText';
import type { TextEdit } from '../utils/textEdit';
import { pasteText } from './clipboardThunks';
import { selectionChanged } from './converterSlice';
import { editInput, enterKey } from './inputThunks';
import type { AppThunk } from './rootReducer';

/**
 * Handles an edit that the system made in the field. React Native has no paste event, so the
 * inserted text identifies the cause: none is a deletion, one character a key, more a paste.
 */
export function handleFieldEdit(edit: TextEdit): AppThunk {
  return dispatch => {
    const { text, ...range } = edit;
    if (text === '') {
      dispatch(editInput(edit));
      return;
    }
    if (text.length > 1) {
      dispatch(pasteText(text, range));
      return;
    }
    const key = findKey(normalizeText(text));
    if (key) {
      dispatch(selectionChanged(range));
      dispatch(enterKey(key));
    }
  };
}
