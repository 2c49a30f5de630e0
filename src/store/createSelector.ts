import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';

// The default memoizer retains an entry for every distinct number or string, so it would grow with
// each key press. `lruMemoize` retains the last entry only.
export const createSelector = createSelectorCreator(lruMemoize).withTypes<RootState>();
