import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { configureHttp } from '../api/client';
import { useConnectivityMonitor } from '../hooks/useConnectivity';
import { serverConnectionFailed } from '../store/connectivitySlice';
import {
  endSession,
  restoreSession,
  selectIsRestoring,
  selectRepId,
} from '../store/sessionSlice';
import { toastShown } from '../store/toastSlice';
import QueryProvider from './QueryProvider';

/** Connects the store to the API, and renders `children` once the stored session is read. */
export default function SessionProvider({ apiUrl, children }) {
  const dispatch = useDispatch();
  const isRestoring = useSelector(selectIsRestoring);
  const repId = useSelector(selectRepId);
  useConnectivityMonitor();

  useEffect(() => {
    configureHttp({
      apiUrl,
      onUnreachable: () => dispatch(serverConnectionFailed()),
      onUnauthorized() {
        dispatch(endSession());
        dispatch(
          toastShown({ message: "You've been signed out.", tone: 'info' }),
        );
      },
    });
    dispatch(restoreSession());
  }, [apiUrl, dispatch]);

  if (isRestoring) {
    return null;
  }
  return (
    <QueryProvider key={repId} repId={repId}>
      {children}
    </QueryProvider>
  );
}
