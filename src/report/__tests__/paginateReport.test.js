import { sum } from 'd3-array';
import fc from 'fast-check';
import paginateReport from '../paginateReport';

const PAGE_HEIGHT = 100;

const buildSection = (rowHeights, overrides) => ({
  headingHeight: 10,
  rows: rowHeights.map(height => ({ height })),
  ...overrides,
});

/** The row count of each part of each page. */
const countRows = (...sections) =>
  paginateReport(sections, PAGE_HEIGHT).map(parts =>
    parts.map(part => part.rows.length),
  );

const sectionsArbitrary = fc.array(
  fc
    .array(fc.integer({ min: 1, max: 90 }), { maxLength: 20 })
    .map(heights => buildSection(heights)),
);

test('fills a page exactly', () => {
  expect(countRows(buildSection([45, 45]))).toEqual([[2]]);
});

test('reserves the heading again on each page', () => {
  expect(countRows(buildSection([50, 50, 50]))).toEqual([[1], [1], [1]]);
});

test('continues with the next section on the same page', () => {
  expect(countRows(buildSection([30]), buildSection([30]))).toEqual([[1, 1]]);
});

test('keeps a heading with its first row', () => {
  expect(countRows(buildSection([70]), buildSection([15]))).toEqual([[1], [1]]);
});

test('starts a section on a new page when its minStartRowCount rows do not fit', () => {
  const section = buildSection([15, 15, 15, 15], { minStartRowCount: 3 });
  expect(countRows(buildSection([40]), section)).toEqual([[1], [4]]);
});

test('keeps a section with fewer rows than minStartRowCount on the page that it fits', () => {
  const section = buildSection([15], { minStartRowCount: 3 });
  expect(countRows(buildSection([40]), section)).toEqual([[1, 1]]);
});

test('omits a section without rows', () => {
  expect(countRows(buildSection([]), buildSection([30]))).toEqual([[1]]);
});

test('adds no empty page before a row that is taller than a page', () => {
  expect(countRows(buildSection([150, 20]))).toEqual([[1], [1]]);
});

test('keeps every row exactly once, in order', () => {
  fc.assert(
    fc.property(sectionsArbitrary, sections => {
      const parts = paginateReport(sections, PAGE_HEIGHT).flat();
      expect(parts.flatMap(part => part.rows)).toEqual(
        sections.flatMap(section => section.rows),
      );
    }),
  );
});

test('never exceeds the page height', () => {
  const measurePart = ({ section, rows }) =>
    section.headingHeight + sum(rows, row => row.height);
  fc.assert(
    fc.property(sectionsArbitrary, sections => {
      for (const parts of paginateReport(sections, PAGE_HEIGHT)) {
        expect(sum(parts, measurePart)).toBeLessThanOrEqual(PAGE_HEIGHT);
      }
    }),
  );
});
