import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import Touchable from '../../components/common/Touchable';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { isSameMedication } from '../../domain/dosePlans';
import { joinSpoken } from '../../i18n/createFormatters';
import { ROUTES } from '../../navigation/routes';
import { selectDosePlans, selectProfile } from '../../store/selectors';

function PlanLink({ label, hint, routeParams }) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={joinSpoken(label, hint)}
      onPress={() => navigation.navigate(ROUTES.dosePlan, routeParams)}
      style={styles.link}
    >
      <View style={styles.text}>
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

/** The origin of every amount in `shownDays`, the next plan, or an invitation to enter one. */
export default function PlanLinks({ shownDays }) {
  const { t, formatShortDate } = useLocale();
  const today = useToday();
  const dosePlans = useSelector(selectDosePlans);
  const medication = useSelector(state => selectProfile(state).medicationName);

  const shownPlans = [...new Set(shownDays.map(day => day.plan))].filter(
    Boolean,
  );
  const upcomingPlan = dosePlans.find(
    plan =>
      plan.startDate > today &&
      isSameMedication(plan.medicationName, medication),
  );
  const needsPlan = !shownDays.at(-1).plan && !upcomingPlan;
  // When a plan is needed, any stored one is for another medication.
  const lastPlan = dosePlans.at(-1);
  const getStart = plan => ({ date: formatShortDate(plan.startDate, today) });

  return (
    <View style={styles.links}>
      {shownPlans.map(plan => (
        <PlanLink key={plan.id} label={t('home.planOrigin', getStart(plan))} />
      ))}
      {upcomingPlan && (
        <PlanLink
          label={t('home.upcomingPlan', getStart(upcomingPlan))}
          routeParams={{ plan: upcomingPlan }}
        />
      )}
      {needsPlan && lastPlan && (
        <PlanLink
          label={t('home.newPlanNeeded', { medication })}
          hint={t('home.newPlanNeededHint', {
            medication: lastPlan.medicationName,
          })}
        />
      )}
      {needsPlan && !lastPlan && (
        <PlanLink label={t('home.addPlan')} hint={t('home.addPlanHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
