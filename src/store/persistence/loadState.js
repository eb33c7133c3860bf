import { createMigrate, getStoredState } from 'redux-persist';
import { EMPTY_STATE } from '../diaryReducer';
import createPersistConfig from './createPersistConfig';
import StorageError from './StorageError';
import {
  assertStructure,
  createManifest,
  FORMAT_VERSION,
  MANIFEST_KEY,
  MIGRATIONS,
  toState,
} from './storedFormat';
import { writeEntries } from './writeState';

function checkKeysArePresent(entries, keys) {
  for (const key of keys) {
    assertStructure(key in entries, `${key} is missing`);
  }
}

function checkManifest(entries, version) {
  const manifest = entries[MANIFEST_KEY];
  assertStructure(
    Number.isInteger(manifest?.version) && manifest.version >= 1,
    `${MANIFEST_KEY} has no valid version`,
  );
  if (manifest.version > version) {
    throw new StorageError(
      'newerVersion',
      `Stored version ${manifest.version} is newer than version ${version}`,
    );
  }
  assertStructure(Array.isArray(manifest.keys), `${MANIFEST_KEY} has no keys`);
  checkKeysArePresent(entries, manifest.keys);
}

/**
 * Reads the whole state, with no timeout. It writes only to complete a migration, so a
 * rejection leaves the stored data as it was.
 *
 * @param {Object} storage The storage service.
 * @param {{version: number, migrations: Object}} [format]
 */
export default async function loadState(
  storage,
  { version, migrations } = { version: FORMAT_VERSION, migrations: MIGRATIONS },
) {
  const storedEntries = await getStoredState(createPersistConfig(storage));
  if (storedEntries === undefined) {
    return EMPTY_STATE;
  }
  checkManifest(storedEntries, version);

  const storedManifest = storedEntries[MANIFEST_KEY];
  const entries = await createMigrate(migrations)(storedEntries, version);
  const state = toState(entries);
  if (storedManifest.version < version) {
    // One transaction cannot remove a key, so a dropped key would return at the next start.
    checkKeysArePresent(entries, storedManifest.keys);
    const manifest = createManifest(entries, version);
    await writeEntries(storage, { ...entries, [MANIFEST_KEY]: manifest });
  }
  return state;
}
