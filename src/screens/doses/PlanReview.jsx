import { max } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Divider from '../../components/common/Divider';
import Row from '../../components/common/Row';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { listPlanWeek } from '../../domain/dosePlans';
import { describeAmount } from '../../i18n/describeRecords';

/** The next seven days of an unsaved `plan`, and how it relates to `storedPlans`. */
export default function PlanReview({ plan, storedPlans }) {
  const locale = useLocale();
  const { t, formatDate, formatWeekdayDate } = locale;
  const today = useToday();
  const days = listPlanWeek(plan, max([plan.startDate, today]));
  const isReplacement = storedPlans.some(
    ({ startDate }) => startDate === plan.startDate,
  );
  const laterPlan = storedPlans.find(
    ({ startDate }) => startDate > plan.startDate,
  );

  return (
    <>
      <View>
        {days.map(({ date, plannedMg }) => (
          <View key={date}>
            <Divider />
            <Row accessible justify="space-between" style={styles.day}>
              <AppText>{formatWeekdayDate(date)}</AppText>
              <AppText variant="bodyStrong">
                {plannedMg === 0
                  ? t('doseStatus.noDosePlanned')
                  : describeAmount(plannedMg, locale)}
              </AppText>
            </Row>
          </View>
        ))}
      </View>
      {isReplacement && (
        <AppText variant="caption" color="textSecondary">
          {t('plan.reviewReplaces', { date: formatDate(plan.startDate) })}
        </AppText>
      )}
      {laterPlan && (
        <Banner
          tone="low"
          icon="calendar-alert-outline"
          message={t('plan.reviewLaterPlan', {
            date: formatDate(laterPlan.startDate),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm, rowGap: 0 },
});
