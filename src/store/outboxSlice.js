/**
 * The batches that the server has not accepted yet. Every change is stored before the slice shows
 * it. An entry is removed only after the server's answer, and its id makes a repeat harmless.
 */
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { createBatch } from '../services/requestService';
import { readStoredOutbox, updateStoredOutbox } from './outboxStorage';
import { selectRepId } from './sessionSlice';

// These statuses describe the session or the moment, not the batch.
const RETRYABLE_STATUSES = [401, 408, 429];
const NO_ENTRIES = [];

const updateOutbox = (repId, transform) => async dispatch => {
  const entries = await updateStoredOutbox(repId, transform);
  dispatch(entriesChanged({ repId, entries }));
};

const omitBatches = (entries, batchIds) =>
  entries.filter(({ batch }) => !batchIds.includes(batch.id));

export const loadOutbox = createAsyncThunk(
  'outbox/load',
  async (_, { dispatch, getState }) => {
    const repId = selectRepId(getState());
    dispatch(entriesChanged({ repId, entries: await readStoredOutbox(repId) }));
  },
);

/** Resolves once `batch` is stored. It takes the place of the refused batch `replacedBatchId`. */
export const enqueueBatch = (batch, replacedBatchId) => (dispatch, getState) =>
  dispatch(
    updateOutbox(selectRepId(getState()), entries => [
      ...omitBatches(entries, [batch.id, replacedBatchId]),
      { batch, refusal: null },
    ]),
  );

export const discardBatch = batchId => (dispatch, getState) =>
  dispatch(
    updateOutbox(selectRepId(getState()), entries =>
      omitBatches(entries, [batchId]),
    ),
  );

const submitBatch = (repId, batch) => async dispatch => {
  try {
    const result = await createBatch(batch);
    await dispatch(
      updateOutbox(repId, entries => omitBatches(entries, [batch.id])),
    );
    return { status: 'accepted', batch: result };
  } catch (error) {
    if (!error.isRefusal || RETRYABLE_STATUSES.includes(error.status)) {
      return { status: 'deferred', batch };
    }
    const markRefused = entry =>
      entry.batch.id === batch.id ? { batch, refusal: error.message } : entry;
    await dispatch(updateOutbox(repId, entries => entries.map(markRefused)));
    return { status: 'refused', batch };
  }
};

/**
 * Submits each pending batch once, oldest first, including any that is queued meanwhile.
 * `onOutcome` receives `{status: 'accepted' | 'deferred' | 'refused', batch}` for each.
 */
export const flushOutbox = createAsyncThunk(
  'outbox/flush',
  async (onOutcome, { dispatch, getState }) => {
    const repId = selectRepId(getState());
    const attemptedIds = new Set();
    const findNextEntry = () =>
      selectOutbox(getState()).find(
        ({ batch, refusal }) => !refusal && !attemptedIds.has(batch.id),
      );

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      attemptedIds.add(entry.batch.id);
      const outcome = await dispatch(submitBatch(repId, entry.batch));
      if (selectRepId(getState()) !== repId) {
        return;
      }
      onOutcome(outcome);
    }
  },
  { condition: (_, { getState }) => !getState().outbox.isFlushing },
);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entriesByRepId: {}, isFlushing: false },
  reducers: {
    entriesChanged(state, { payload: { repId, entries } }) {
      state.entriesByRepId[repId] = entries;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(flushOutbox.pending, state => {
        state.isFlushing = true;
      })
      .addMatcher(flushOutbox.settled, state => {
        state.isFlushing = false;
      }),
});

const { entriesChanged } = outboxSlice.actions;

/** @returns {import('./outboxStorage').OutboxEntry[]} The signed-in rep's entries. */
export function selectOutbox(state) {
  return state.outbox.entriesByRepId[selectRepId(state)] ?? NO_ENTRIES;
}
