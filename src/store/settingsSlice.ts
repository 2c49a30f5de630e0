import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NumberFormat, PrecisionMode } from '../utils/numberFormat';
import type { ThemeSetting } from '../utils/theme';

export type Settings = {
  numberFormat: NumberFormat;
  precisionMode: PrecisionMode;
  fixedDecimals: number;
  theme: ThemeSetting;
};

export const DEFAULT_SETTINGS: Settings = {
  numberFormat: 'en',
  precisionMode: 'auto',
  fixedDecimals: 2,
  theme: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
