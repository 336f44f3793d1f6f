import { createSlice } from '@reduxjs/toolkit';
import { setSessionToken } from '../api/client';
import { removeStoredQueries } from '../api/queryClient';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestoring: true, repId: null, signInMethod: null },
  reducers: {
    sessionStarted: (state, { payload }) => ({
      isRestoring: false,
      ...payload,
    }),
    sessionEnded: () => ({
      isRestoring: false,
      repId: null,
      signInMethod: null,
    }),
  },
  selectors: {
    selectIsRestoring: state => state.isRestoring,
    selectRepId: state => state.repId,
    selectSignInMethod: state => state.signInMethod,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectIsRestoring, selectRepId, selectSignInMethod } =
  sessionSlice.selectors;

export const restoreSession = () => async (dispatch, getState, adapters) => {
  // An unreadable entry, such as one restored from another phone's backup, means signed out.
  const session = await adapters.keychain.readSession().catch(() => null);
  setSessionToken(session?.token ?? null);
  dispatch(
    session
      ? sessionStarted({ repId: session.repId, signInMethod: null })
      : sessionEnded(),
  );
};

/**
 * @param {import('../api/schema').SessionOutput} session
 * @param {'code' | 'passkey'} signInMethod
 */
export const startSession =
  (session, signInMethod) => async (dispatch, getState, adapters) => {
    await adapters.keychain.saveSession(session);
    setSessionToken(session.token);
    dispatch(sessionStarted({ repId: session.repId, signInMethod }));
  };

/** Removes the session and the rep's cached data from this phone. The outbox stays. */
export const endSession = () => async (dispatch, getState, adapters) => {
  const repId = selectRepId(getState());
  setSessionToken(null);
  dispatch(sessionEnded());
  await Promise.all([
    adapters.keychain.clearSession(),
    adapters.notifications.cancelAllNotifications(),
    removeStoredQueries(repId),
  ]);
};
