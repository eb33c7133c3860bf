import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import IconText from '../../components/common/IconText';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import NoResultsState from '../../components/common/NoResultsState';
import Row, { halfWidth } from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { spacing } from '../../config/theme';
import { useNow } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { findMostUrgentReminder } from '../../domain/reminderSchedule';
import { ROUTES } from '../../navigation/routes';
import {
  selectDosePlans,
  selectHasDoseEntries,
  selectLatestResult,
  selectReminderStates,
} from '../../store/selectors';
import DoseCard from './DoseCard';
import HomeHeader from './HomeHeader';
import LatestInrCard from './LatestInrCard';
import ReminderTile from './ReminderTile';
import TtrTile from './TtrTile';

// Below this width, the usual margins leave no room for seven touch targets in a row.
const NARROW_SCREEN_WIDTH = 368;

// A component of its own, so that a change of focus does not render the whole screen again.
function HeaderStatusBar() {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

export default function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const now = useNow();
  const { width } = useWindowDimensions();
  const latestResult = useSelector(selectLatestResult);
  const hasDoseRecords = useSelector(
    state => selectHasDoseEntries(state) || selectDosePlans(state).length > 0,
  );
  const urgentReminder = useSelector(state =>
    findMostUrgentReminder(selectReminderStates(state, now)),
  );
  const margin = width < NARROW_SCREEN_WIDTH ? spacing.md : spacing.lg;

  return (
    <Screen
      statusBarFill="header"
      contentStyle={[styles.content, { paddingHorizontal: margin }]}
      footer={
        <Row>
          <Button
            label={t('inr.log')}
            icon="water-plus-outline"
            onPress={() => navigation.navigate(ROUTES.inrForm)}
            style={halfWidth}
          />
          <Button
            label={t('dose.log')}
            icon="pill"
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.doseForm)}
            style={halfWidth}
          />
        </Row>
      }
    >
      <HeaderStatusBar />
      <HomeHeader margin={margin} />
      {latestResult ? (
        <LatestInrCard result={latestResult} />
      ) : (
        <NoResultsState
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
        />
      )}
      {hasDoseRecords && <DoseCard />}
      {(latestResult || urgentReminder) && (
        <Row align="stretch" gap="md">
          {latestResult && <TtrTile />}
          {urgentReminder && <ReminderTile reminderState={urgentReminder} />}
        </Row>
      )}
      {(!hasDoseRecords || !urgentReminder) && (
        <ListGroup>
          {!hasDoseRecords && (
            <ListRow
              icon="calendar-check-outline"
              title={t('home.addPlan')}
              subtitle={t('home.addPlanHint')}
              onPress={() => navigation.navigate(ROUTES.dosePlan)}
            />
          )}
          {!urgentReminder && (
            <ListRow
              icon="bell-outline"
              title={t('home.setReminder')}
              subtitle={t('home.setReminderHint')}
              onPress={() => navigation.navigate(ROUTES.reminders)}
            />
          )}
        </ListGroup>
      )}
      {!latestResult && (
        <IconText icon="shield-lock-outline" style={styles.privacy}>
          {t('home.privacy')}
        </IconText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  privacy: { alignSelf: 'center', marginTop: spacing.xs },
});
