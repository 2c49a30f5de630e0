import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { reducePrecision } from '../utils/decimal';
import { isPlainNumber } from '../utils/expression';
import { convertPressure, type UnitId } from '../utils/units';

export const MAX_RECENT_COUNT = 50;

export type RecentConversion = {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  sourceUnitId: UnitId;
  /** Canonical text, or null if the input was a plain number. */
  expression: string | null;
  valuePa: number;
  inputValue: number;
};

export type DeletedRecent = { recent: RecentConversion; index: number };

type Conversion = { input: string; value: number; sourceUnitId: UnitId };

function createRecent({ input, value, sourceUnitId }: Conversion): RecentConversion {
  // Without the reduction, "0.1*3" and its result "0.3" would not be duplicates.
  const inputValue = reducePrecision(value);
  return {
    id: nanoid(),
    createdAt: new Date().toISOString(),
    sourceUnitId,
    expression: isPlainNumber(input) ? null : input,
    valuePa: convertPressure(inputValue, sourceUnitId, 'Pa'),
    inputValue,
  };
}

export function isDuplicate(recent: RecentConversion, other?: RecentConversion): boolean {
  return recent.sourceUnitId === other?.sourceUnitId && recent.valuePa === other.valuePa;
}

/** The state is ordered newest first. */
export const recentsSlice = createSlice({
  name: 'recents',
  initialState: [] as RecentConversion[],
  reducers: {
    recentSaved: {
      prepare: (conversion: Conversion) => ({ payload: createRecent(conversion) }),
      reducer(state, action: PayloadAction<RecentConversion>) {
        if (!isDuplicate(action.payload, state[0])) {
          state.unshift(action.payload);
          state.splice(MAX_RECENT_COUNT);
        }
      },
    },
    recentDeleted(state, action: PayloadAction<DeletedRecent>) {
      state.splice(action.payload.index, 1);
    },
    deletionUndone(state, action: PayloadAction<DeletedRecent>) {
      const { recent, index } = action.payload;
      if (!state.some(({ id }) => id === recent.id)) {
        state.splice(index, 0, recent);
        state.splice(MAX_RECENT_COUNT);
      }
    },
    recentsCleared: () => [],
  },
});

export const { recentSaved, recentDeleted, deletionUndone, recentsCleared } = recentsSlice.actions;
