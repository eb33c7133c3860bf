/** Phrases that several screens and the report share. `locale` is `{t, ...formatters}`. */
import { group } from 'd3-array';
import { countDaysBetween, WEEKDAYS } from '../domain/dates';
import { countTablets } from '../domain/doseEntries';
import { getWeeklyTotalMg } from '../domain/dosePlans';
import { MAX_PAIR_GAP_DAYS } from '../domain/resultPairs';
import { joinDetails } from './createFormatters';

export const NO_VALUE = '–';

const KEY_BY_DAY_OFFSET = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** "Yesterday", "Today", "Tomorrow" or the date. */
export function describeDay(date, today, { t, formatDay }) {
  const key = KEY_BY_DAY_OFFSET[countDaysBetween(today, date)];
  return key ? t(key) : formatDay(date, today);
}

export function describeAmount(doseMg, { t, formatNumber }) {
  return t('common.amountMg', { amount: formatNumber(doseMg) });
}

export function describeMedication(profile, { t, formatNumber }) {
  return t('medication.summary', {
    medication: profile.medicationName,
    amount: formatNumber(profile.tabletMg),
  });
}

/** "1½ tablets of 5 mg", or null when `countTablets` gives no count. */
export function describeTablets(doseMg, profile, locale) {
  const tabletCount = countTablets(doseMg, profile);
  if (tabletCount === null) {
    return null;
  }
  return locale.t('medication.tabletCount', {
    // A part of one tablet takes the singular: "½ tablet".
    count: Math.max(1, tabletCount),
    tablets: locale.formatQuarters(tabletCount),
    amount: locale.formatNumber(profile.tabletMg),
  });
}

/** "Taken, 5 mg" or "Missed". */
export function describeDoseEntry({ status, takenMg }, locale) {
  const statusText = locale.t(`doseStatus.${status}`);
  return takenMg === null
    ? statusText
    : `${statusText}, ${describeAmount(takenMg, locale)}`;
}

export function describePlanDoses({ pattern, dosesMg }, locale) {
  const { t, formatNumber, formatWeekday } = locale;
  const [first, second] = dosesMg.map(doseMg => formatNumber(doseMg));
  if (pattern === 'daily') {
    return t('plan.dailySummary', { amount: first });
  }
  if (pattern === 'alternating') {
    return t('plan.alternatingSummary', { first, second });
  }
  const weekdaysByDose = group(WEEKDAYS, weekday => dosesMg[weekday - 1]);
  return [...weekdaysByDose]
    .map(([doseMg, weekdays]) =>
      t('plan.weekdaySummary', {
        amount: formatNumber(doseMg),
        weekdays: weekdays.map(weekday => formatWeekday(weekday)).join(', '),
      }),
    )
    .join('; ');
}

/** "42.5 mg a week", or null for an alternating plan. */
export function describeWeeklyTotal(plan, { t, formatNumber }) {
  const totalMg = getWeeklyTotalMg(plan);
  return totalMg === null
    ? null
    : t('plan.perWeek', { amount: formatNumber(totalMg) });
}

export function describePlan(plan, locale) {
  return joinDetails(
    plan.medicationName,
    describePlanDoses(plan, locale),
    describeWeeklyTotal(plan, locale),
  );
}

export function describeDaysCounted({ daysCounted }, { t }) {
  return daysCounted < 1
    ? t('ttr.lessThanDayCounted')
    : t('ttr.daysCounted', { count: Math.round(daysCounted) });
}

/** Null when the period has no excluded time. */
export function describeDaysExcluded({ ttr: { daysExcluded } }, { t }) {
  if (daysExcluded === 0) {
    return null;
  }
  const maxDays = MAX_PAIR_GAP_DAYS;
  return daysExcluded < 1
    ? t('ttr.lessThanDayExcluded', { maxDays })
    : t('ttr.daysExcluded', { maxDays, count: Math.round(daysExcluded) });
}

/** `{percent: "75%", count: "6 of 8"}` */
export function describeTestsInRange({ tests }, { t, formatPercent }) {
  const { count: total, inRangeCount: inRange, inRangePercent } = tests;
  return total === 0
    ? { percent: NO_VALUE, count: t('trends.noTests') }
    : {
        percent: formatPercent(inRangePercent),
        count: t('trends.testCount', { inRange, total }),
      };
}

export function describeReminderTitle({ title, type }, { t }) {
  return title || t(`reminders.type.${type}`);
}
