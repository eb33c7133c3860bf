import { pairs } from 'd3-array';
import fc from 'fast-check';
import assertProperty from '../../../test/fixtures/assertProperty';
import {
  DAY_MINUTES,
  historyArbitrary,
  SPAN_DAYS,
  toTtrInput,
} from '../../../test/fixtures/ttrArbitraries';
import { calculateTtr, getRangeShares } from '../ttr';

const DAY_FIELDS = [
  'daysBelowRange',
  'daysInRange',
  'daysAboveRange',
  'daysExcluded',
];
const REFERENCE_STEP_MINUTES = 10;

const calculateForHistory = history => calculateTtr(toTtrInput(history));
const toDay = minute => Math.floor(minute / DAY_MINUTES);

function expectSameDays(actual, expected, toleranceDays = 1e-9) {
  for (const field of DAY_FIELDS) {
    expect(Math.abs(actual[field] - expected[field])).toBeLessThan(
      toleranceDays,
    );
  }
}

/** Mirrors the history, so that day 0 becomes the last day. */
function reverseTime({ points, targets, startDay, endDay }) {
  return {
    points: points
      .map(({ minute, inr }) => ({
        minute: SPAN_DAYS * DAY_MINUTES - minute,
        inr,
      }))
      .reverse(),
    targets: targets
      .map((target, index) => ({
        ...target,
        day: SPAN_DAYS - (targets[index + 1]?.day ?? SPAN_DAYS),
      }))
      .reverse(),
    startDay: SPAN_DAYS - 1 - endDay,
    endDay: SPAN_DAYS - 1 - startDay,
  };
}

function getFieldAtMinute(minute, [first, second], targets) {
  if (toDay(second.minute) - toDay(first.minute) > 56) {
    return 'daysExcluded';
  }
  const slope = (second.inr - first.inr) / (second.minute - first.minute);
  const inr = first.inr + slope * (minute - first.minute);
  const { low, high } =
    targets.findLast(({ day }) => day <= toDay(minute)) ?? targets[0];
  if (inr < low) {
    return 'daysBelowRange';
  }
  return inr > high ? 'daysAboveRange' : 'daysInRange';
}

/** Classifies the middle of each short step. Shares no code with `calculateTtr`. */
function calculateBySampling({ points, targets, startDay, endDay }) {
  const totals = Object.fromEntries(DAY_FIELDS.map(field => [field, 0]));
  for (const pair of pairs(points)) {
    const endMinute = Math.min(pair[1].minute, (endDay + 1) * DAY_MINUTES);
    let minute = Math.max(pair[0].minute, startDay * DAY_MINUTES);
    while (minute < endMinute) {
      const step = Math.min(REFERENCE_STEP_MINUTES, endMinute - minute);
      const field = getFieldAtMinute(minute + step / 2, pair, targets);
      totals[field] += step / DAY_MINUTES;
      minute += step;
    }
  }
  return totals;
}

test('reversing time keeps the day totals', () => {
  // A mirrored midnight belongs to the next calendar date, which can move the 56-day limit.
  const hasNoMidnight = ({ minute }) => minute % DAY_MINUTES !== 0;

  assertProperty(historyArbitrary, generatedHistory => {
    const points = generatedHistory.points.filter(hasNoMidnight);
    const history = { ...generatedHistory, points };

    expectSameDays(
      calculateForHistory(reverseTime(history)),
      calculateForHistory(history),
    );
  });
});

test('splitting the period in two keeps the day totals', () => {
  assertProperty(historyArbitrary, fc.nat(), (history, offset) => {
    const { startDay, endDay } = history;
    fc.pre(startDay < endDay);
    const splitDay = startDay + (offset % (endDay - startDay));

    const first = calculateForHistory({ ...history, endDay: splitDay });
    const second = calculateForHistory({ ...history, startDay: splitDay + 1 });

    const totals = Object.fromEntries(
      DAY_FIELDS.map(field => [field, first[field] + second[field]]),
    );
    expectSameDays(totals, calculateForHistory(history));
  });
});

test('the order of results and range periods changes nothing', () => {
  const shuffle = array =>
    fc.shuffledSubarray(array, { minLength: array.length });
  const inputsArbitrary = historyArbitrary.map(toTtrInput).chain(input =>
    fc.record({
      input: fc.constant(input),
      results: shuffle(input.results),
      rangePeriods: shuffle(input.rangePeriods),
    }),
  );

  assertProperty(inputsArbitrary, ({ input, ...shuffledArrays }) => {
    expect(calculateTtr({ ...input, ...shuffledArrays })).toEqual(
      calculateTtr(input),
    );
  });
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
  'the result in %s equals the result in UTC',
  timeZone => {
    assertProperty(historyArbitrary, history => {
      setTimeZone('UTC');
      const expected = calculateForHistory(history);

      setTimeZone(timeZone);

      expect(calculateForHistory(history)).toEqual(expected);
    });
  },
);

test('the day totals agree with sampling in short steps', () => {
  assertProperty(historyArbitrary, history => {
    // Each crossing of a bound and each change of target can misclassify half a step.
    const maxStepCount = history.points.length + 2 * history.targets.length;

    expectSameDays(
      calculateForHistory(history),
      calculateBySampling(history),
      (maxStepCount * REFERENCE_STEP_MINUTES) / DAY_MINUTES,
    );
  });
});

test('no day total is negative', () => {
  assertProperty(historyArbitrary, history => {
    const ttr = calculateForHistory(history);

    const totals = DAY_FIELDS.map(field => ttr[field]);
    expect(Math.min(...totals)).toBeGreaterThanOrEqual(0);
  });
});

test('the shares sum to 100, and the in-range share is the TTR', () => {
  assertProperty(historyArbitrary, history => {
    const ttr = calculateForHistory(history);
    fc.pre(ttr.ttrPercent !== null);

    const { low, inRange, high } = getRangeShares(ttr);

    expect(low + inRange + high).toBe(100);
    expect(inRange).toBe(ttr.ttrPercent);
    expect(Math.min(low, high)).toBeGreaterThanOrEqual(0);
  });
});
