import fc from 'fast-check';
import { buildResult } from '../../../test/builders';
import { PROPERTY_OPTIONS } from '../../../test/fixtures/assertProperty';
import createOnboardedStore from '../../../test/fixtures/createOnboardedStore';
import loadState from '../persistence/loadState';
import { inrResultSaved } from '../slices/inrResultsSlice';

const now = '2027-01-10T12:00';

const resultArbitrary = fc
  .record({
    inr: fc.integer({ min: 50, max: 1500 }).map(value => value / 100),
    measuredAt: fc
      .integer({ min: Date.UTC(1950, 0, 1), max: Date.UTC(2027, 0, 10) })
      .map(timestamp => new Date(timestamp).toISOString().slice(0, 16)),
    note: fc.string({ unit: 'binary' }),
  })
  .map(buildResult);

test('any saved results read back unchanged in another time zone', async () => {
  const property = fc.asyncProperty(
    fc.array(resultArbitrary, { maxLength: 5 }),
    async results => {
      setTimeZone('Pacific/Auckland');
      const { storage, store } = await createOnboardedStore();
      for (const record of results) {
        await store.commitAction(inrResultSaved({ record, now }));
      }

      setTimeZone('America/Los_Angeles');

      expect(await loadState(storage)).toEqual(store.getState());
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});
