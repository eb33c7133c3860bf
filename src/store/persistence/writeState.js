import { createPersistoid } from 'redux-persist';
import createPersistConfig from './createPersistConfig';
import { createManifest, MANIFEST_KEY, toEntries } from './storedFormat';

/** Writes all of `entries` or, when it rejects, none. */
export async function writeEntries(storage, entries) {
  // A persistoid retains the entries of a rejected write, so each write has its own.
  const persistoid = createPersistoid(createPersistConfig(storage));
  persistoid.update(entries);
  await persistoid.flush();
}

/** Writes the entries in which `nextState` differs from the stored `state`. */
export function writeChanges(storage, state, nextState) {
  const entries = toEntries(state);
  const nextEntries = toEntries(nextState);
  const changedKeys = Object.keys(nextEntries).filter(
    key => nextEntries[key] !== entries[key],
  );

  const changes = Object.fromEntries(
    changedKeys.map(key => [key, nextEntries[key]]),
  );
  if (changedKeys.some(key => !(key in entries))) {
    changes[MANIFEST_KEY] = createManifest(nextEntries);
  }
  return writeEntries(storage, changes);
}
