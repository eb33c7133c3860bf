const MAX_VALUE_BYTES = 1000000;

/**
 * AsyncStorage in memory. Like the real one, `setMany` is a transaction.
 * Set `failsReads` or `failsWrites` to inject failures; `writes` lists the keys of each write.
 *
 * @param {Object<string, string>} [initialValues]
 */
export default function createFakeStorage(initialValues = {}) {
  const storage = {
    values: { ...initialValues },
    writes: [],
    failsReads: false,
    failsWrites: false,

    async getAllKeys() {
      return Object.keys(storage.values);
    },

    async getMany(keys) {
      if (storage.failsReads) {
        throw new Error('Injected read failure');
      }
      return Object.fromEntries(
        keys.map(key => [key, storage.values[key] ?? null]),
      );
    },

    async setMany(values) {
      if (storage.failsWrites) {
        throw new Error('Injected write failure');
      }
      for (const [key, value] of Object.entries(values)) {
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`${key} exceeds ${MAX_VALUE_BYTES} bytes`);
        }
      }
      Object.assign(storage.values, values);
      storage.writes.push(Object.keys(values));
    },

    async clear() {
      if (storage.failsWrites) {
        throw new Error('Injected write failure');
      }
      storage.values = {};
    },
  };
  return storage;
}
