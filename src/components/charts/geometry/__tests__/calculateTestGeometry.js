import { buildResult, buildState } from '../../../../../test/builders';
import createLocale from '../../../../../test/createLocale';
import { selectPeriodSummary } from '../../../../store/selectors';
import calculateChartGeometry from '../calculateChartGeometry';

export const TODAY = '2027-01-10';

export const listResults = inrByMeasuredAt =>
  Object.entries(inrByMeasuredAt).map(([measuredAt, inr]) =>
    buildResult({ measuredAt, inr }),
  );

/** The geometry of `records` (see `buildState`), at a typical phone's size by default. */
export default function calculateTestGeometry(
  records,
  {
    dateRange = { startDate: '2027-01-01', endDate: TODAY },
    ...overrides
  } = {},
) {
  return calculateChartGeometry({
    summary: selectPeriodSummary(buildState(records), dateRange),
    includesDoses: true,
    width: 326,
    height: 232,
    fontSize: 12,
    locale: createLocale(),
    ...overrides,
  });
}
