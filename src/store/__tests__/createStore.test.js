import { buildDoseEntry, buildResult } from '../../../test/builders';
import createOnboardedStore from '../../../test/fixtures/createOnboardedStore';
import { EMPTY_STATE } from '../diaryReducer';
import loadState from '../persistence/loadState';
import { doseEntrySaved } from '../slices/doseEntriesSlice';
import { inrResultDeleted, inrResultSaved } from '../slices/inrResultsSlice';
import { targetRangeChanged } from '../slices/rangePeriodsSlice';

const now = '2027-01-10T12:00';
const oldResult = buildResult({ measuredAt: '2026-06-01T09:00' });
const recentResult = buildResult({ measuredAt: '2027-01-02T09:00' });
const saveNewResult = () => inrResultSaved({ record: buildResult(), now });

let storage;
let store;

beforeEach(async () => {
  ({ storage, store } = await createOnboardedStore({
    results: [oldResult, recentResult],
    doseEntries: [buildDoseEntry({ date: '2027-01-02' })],
  }));
});

/** Holds back the next write. Resolves, once it has begun, to the function that releases it. */
function suspendNextWrite() {
  const { setMany } = storage;
  return new Promise(resolveSuspended => {
    storage.setMany = async values => {
      storage.setMany = setMany;
      await new Promise(resolveSuspended);
      return setMany(values);
    };
  });
}

describe('a successful commit', () => {
  test('is there after a restart', async () => {
    await store.commitAction(saveNewResult());

    const state = await loadState(storage);
    expect(state.inrResultsByYear[2027]).toHaveLength(2);
    expect(state).toEqual(store.getState());
  });

  test('changes the state only after the write', async () => {
    const initialState = store.getState();
    const suspension = suspendNextWrite();

    const commit = store.commitAction(saveNewResult());
    const releaseWrite = await suspension;
    expect(store.getState()).toBe(initialState);

    releaseWrite();
    await commit;
    expect(store.getState()).not.toBe(initialState);
  });

  test('does not overwrite one that overlaps it', async () => {
    await Promise.all([
      store.commitAction(saveNewResult()),
      store.commitAction(saveNewResult()),
    ]);

    expect((await loadState(storage)).inrResultsByYear[2027]).toHaveLength(3);
  });
});

test('dispatch cannot change the state without a write', () => {
  const initialState = store.getState();

  store.dispatch(saveNewResult());

  expect(store.getState()).toBe(initialState);
});

describe('the written keys', () => {
  test('of a new result are only its year', async () => {
    await store.commitAction(saveNewResult());

    expect(storage.writes).toEqual([['inrResults:2027']]);
  });

  test("of a year's first record include the manifest", async () => {
    const record = buildDoseEntry({ date: '2026-12-31' });

    await store.commitAction(doseEntrySaved({ record, now }));

    expect(storage.writes).toEqual([['doseEntries:2026', '_persist']]);
  });

  test('of a move across years are both years, in one transaction', async () => {
    const record = { ...oldResult, measuredAt: '2027-01-01T09:00' };

    await store.commitAction(
      inrResultSaved({ record, previousRecord: oldResult, now }),
    );

    expect(storage.writes).toEqual([['inrResults:2026', 'inrResults:2027']]);
  });

  test("of a year's last deletion hold an empty year", async () => {
    await store.commitAction(inrResultDeleted(oldResult));

    expect(storage.values['inrResults:2026']).toBe('[]');
  });

  test('of an unchanged target range are none', async () => {
    const targetRange = { id: 'new', low: '2,0', high: '3' };

    await store.commitAction(
      targetRangeChanged({ targetRange, today: '2027-01-10' }),
    );

    expect(storage.writes).toEqual([]);
  });
});

describe('a failed write', () => {
  async function failCommit() {
    storage.failsWrites = true;
    await expect(store.commitAction(saveNewResult())).rejects.toThrow(
      'Injected write failure',
    );
    storage.failsWrites = false;
  }

  test('rejects and leaves the state unchanged', async () => {
    const initialState = store.getState();

    await failCommit();

    expect(store.getState()).toBe(initialState);
  });

  test('is not written with the next commit', async () => {
    await failCommit();

    await store.commitAction(doseEntrySaved({ record: buildDoseEntry(), now }));

    expect(storage.writes).toEqual([['doseEntries:2027']]);
  });
});

describe('deleteAllRecords', () => {
  test('empties the state and the storage', async () => {
    await store.deleteAllRecords();

    expect(store.getState()).toBe(EMPTY_STATE);
    expect(storage.values).toEqual({});
  });

  test('waits for a write that is under way, and deletes it too', async () => {
    const suspension = suspendNextWrite();
    const commit = store.commitAction(saveNewResult());
    const releaseWrite = await suspension;

    const deletion = store.deleteAllRecords();
    releaseWrite();
    await Promise.all([commit, deletion]);

    expect(storage.values).toEqual({});
  });

  test('makes a write that is queued behind it reject', async () => {
    store.deleteAllRecords();

    await expect(store.commitAction(saveNewResult())).rejects.toMatchObject({
      code: 'profileMissing',
    });
    expect(storage.values).toEqual({});
  });

  test('rejects and keeps the state when the storage fails', async () => {
    const initialState = store.getState();
    storage.failsWrites = true;

    await expect(store.deleteAllRecords()).rejects.toThrow('Injected');
    expect(store.getState()).toBe(initialState);
  });
});
