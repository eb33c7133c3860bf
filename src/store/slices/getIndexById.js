import RuleError from '../../domain/RuleError';

/** @throws {RuleError} When no element of `records` has `id`. */
export default function getIndexById(records, id) {
  const index = records.findIndex(record => record.id === id);
  if (index === -1) {
    throw new RuleError('unknownId', `No record has the id ${id}`);
  }
  return index;
}
