import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import { spacing } from '../../config/theme';
import { useNow, useToday } from '../../context/ClockContext';
import { addDays, DAYS_PER_WEEK } from '../../domain/dates';
import { shouldShowYesterday } from '../../domain/doseEntries';
import { selectDoseDays } from '../../store/selectors';
import DoseDayRow from './DoseDayRow';
import PlanLinks from './PlanLinks';
import PlanQuestion from './PlanQuestion';
import WeekStrip from './WeekStrip';

export default function DoseCard() {
  const now = useNow();
  const today = useToday();
  const dateRange = {
    startDate: addDays(today, 1 - DAYS_PER_WEEK),
    endDate: today,
  };
  const doseDays = useSelector(state => selectDoseDays(state, dateRange));
  const shownDays = doseDays.slice(
    shouldShowYesterday(doseDays.at(-2), now) ? -2 : -1,
  );

  return (
    <Card style={styles.card}>
      {shownDays.map(doseDay => (
        <DoseDayRow
          key={doseDay.date}
          doseDay={doseDay}
          isOneOfTwo={shownDays.length > 1}
        />
      ))}
      <PlanQuestion />
      <WeekStrip doseDays={doseDays} />
      <Divider />
      <PlanLinks shownDays={shownDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg, paddingBottom: 0, overflow: 'hidden' },
});
