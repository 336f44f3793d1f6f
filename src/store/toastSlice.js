import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null, openSheetCount: 0 },
  reducers: {
    /** Payload: `{message, tone?: 'success' | 'error' | 'info', route?: {name, params}}`. */
    toastShown(state, { payload }) {
      state.current = { tone: 'success', ...payload };
    },
    toastDismissed(state) {
      state.current = null;
    },
    sheetOpened(state) {
      state.openSheetCount += 1;
    },
    sheetClosed(state) {
      state.openSheetCount -= 1;
    },
  },
  selectors: {
    selectToast: state => state.current,
    selectIsSheetOpen: state => state.openSheetCount > 0,
  },
});

export const { toastShown, toastDismissed, sheetOpened, sheetClosed } =
  toastSlice.actions;
export const { selectToast, selectIsSheetOpen } = toastSlice.selectors;
