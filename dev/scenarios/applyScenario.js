import { getDatePart, toLocalDateTime } from '../../src/domain/dates';
import {
  FORMAT_VERSION,
  MANIFEST_KEY,
} from '../../src/store/persistence/storedFormat';
import storeState from '../../test/storeState';
import { SCENARIOS } from './scenarios';

async function setStoredLanguage(storage, language) {
  const profile = JSON.parse(await storage.getItem('profile'));
  if (profile) {
    await storage.setItem('profile', JSON.stringify({ ...profile, language }));
  }
}

/** Applies the preview's `scenario` and `language` options to the stored data. */
export default async function applyScenario(storage, { scenario, language }) {
  if (scenario === 'firstLaunch') {
    await storage.clear();
  } else if (scenario === 'newerVersion') {
    const manifest = { version: FORMAT_VERSION + 1 };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  } else if (scenario) {
    const today = getDatePart(toLocalDateTime(Date.now()));
    await storeState(storage, SCENARIOS[scenario](today));
  }
  if (language) {
    await setStoredLanguage(storage, language);
  }
}
