import { createSlice } from '@reduxjs/toolkit';
import { v4 as generateId } from 'uuid';
import { sessionEnded } from './sessionSlice';

const EMPTY_DRAFT = { id: null, body: '' };

const addDraftId = payload => ({ payload: { ...payload, id: generateId() } });

/**
 * The unsent text of each thread, by referral id. A draft's id changes only with its body, so
 * sending it again after a lost response cannot text the lead twice.
 */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {
    draftChanged: {
      prepare: addDraftId,
      reducer(state, { payload: { referralId, id, body } }) {
        state[referralId] = { id, body };
      },
    },
    /** Removes the sent `body`, and keeps whatever the rep typed while it was being sent. */
    draftSent: {
      prepare: addDraftId,
      reducer(state, { payload: { referralId, id, body } }) {
        const draft = state[referralId] ?? EMPTY_DRAFT;
        state[referralId] = { id, body: draft.body.replace(body, '') };
      },
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => ({})),
  selectors: {
    selectDraft: (state, referralId) => state[referralId] ?? EMPTY_DRAFT,
  },
});

export const { draftChanged, draftSent } = messageDraftsSlice.actions;
export const { selectDraft } = messageDraftsSlice.selectors;
