import createFakeStorage from '../../../test/fakes/createFakeStorage';
import storedValues from '../../../test/fixtures/storedVersion1.json';
import { EMPTY_STATE } from '../diaryReducer';
import loadState from '../persistence/loadState';

const manifest = JSON.parse(storedValues._persist);

function omitKey(object, key) {
  const { [key]: omittedValue, ...remainder } = object;
  return remainder;
}

const replaceValue = (key, value) => ({ ...storedValues, [key]: value });
const replaceManifest = changes =>
  replaceValue('_persist', JSON.stringify({ ...manifest, ...changes }));

/** Checks that `loadState` rejects with `expectedError` and leaves `storage` untouched. */
async function expectRejectionWithoutWrite(storage, expectedError, format) {
  const initialValues = { ...storage.values };

  await expect(loadState(storage, format)).rejects.toMatchObject(expectedError);

  expect(storage.writes).toEqual([]);
  expect(storage.values).toEqual(initialValues);
}

afterEach(() => jest.useRealTimers());

test('an empty storage is a first launch, and stays empty', async () => {
  const storage = createFakeStorage();

  expect(await loadState(storage)).toBe(EMPTY_STATE);
  expect(storage.values).toEqual({});
});

test('a read that takes an hour is awaited, and nothing is written', async () => {
  jest.useFakeTimers();
  const hourMs = 3600000;
  const storage = createFakeStorage(storedValues);
  const getMany = async keys => {
    await new Promise(resolve => setTimeout(resolve, hourMs));
    return storage.getMany(keys);
  };

  const pendingState = loadState({ ...storage, getMany });
  await jest.advanceTimersByTimeAsync(hourMs);

  expect((await pendingState).profile.displayName).toBe('Zoë Müller');
  expect(storage.writes).toEqual([]);
});

describe('loading rejects and writes nothing', () => {
  const CORRUPT = { code: 'corruptData' };

  test.each(['getAllKeys', 'getMany'])('when %s fails', async method => {
    const storage = createFakeStorage(storedValues);
    storage[method] = () => Promise.reject(new Error('Disk error'));

    await expectRejectionWithoutWrite(storage, { message: 'Disk error' });
  });

  test.each(Object.keys(storedValues))('when %s is missing', async key => {
    const storage = createFakeStorage(omitKey(storedValues, key));

    await expectRejectionWithoutWrite(storage, CORRUPT);
  });

  test.each(Object.keys(storedValues))('when %s reads as null', async key => {
    const storage = createFakeStorage(replaceValue(key, null));

    await expectRejectionWithoutWrite(storage, CORRUPT);
  });

  test.each([
    ['truncated', storedValues['inrResults:2027'].slice(0, -10)],
    ['empty', ''],
  ])('when a value is %s', async (name, value) => {
    const storage = createFakeStorage(replaceValue('inrResults:2027', value));

    await expectRejectionWithoutWrite(storage, { name: 'SyntaxError' });
  });

  test.each([
    ['a year is not an array', replaceValue('doseEntries:2027', '{}')],
    ['the profile is empty', replaceValue('profile', '{}')],
    ['there is no range period', replaceValue('rangePeriods', '[]')],
    ['the version is 0', replaceManifest({ version: 0 })],
    ['the version is text', replaceManifest({ version: '1' })],
    ['the key list is absent', replaceManifest({ keys: undefined })],
  ])('when %s', async (name, values) => {
    await expectRejectionWithoutWrite(createFakeStorage(values), CORRUPT);
  });

  test('when the version is newer than the app', async () => {
    const storage = createFakeStorage(replaceManifest({ version: 999 }));

    await expectRejectionWithoutWrite(storage, { code: 'newerVersion' });
  });
});

describe('migrations', () => {
  const appendToName = suffix => entries => ({
    ...entries,
    profile: {
      ...entries.profile,
      displayName: entries.profile.displayName + suffix,
    },
  });
  const format = {
    version: 3,
    migrations: { 3: appendToName(' 3'), 2: appendToName(' 2') },
  };
  const createFormat = migrate => ({ version: 2, migrations: { 2: migrate } });

  test('run in the order of their versions', async () => {
    const state = await loadState(createFakeStorage(storedValues), format);

    expect(state.profile.displayName).toBe('Zoë Müller 2 3');
  });

  test('write every key and the new version in one transaction', async () => {
    const storage = createFakeStorage(storedValues);

    await loadState(storage, format);

    expect(storage.writes).toEqual([Object.keys(storedValues)]);
    expect(JSON.parse(storage.values._persist).version).toBe(3);
  });

  test('do not run again at the next start', async () => {
    const storage = createFakeStorage(storedValues);
    const migratedState = await loadState(storage, format);

    expect(await loadState(storage, format)).toEqual(migratedState);
    expect(storage.writes).toHaveLength(1);
  });

  test('reject and keep the old data when the write fails', async () => {
    const storage = createFakeStorage(storedValues);
    storage.failsWrites = true;
    const error = { message: 'Injected write failure' };

    await expectRejectionWithoutWrite(storage, error, format);
  });

  test('write nothing when one throws', async () => {
    await expectRejectionWithoutWrite(
      createFakeStorage(storedValues),
      { name: 'TypeError' },
      createFormat(entries => entries.absentKey.length),
    );
  });

  test('write nothing when the result has no valid structure', async () => {
    await expectRejectionWithoutWrite(
      createFakeStorage(storedValues),
      { code: 'corruptData' },
      createFormat(entries => ({ ...entries, rangePeriods: [] })),
    );
  });

  test('write nothing when one drops a key, whose records would return at the next start', async () => {
    await expectRejectionWithoutWrite(
      createFakeStorage(storedValues),
      { code: 'corruptData' },
      createFormat(entries => omitKey(entries, 'inrResults:2026')),
    );
  });
});
