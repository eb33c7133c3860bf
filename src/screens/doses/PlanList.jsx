import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../components/common/IconButton';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { listPlansFrom } from '../../domain/dosePlans';
import { joinDetails } from '../../i18n/createFormatters';
import { describePlan } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';
import { selectDosePlans } from '../../store/selectors';
import { dosePlanDeleted } from '../../store/slices/dosePlansSlice';

/** @param {{onDelete: function(Object): void}} props `deleteRecord` of `useRecordEditor`. */
export default function PlanList({ onDelete }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatDate } = locale;
  const today = useToday();
  const dosePlans = useSelector(selectDosePlans);
  const plans = listPlansFrom(dosePlans, today);

  function deletePlan(plan) {
    const earlierPlan = dosePlans[dosePlans.indexOf(plan) - 1];
    onDelete({
      title: t('plan.deleteTitle'),
      message: earlierPlan
        ? t('plan.deleteRestoresMessage', {
            date: formatDate(earlierPlan.startDate),
          })
        : t('plan.deleteMessage'),
      action: dosePlanDeleted(plan.id),
      successMessage: t('plan.deleted'),
      keepsChanges: true,
    });
  }

  if (plans.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('plan.listTitle')}>
      {plans.map(plan => {
        const date = formatDate(plan.startDate);
        const isUpcoming = plan.startDate > today;
        return (
          <View key={plan.id} style={styles.plan}>
            <ListRow
              title={joinDetails(
                isUpcoming ? t('plan.upcoming') : t('plan.current'),
                t('plan.from', { date }),
              )}
              subtitle={describePlan(plan, locale)}
              trailing={null}
              onPress={() => navigation.replace(ROUTES.dosePlan, { plan })}
              style={styles.description}
            />
            <IconButton
              icon="trash-can-outline"
              label={t('plan.delete', { date })}
              color="high"
              onPress={() => deletePlan(plan)}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  description: { flex: 1, paddingRight: 0 },
});
