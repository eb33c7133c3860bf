/** Targets and plans as facts, `{label, text}`, newest first. */
import { describePlan } from '../../i18n/describeRecords';

export function listTargetFacts({ figures }, locale) {
  const { t, formatDateRange, formatTarget } = locale;
  return figures.targetSegments
    .map(segment => ({
      label: t('report.targetDuring', { dates: formatDateRange(segment) }),
      text: formatTarget(segment),
    }))
    .reverse();
}

function describePlanDates({ plan, endDate, isUpcoming }, locale) {
  const { t, formatDate, formatDateRange } = locale;
  const { startDate } = plan;
  if (isUpcoming) {
    return t('report.upcomingPlan', { date: formatDate(startDate) });
  }
  return endDate === null
    ? t('plan.from', { date: formatDate(startDate) })
    : t('report.planDuring', {
        dates: formatDateRange({ startDate, endDate }),
      });
}

export function listPlanFacts({ doses }, locale) {
  return (doses?.plans ?? [])
    .map(reportPlan => ({
      label: describePlanDates(reportPlan, locale),
      text: describePlan(reportPlan.plan, locale),
      isUpcoming: reportPlan.isUpcoming,
    }))
    .reverse();
}
