import { compareResults, getResultDate } from '../../domain/inrResults';
import { createInrResultSchema } from '../../domain/schemas/inrResultSchema';
import { createYearAdapter } from '../recordsByYear';
import createYearSlice from './createYearSlice';

export const inrResultAdapter = createYearAdapter({
  getDate: getResultDate,
  compare: compareResults,
});

const slice = createYearSlice({
  name: 'inrResults',
  adapter: inrResultAdapter,
  createSchema: createInrResultSchema,
});

export const { saved: inrResultSaved, deleted: inrResultDeleted } =
  slice.actions;

export default slice.reducer;
