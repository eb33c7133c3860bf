/** Maps between the state and its stored entries, `{[key]: value}`; see docs/storage.md. */
import StorageError from './StorageError';

export const FORMAT_VERSION = 1;

/** `MIGRATIONS[n]` converts the entries of version n - 1 to version n, keeping every key. */
export const MIGRATIONS = {};

/** Holds `{version, keys}`. redux-persist's `createMigrate` reads the version from this key. */
export const MANIFEST_KEY = '_persist';

const LIST_KEYS = ['rangePeriods', 'dosePlans', 'reminders'];
const STATE_KEY_BY_PREFIX = {
  inrResults: 'inrResultsByYear',
  doseEntries: 'doseEntriesByYear',
};
const YEAR_KEY = /^(inrResults|doseEntries):(\d{4})$/;

/** The entries for `state`, without the manifest. Before onboarding there are none. */
export function toEntries(state) {
  if (state.profile === null) {
    return {};
  }
  const entries = { profile: state.profile };
  for (const key of LIST_KEYS) {
    entries[key] = state[key];
  }
  for (const [prefix, stateKey] of Object.entries(STATE_KEY_BY_PREFIX)) {
    for (const year of Object.keys(state[stateKey])) {
      entries[`${prefix}:${year}`] = state[stateKey][year];
    }
  }
  return entries;
}

export function createManifest(entries, version = FORMAT_VERSION) {
  const keys = Object.keys(entries).filter(key => key !== MANIFEST_KEY);
  return { version, keys };
}

export function assertStructure(condition, description) {
  if (!condition) {
    throw new StorageError('corruptData', `Stored data: ${description}`);
  }
}

function getFrozenList(entries, key) {
  assertStructure(Array.isArray(entries[key]), `${key} is not an array`);
  // Immer would otherwise freeze every record of the history on the first save.
  return Object.freeze(entries[key]);
}

/** Checks the structure only: each record was validated when it was written. */
export function toState(entries) {
  assertStructure(
    typeof entries.profile?.medicationName === 'string',
    'profile has no medicationName',
  );
  const state = {
    profile: entries.profile,
    inrResultsByYear: {},
    doseEntriesByYear: {},
  };
  for (const key of LIST_KEYS) {
    state[key] = getFrozenList(entries, key);
  }
  assertStructure(state.rangePeriods.length > 0, 'rangePeriods is empty');

  for (const key of Object.keys(entries)) {
    const [, prefix, year] = YEAR_KEY.exec(key) ?? [];
    if (prefix) {
      state[STATE_KEY_BY_PREFIX[prefix]][year] = getFrozenList(entries, key);
    }
  }
  return state;
}
