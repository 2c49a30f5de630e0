import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { UNIT_IDS, type UnitId, type UnitPreference } from '../utils/units';

/** The array order is the display order. */
export const DEFAULT_UNITS: UnitPreference[] = UNIT_IDS.map(unitId => ({ unitId, visible: true }));

export const unitsSlice = createSlice({
  name: 'units',
  initialState: DEFAULT_UNITS,
  reducers: {
    unitToggled(state, action: PayloadAction<UnitId>) {
      const unit = state.find(({ unitId }) => unitId === action.payload);
      if (unit) {
        unit.visible = !unit.visible;
      }
    },
    unitMoved(state, action: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      const { fromIndex, toIndex } = action.payload;
      if (fromIndex !== toIndex) {
        state.splice(toIndex, 0, ...state.splice(fromIndex, 1));
      }
    },
    unitsReset: () => DEFAULT_UNITS,
  },
});

export const { unitToggled, unitMoved, unitsReset } = unitsSlice.actions;
