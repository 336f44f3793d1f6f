import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { flushOutbox, loadOutbox, selectOutbox } from '../store/outboxSlice';
import { useBatchToasts } from './useBatchToasts';
import { useIsOnline } from './useConnectivity';

const RETRY_INTERVAL_MS = 10_000;

export function useOutbox() {
  return useSelector(selectOutbox);
}

/** Sends the outbox at launch, when it changes, on reconnect, on foreground, and periodically. */
export function useOutboxSync() {
  const dispatch = useDispatch();
  const entries = useOutbox();
  const isOnline = useIsOnline();
  const reportOutcome = useBatchToasts();

  useEffect(() => {
    dispatch(loadOutbox());
  }, [dispatch]);

  useEffect(() => {
    if (!isOnline || entries.every(entry => entry.refusal)) {
      return;
    }
    const startFlush = () => dispatch(flushOutbox(reportOutcome));
    startFlush();
    const timer = setInterval(startFlush, RETRY_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(
      isFocused => isFocused && startFlush(),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [dispatch, entries, isOnline, reportOutcome]);
}
