import { range } from 'd3-array';
import { buildDoseEntry, buildResult } from '../../../test/builders';
import createFakeStorage from '../../../test/fakes/createFakeStorage';
import createOnboardedStore from '../../../test/fixtures/createOnboardedStore';
import { listDates } from '../../domain/dateRanges';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { MAX_VALUE_BYTES } from '../persistence/createPersistConfig';
import { writeEntries } from '../persistence/writeState';
import { inrResultDeleted, inrResultSaved } from '../slices/inrResultsSlice';

// No character that a note keeps takes more than these four bytes in JSON.
const note = '💊'.repeat(MAX_NOTE_LENGTH);
const countRecords = recordsByYear =>
  Object.values(recordsByYear).flat().length;

test('30 years of daily results and doses with the longest notes fit', async () => {
  const dates = listDates({ startDate: '1997-01-01', endDate: '2026-12-31' });
  const resultFields = {
    inr: 12.25,
    ptSeconds: 150.25,
    source: 'clinic',
    note,
  };
  const entryFields = { takenMg: 12.75, plannedMg: 12.75, note };

  const { store } = await createOnboardedStore({
    results: dates.map(date =>
      buildResult({ measuredAt: `${date}T09:00`, ...resultFields }),
    ),
    doseEntries: dates.map(date => buildDoseEntry({ date, ...entryFields })),
  });

  expect(countRecords(store.getState().inrResultsByYear)).toBe(10957);
  expect(countRecords(store.getState().doseEntriesByYear)).toBe(10957);
});

describe('a value', () => {
  // JSON adds two quotation marks, and é takes two bytes.
  const largestText = 'é'.repeat(MAX_VALUE_BYTES / 2 - 1);

  test('of exactly 1 MB of UTF-8 is written', async () => {
    const storage = createFakeStorage();

    await writeEntries(storage, { text: largestText });

    expect(Buffer.byteLength(storage.values.text)).toBe(1000000);
  });

  test('of one more byte is refused, with the rest of its transaction', async () => {
    const storage = createFakeStorage();

    await expect(
      writeEntries(storage, { other: 'a', text: `${largestText}a` }),
    ).rejects.toMatchObject({ code: 'valueTooLarge' });
    expect(storage.values).toEqual({});
  });
});

describe('a full year', () => {
  const now = '2027-01-10T12:00';
  const resultBytes = Buffer.byteLength(JSON.stringify(buildResult({ note })));
  const results = range(Math.floor(MAX_VALUE_BYTES / (resultBytes + 1))).map(
    () => buildResult({ note }),
  );
  const saveResult = inrResultSaved({ record: buildResult({ note }), now });

  test('refuses another result', async () => {
    const { store } = await createOnboardedStore({ results });

    await expect(store.commitAction(saveResult)).rejects.toMatchObject({
      code: 'valueTooLarge',
    });
  });

  test('accepts another result after a deletion', async () => {
    const { store } = await createOnboardedStore({ results });

    await store.commitAction(inrResultDeleted(results[0]));
    await store.commitAction(saveResult);

    expect(store.getState().inrResultsByYear[2027]).toContainEqual(
      saveResult.payload.record,
    );
  });
});
