import { ascending } from 'd3-array';
import { getEntryDate } from '../../domain/doseEntries';
import RuleError from '../../domain/RuleError';
import { createDoseEntrySchema } from '../../domain/schemas/doseEntrySchema';
import { createYearAdapter } from '../recordsByYear';
import createYearSlice from './createYearSlice';

export const doseEntryAdapter = createYearAdapter({
  getDate: getEntryDate,
  compare: (first, second) => ascending(first.date, second.date),
});

function checkDateIsFree(doseEntriesByYear, entry) {
  const existing = doseEntryAdapter.findOnDate(doseEntriesByYear, entry.date);
  if (existing && existing.id !== entry.id) {
    throw new RuleError(
      'duplicateDoseDate',
      `DoseEntry ${existing.id} already has the date ${entry.date}`,
    );
  }
}

const slice = createYearSlice({
  name: 'doseEntries',
  adapter: doseEntryAdapter,
  createSchema: createDoseEntrySchema,
  checkConflict: checkDateIsFree,
});

export const { saved: doseEntrySaved, deleted: doseEntryDeleted } =
  slice.actions;

export default slice.reducer;
