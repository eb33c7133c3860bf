import { buildRangePeriod, buildResult } from '../../../test/builders';
import {
  classifyResult,
  getConfirmationReason,
  isProvisionallyLow,
} from '../inrResults';

test.each([
  ['2026-05-31T23:59', 'inRange'],
  ['2026-06-01T00:00', 'low'],
])(
  'with a higher target from 1 June, 2.2 at %s is %s',
  (measuredAt, expected) => {
    const rangePeriods = [
      buildRangePeriod({ endDate: '2026-05-31' }),
      buildRangePeriod({ low: 2.5, high: 3.5, startDate: '2026-06-01' }),
    ];
    const result = buildResult({ inr: 2.2, measuredAt });

    expect(classifyResult(result, rangePeriods).rangeStatus).toBe(expected);
  },
);

test.each([
  ['2', 'low', true],
  ['2.0', 'low', false],
  ['2', 'inRange', false],
  ['4', 'high', false],
])(
  '"%s" with status %s is provisionally low: %s',
  (text, rangeStatus, expected) => {
    expect(isProvisionallyLow(text, rangeStatus)).toBe(expected);
  },
);

test.each([
  ['5.0', 'high', null],
  ['5,01', 'high', 'high'],
  ['6', 'high', 'high'],
  ['1', 'low', 'low'],
  ['1.5', 'low', null],
  ['2', 'inRange', null],
])(
  '"%s" with status %s has the confirmation reason %s',
  (text, rangeStatus, expected) => {
    expect(getConfirmationReason(text, rangeStatus)).toBe(expected);
  },
);
