import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { connectivitySlice } from './connectivitySlice';
import { messageDraftsSlice } from './messageDraftsSlice';
import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';

/** Thunks receive `adapters` as their third argument. */
export function createStore(adapters) {
  return configureStore({
    reducer: combineSlices(
      connectivitySlice,
      messageDraftsSlice,
      outboxSlice,
      sessionSlice,
      toastSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // Keep the development checks, without their warnings about a slow machine.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
}
