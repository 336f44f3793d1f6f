import { createFakeAdapters } from '../../dev/fakes';
import { createStore } from '../../src/store';
import {
  draftChanged,
  draftSent,
  selectDraft,
} from '../../src/store/messageDraftsSlice';
import { sessionEnded } from '../../src/store/sessionSlice';

const referralId = 'referral-1';

let store;
const getDraft = () => selectDraft(store.getState(), referralId);

beforeEach(() => {
  store = createStore(createFakeAdapters());
  store.dispatch(draftChanged({ referralId, body: 'Ok.' }));
});

test('the same text typed again after a send gets a new id', () => {
  const sentId = getDraft().id;
  store.dispatch(draftSent({ referralId, body: 'Ok.' }));

  store.dispatch(draftChanged({ referralId, body: 'Ok.' }));

  expect(getDraft().id).not.toBe(sentId);
});

test('text typed during a send stays in the draft', () => {
  store.dispatch(draftChanged({ referralId, body: 'Ok.See you' }));

  store.dispatch(draftSent({ referralId, body: 'Ok.' }));

  expect(getDraft().body).toBe('See you');
});

test('signing out discards drafts', () => {
  store.dispatch(sessionEnded());

  expect(getDraft().body).toBe('');
});
