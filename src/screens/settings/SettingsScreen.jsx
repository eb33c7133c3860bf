import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import appConfig from '../../../app.json';
import AppText from '../../components/common/AppText';
import IconText from '../../components/common/IconText';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Logo from '../../components/common/Logo';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SwitchRow from '../../components/common/SwitchRow';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { findApplicablePlan } from '../../domain/dosePlans';
import { getRangePeriod } from '../../domain/rangePeriods';
import useCommit from '../../hooks/useCommit';
import { joinDetails } from '../../i18n/createFormatters';
import {
  describeMedication,
  describeWeeklyTotal,
} from '../../i18n/describeRecords';
import { LANGUAGES } from '../../i18n/languages';
import { ROUTES } from '../../navigation/routes';
import {
  selectDosePlans,
  selectProfile,
  selectRangePeriods,
} from '../../store/selectors';
import { profileUpdated } from '../../store/slices/profileSlice';

export default function SettingsScreen({ navigation }) {
  const locale = useLocale();
  const { t, language, formatTarget } = locale;
  const today = useToday();
  const commit = useCommit();
  const profile = useSelector(selectProfile);
  const target = getRangePeriod(useSelector(selectRangePeriods), today);
  const dosePlans = useSelector(selectDosePlans);
  const plan = findApplicablePlan(dosePlans, today, profile.medicationName);
  const planText = plan
    ? joinDetails(
        t(`plan.pattern.${plan.pattern}`),
        describeWeeklyTotal(plan, locale),
      )
    : t('plan.none');
  const createOpener = routeName => () => navigation.navigate(routeName);

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <ListGroup title={t('settings.treatment')}>
        <ListRow
          icon="account-outline"
          title={t('profile.title')}
          subtitle={describeMedication(profile, locale)}
          onPress={createOpener(ROUTES.profileForm)}
        />
        <ListRow
          icon="target"
          title={t('target.title')}
          subtitle={formatTarget(target)}
          onPress={createOpener(ROUTES.targetRange)}
        />
        <ListRow
          icon="calendar-check-outline"
          title={t('plan.title')}
          subtitle={planText}
          onPress={createOpener(ROUTES.dosePlan)}
        />
      </ListGroup>
      <ListGroup title={t('settings.app')}>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGES[language].name}
          onPress={createOpener(ROUTES.language)}
        />
        <ListRow
          icon="stethoscope"
          title={t('disclaimer.title')}
          onPress={createOpener(ROUTES.disclaimer)}
        />
      </ListGroup>
      <ListGroup title={t('settings.privacy')}>
        <SwitchRow
          icon="chart-box-outline"
          title={t('settings.analytics')}
          subtitle={t('settings.analyticsHint')}
          isOn={profile.analyticsEnabled}
          onChange={analyticsEnabled =>
            commit(profileUpdated({ analyticsEnabled }))
          }
        />
        <ListRow
          icon="trash-can-outline"
          title={t('deleteAll.title')}
          isDestructive
          onPress={createOpener(ROUTES.deleteAllData)}
        />
      </ListGroup>
      <IconText icon="shield-lock-outline" style={styles.note}>
        {t('settings.localOnly')}
      </IconText>
      <Row justify="center">
        <Logo size={24} />
        <AppText variant="caption" color="textSecondary">
          {t('settings.version', { version: appConfig.version })}
        </AppText>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', paddingHorizontal: spacing.xs },
});
