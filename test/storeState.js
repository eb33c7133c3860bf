import { EMPTY_STATE } from '../src/store/diaryReducer';
import { writeChanges } from '../src/store/persistence/writeState';

/** Replaces the content of `storage` with `state`, through the app's own write path. */
export default async function storeState(storage, state) {
  await storage.clear();
  await writeChanges(storage, EMPTY_STATE, state);
}
