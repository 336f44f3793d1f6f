import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../context/AdaptersContext';
import {
  networkChanged,
  probeServer,
  selectIsOnline,
  selectShouldProbeServer,
} from '../store/connectivitySlice';

const PROBE_INTERVAL_MS = 3000;

/** False without a network, and also while the server cannot be reached. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}

/** Reports the network, server and foreground states to the store and to TanStack Query. */
export function useConnectivityMonitor() {
  const dispatch = useDispatch();
  const { network } = useAdapters();
  const isOnline = useIsOnline();
  const shouldProbeServer = useSelector(selectShouldProbeServer);

  useEffect(
    () => network.subscribe(hasNetwork => dispatch(networkChanged(hasNetwork))),
    [dispatch, network],
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (shouldProbeServer) {
      const timer = setInterval(
        () => dispatch(probeServer()),
        PROBE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, shouldProbeServer]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
