import {
  combineSlices,
  createAction,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../utils/services';
import { converterSlice } from './converterSlice';
import { recentsSlice } from './recentsSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { unitsSlice } from './unitsSlice';

const sliceReducer = combineSlices(
  converterSlice,
  settingsSlice,
  unitsSlice,
  recentsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof sliceReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** Replaces the slices in the payload with state that was read from storage. */
export const storedStateLoaded = createAction<Partial<RootState>>('storedStateLoaded');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = sliceReducer(state, action);
  return storedStateLoaded.match(action) ? { ...nextState, ...action.payload } : nextState;
}
