import StorageError from './StorageError';

/** Some Android devices cannot read a larger value back. */
export const MAX_VALUE_BYTES = 1000000;

// A UTF-16 code unit takes at most this many bytes of UTF-8.
const MAX_BYTES_PER_CODE_UNIT = 3;

function serializeValue(key, value) {
  const json = JSON.stringify(value);
  const isTooLarge =
    json.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(json).length > MAX_VALUE_BYTES;
  if (isTooLarge) {
    throw new StorageError(
      'valueTooLarge',
      `The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`,
    );
  }
  return json;
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(key, value)]),
  );
}

/**
 * A redux-persist configuration whose storage engine presents all keys of `storage` as one
 * value, and writes the given keys in one transaction.
 */
export default function createPersistConfig(storage) {
  return {
    key: 'diary',
    serialize: false,
    deserialize: false,
    storage: {
      async getItem() {
        const keys = await storage.getAllKeys();
        if (keys.length === 0) {
          return null;
        }
        const values = await storage.getMany(keys);
        return mapValues(values, (key, json) => JSON.parse(json));
      },
      async setItem(rootKey, entries) {
        await storage.setMany(mapValues(entries, serializeValue));
      },
    },
    // Without a handler that throws, `flush` resolves after a failed write.
    writeFailHandler(error) {
      throw error;
    },
  };
}
