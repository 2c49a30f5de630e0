import { toDecimal } from '../utils/decimal';
import { toInputText } from '../utils/inputText';
import { recentRestored } from './converterSlice';
import { recentDeleted, recentSaved, type RecentConversion } from './recentsSlice';
import type { AppThunk } from './rootReducer';
import { selectEvaluation, selectRecents } from './selectors';

/** Saves the current input if it is valid and its result can be restored to the field. */
export function saveRecent(): AppThunk {
  return (dispatch, getState) => {
    const evaluation = selectEvaluation(getState());
    if (evaluation.parseState === 'valid' && toInputText(toDecimal(evaluation.value)) !== null) {
      const { input, sourceUnitId } = getState().converter;
      dispatch(recentSaved({ input, sourceUnitId, value: evaluation.value }));
    }
  };
}

export function restoreRecent({ inputValue, sourceUnitId }: RecentConversion): AppThunk {
  return dispatch => {
    const input = toInputText(toDecimal(inputValue));
    if (input !== null) {
      dispatch(recentRestored({ input, sourceUnitId }));
    }
  };
}

export function deleteRecent(recent: RecentConversion): AppThunk {
  return (dispatch, getState) => {
    const index = selectRecents(getState()).findIndex(({ id }) => id === recent.id);
    if (index !== -1) {
      dispatch(recentDeleted({ recent, index }));
    }
  };
}
