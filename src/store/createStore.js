import { configureStore, createAction } from '@reduxjs/toolkit';
import createTaskQueue from '../utils/createTaskQueue';
import { diaryReducer, EMPTY_STATE } from './diaryReducer';
import { writeChanges } from './persistence/writeState';

const stateCommitted = createAction('diary/stateCommitted');

/**
 * A Redux store that only ever holds what `storage` holds. Change it with `commitAction` and
 * `deleteAllRecords`; both run in one queue and write first. A rejection leaves the state as is.
 *
 * @param {Object} storage The storage service.
 * @param {Object} storedState From `loadState`.
 */
export default function createStore(storage, storedState) {
  const enqueue = createTaskQueue();
  const store = configureStore({
    reducer: (state, action) =>
      stateCommitted.match(action) ? action.payload : state,
    preloadedState: storedState,
    // The default development checks walk the whole history on every action.
    middleware: () => [],
    // Without middleware, the default enhancers would only lengthen start-up.
    enhancers: () => [],
    devTools: false,
  });

  const commitAction = action =>
    enqueue(async () => {
      const state = store.getState();
      const nextState = diaryReducer(state, action);
      await writeChanges(storage, state, nextState);
      store.dispatch(stateCommitted(nextState));
    });

  const deleteAllRecords = () =>
    enqueue(async () => {
      await storage.clear();
      store.dispatch(stateCommitted(EMPTY_STATE));
    });

  return { ...store, commitAction, deleteAllRecords };
}
