import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { strings } from '../utils/strings';
import { deletionUndone, recentDeleted, recentsCleared, type DeletedRecent } from './recentsSlice';

export type ToastContent = {
  message: string;
  tone: 'success' | 'error';
  /** The deletion that the toast's Undo button reverts. */
  deletedRecent?: DeletedRecent;
};

/** `content` outlives `isVisible` so that the toast keeps its text while it fades out. */
type ToastState = { content: ToastContent | null; isVisible: boolean };

const initialState: ToastState = { content: null, isVisible: false };

function showToast(content: ToastContent): ToastState {
  return { content, isVisible: true };
}

function hideToast(state: ToastState) {
  state.isVisible = false;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<ToastContent>) => showToast(action.payload),
    toastDismissed: hideToast,
  },
  extraReducers: builder => {
    builder
      .addCase(recentDeleted, (_state, action) =>
        showToast({
          message: strings.recents.deleted,
          tone: 'success',
          deletedRecent: action.payload,
        }),
      )
      .addCase(recentsCleared, () =>
        showToast({ message: strings.recents.cleared, tone: 'success' }),
      )
      .addCase(deletionUndone, hideToast);
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
