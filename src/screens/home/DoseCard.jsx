import { memo } from 'react';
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

function DoseCard() {
  const now = useNow();
  const today = useToday();
  const dateRange = {
    startDate: addDays(today, 1 - DAYS_PER_WEEK),
    endDate: today,
  };
  const doseDays = useSelector(state => selectDoseDays(state, dateRange));
  const showsYesterday = shouldShowYesterday(doseDays.at(-2), now);
  const shownDays = doseDays.slice(showsYesterday ? -2 : -1);

  return (
    <Card style={styles.card}>
      {showsYesterday && (
        <>
          <DoseDayRow doseDay={shownDays[0]} isOneOfTwo />
          <Divider />
        </>
      )}
      <DoseDayRow doseDay={doseDays.at(-1)} isOneOfTwo={showsYesterday} />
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

export default memo(DoseCard);
