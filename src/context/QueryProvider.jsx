import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { selectRepId } from '../store/sessionSlice';

/** Holds one rep's cache. Give it `repId` as its key, so that no data crosses accounts. */
export default function QueryProvider({ repId, children }) {
  const store = useStore();
  const isMountedRef = useRef(false);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      repId,
      () =>
        isMountedRef.current &&
        repId !== null &&
        selectRepId(store.getState()) === repId,
    ),
  );

  // A throttled write can be due after unmounting, and would overwrite the next provider's cache.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function refreshRestoredQueries() {
    queryClient.invalidateQueries();
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={refreshRestoredQueries}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
