/** Every later format version must open this fixture. Never edit the fixture. */
import createFakeStorage from '../../../test/fakes/createFakeStorage';
import storedValues from '../../../test/fixtures/storedVersion1.json';
import storeState from '../../../test/storeState';
import loadState from '../persistence/loadState';
import { selectPeriodSummary } from '../selectors';

const parseValue = key => JSON.parse(storedValues[key]);
const loadFixture = () => loadState(createFakeStorage(storedValues));

test('every record of version 1 opens with every field', async () => {
  expect(await loadFixture()).toMatchObject({
    profile: parseValue('profile'),
    rangePeriods: parseValue('rangePeriods'),
    dosePlans: parseValue('dosePlans'),
    reminders: parseValue('reminders'),
    inrResultsByYear: {
      2025: [],
      2026: parseValue('inrResults:2026'),
      2027: parseValue('inrResults:2027'),
    },
    doseEntriesByYear: {
      2026: parseValue('doseEntries:2026'),
      2027: parseValue('doseEntries:2027'),
    },
  });
});

test('the records of version 1 give the same figures', async () => {
  const dateRange = { startDate: '2026-12-01', endDate: '2027-01-31' };

  expect(selectPeriodSummary(await loadFixture(), dateRange)).toMatchObject({
    ttr: { ttrPercent: 59 },
    tests: { count: 3, inRangeCount: 1 },
    doseCounts: { taken: 1, missed: 1, skipped: 1 },
  });
});

test('the records of version 1 survive being written and read again', async () => {
  const state = await loadFixture();
  const storage = createFakeStorage();

  await storeState(storage, state);

  expect(await loadState(storage)).toEqual(state);
});
