import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { invalidateQueryKeys } from '../api/queryClient';
import { getBatch } from '../services/requestService';
import { selectRepId } from '../store/sessionSlice';
import { isQueued, summarizeResults } from '../utils/requests';
import { KEYS_CHANGED_BY_SENDING } from './useRequests';
import { useToast } from './useToast';

const RESULT_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 400;
const REQUESTS_ROUTE = { name: 'Requests' };

/** Polls until no text of the batch is queued, and returns its latest state at the timeout. */
async function waitForResults(acceptedBatch) {
  const deadline = Date.now() + RESULT_TIMEOUT_MS;
  let batch = acceptedBatch;
  while (
    batch.recipients.some(isQueued) &&
    Date.now() + POLL_INTERVAL_MS < deadline
  ) {
    const timeout = deadline - Date.now();
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    batch = await getBatch(batch.id, { timeout }).catch(() => batch);
  }
  return batch;
}

function selectTone(recipients) {
  const statuses = new Set(recipients.map(({ status }) => status));
  if (statuses.has('failed')) {
    return 'error';
  }
  return statuses.has('skipped') || statuses.has('queued') ? 'info' : 'success';
}

/** Returns the flushOutbox callback that tells the rep what became of each batch. */
export function useBatchToasts() {
  const store = useStore();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [deferredBatchIds] = useState(() => new Set());

  const reportResults = useCallback(
    async acceptedBatch => {
      const repId = selectRepId(store.getState());
      invalidateQueryKeys(queryClient, KEYS_CHANGED_BY_SENDING);
      const { id, recipients } = await waitForResults(acceptedBatch);
      if (selectRepId(store.getState()) === repId) {
        showToast(summarizeResults(recipients), {
          tone: selectTone(recipients),
          route: { name: 'BatchResults', params: { batchId: id } },
        });
      }
    },
    [queryClient, showToast, store],
  );

  return useCallback(
    ({ status, batch }) => {
      if (status === 'accepted') {
        reportResults(batch);
      } else if (status === 'refused') {
        showToast("A request couldn't be sent", {
          tone: 'error',
          route: REQUESTS_ROUTE,
        });
      } else if (!deferredBatchIds.has(batch.id)) {
        deferredBatchIds.add(batch.id);
        showToast("Not sent yet. We'll keep trying.", {
          tone: 'info',
          route: REQUESTS_ROUTE,
        });
      }
    },
    [deferredBatchIds, reportResults, showToast],
  );
}
