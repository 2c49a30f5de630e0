import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import {
  inputEdited,
  readingPasted,
  recentRestored,
  resultFinalized,
  rowTapped,
  sourceUnitChosen,
} from './converterSlice';
import { recentDeleted, recentsCleared } from './recentsSlice';
import { saveRecent } from './recentsThunks';
import type { AppDispatch, RootState } from './rootReducer';

const AUTO_SAVE_DELAY_MS = 2000;

const isUserEdit = isAnyOf(inputEdited, readingPasted, rowTapped, sourceUnitChosen);
const isCancellation = isAnyOf(resultFinalized, recentRestored, recentDeleted, recentsCleared);

function hasReadingChanged({ converter }: RootState, { converter: previous }: RootState): boolean {
  return converter.input !== previous.input || converter.sourceUnitId !== previous.sourceUnitId;
}

/** Saves a recent conversion when the user leaves an edited input unchanged for two seconds. */
export function createAutoSaveMiddleware() {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (action, state, previousState) =>
      isCancellation(action) || (isUserEdit(action) && hasReadingChanged(state, previousState)),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      if (isUserEdit(action)) {
        await api.delay(AUTO_SAVE_DELAY_MS);
        api.dispatch(saveRecent());
      }
    },
  });
  return listener.middleware;
}
