import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import Touchable from '../../components/common/Touchable';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { findPlan } from '../../domain/dosePlans';
import { ROUTES } from '../../navigation/routes';
import { selectDosePlans, selectProfile } from '../../store/selectors';

/** The origin of every amount in `shownDays`, the next plan, or an invitation to enter one. */
export default function PlanLinks({ shownDays }) {
  const navigation = useNavigation();
  const { t, formatShortDate } = useLocale();
  const today = useToday();
  const dosePlans = useSelector(selectDosePlans);
  const medication = useSelector(state => selectProfile(state).medicationName);

  const shownPlans = [...new Set(shownDays.map(day => day.plan))].filter(
    Boolean,
  );
  const upcomingPlan = dosePlans.find(plan => plan.startDate > today);
  const needsPlan = !shownDays.at(-1).plan && !upcomingPlan;
  const otherMedicationPlan = findPlan(dosePlans, today);

  const renderLink = (label, key, params) => (
    <Touchable
      key={key}
      aria-label={label}
      onPress={() => navigation.navigate(ROUTES.dosePlan, params)}
      style={styles.link}
    >
      <AppText variant="label" color="primary">
        {label}
      </AppText>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );

  return (
    <View style={styles.links}>
      {shownPlans.map(plan =>
        renderLink(
          t('home.planOrigin', {
            date: formatShortDate(plan.startDate, today),
          }),
          plan.id,
        ),
      )}
      {upcomingPlan &&
        renderLink(
          t('home.upcomingPlan', {
            date: formatShortDate(upcomingPlan.startDate, today),
          }),
          upcomingPlan.id,
          { plan: upcomingPlan },
        )}
      {needsPlan && (
        <ListRow
          icon="calendar-check-outline"
          title={
            otherMedicationPlan
              ? t('home.newPlanNeeded', { medication })
              : t('home.addPlan')
          }
          subtitle={
            otherMedicationPlan
              ? t('home.newPlanNeededHint', {
                  medication: otherMedicationPlan.medicationName,
                })
              : t('home.addPlanHint')
          }
          onPress={() => navigation.navigate(ROUTES.dosePlan)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
