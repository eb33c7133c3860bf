/** Mock of RNAsyncStorage. `databases` maps a database name to its entries. */
export function createAsyncStorageModule() {
  const databases = new Map();

  function openDatabase(name) {
    if (!databases.has(name)) {
      databases.set(name, new Map());
    }
    return databases.get(name);
  }

  return {
    databases,
    getKeys: jest.fn(async name => [...openDatabase(name).keys()]),
    getValues: jest.fn(async (name, keys) =>
      keys.map(key => ({ key, value: openDatabase(name).get(key) ?? null })),
    ),
    setValues: jest.fn(async (name, entries) => {
      entries.forEach(({ key, value }) => openDatabase(name).set(key, value));
      return entries;
    }),
    clearStorage: jest.fn(async name => openDatabase(name).clear()),
  };
}
