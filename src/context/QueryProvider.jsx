import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { selectRepId } from '../store/sessionSlice';

/** Holds one rep's cache. Give it `repId` as its key, so that no data crosses accounts. */
export default function QueryProvider({ repId, children }) {
  const store = useStore();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      repId,
      () => repId !== null && selectRepId(store.getState()) === repId,
    ),
  );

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
