import { createSlice, original } from '@reduxjs/toolkit';
import RuleError from '../../domain/RuleError';

/**
 * A slice of records held by year, with two actions:
 *
 * - `saved({record, previousRecord, now})`: an upsert. An edit passes `previousRecord`, whose
 *   date locates the stored record without a search through every year.
 * - `deleted(record)`
 *
 * @param {Object} options
 * @param {string} options.name
 * @param {Object} options.adapter From `createYearAdapter`.
 * @param {function(string): Object} options.createSchema Takes the local date-time.
 * @param {function(Object, Object): void} [options.checkConflict] Throws when the record cannot
 *   join `recordsByYear`.
 */
export default function createYearSlice({
  name,
  adapter,
  createSchema,
  checkConflict,
}) {
  function removeStoredRecord(recordsByYear, record) {
    if (!adapter.hasRecord(recordsByYear, record)) {
      throw new RuleError('unknownId', `${name} has no id ${record.id}`);
    }
    return adapter.removeRecord(recordsByYear, record);
  }

  return createSlice({
    name,
    initialState: {},
    reducers: {
      saved(state, { payload: { record: input, previousRecord, now } }) {
        const record = createSchema(now).parse(input);
        const recordsByYear = previousRecord
          ? removeStoredRecord(original(state), previousRecord)
          : original(state);
        checkConflict?.(recordsByYear, record);
        return adapter.upsertRecord(recordsByYear, record);
      },
      deleted: (state, { payload: record }) =>
        removeStoredRecord(original(state), record),
    },
  });
}
