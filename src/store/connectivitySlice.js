import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { checkHealth } from '../services/serverService';

export const probeServer = createAsyncThunk(
  'connectivity/probeServer',
  checkHealth,
);

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged: (state, { payload: hasNetwork }) => ({
      hasNetwork,
      isServerReachable: true,
    }),
    serverConnectionFailed(state) {
      state.isServerReachable = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(probeServer.fulfilled, state => {
      state.isServerReachable = true;
    }),
  selectors: {
    selectIsOnline: state => state.hasNetwork && state.isServerReachable,
    selectShouldProbeServer: state =>
      state.hasNetwork && !state.isServerReachable,
  },
});

export const { networkChanged, serverConnectionFailed } =
  connectivitySlice.actions;
export const { selectIsOnline, selectShouldProbeServer } =
  connectivitySlice.selectors;
