import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
  reducers: {
    /** Payload: `{message, tone?: 'success' | 'error' | 'info', route?: {name, params}}`. */
    toastShown(state, { payload }) {
      state.current = { tone: 'success', ...payload };
    },
    toastDismissed(state) {
      state.current = null;
    },
  },
  selectors: { selectToast: state => state.current },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
