import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { v4 as createId } from 'uuid';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import IconCircle from '../../components/common/IconCircle';
import Quantity from '../../components/common/Quantity';
import Row from '../../components/common/Row';
import { DOSE_STATUS_APPEARANCE } from '../../config/icons';
import { sizes } from '../../config/theme';
import { getInstant, getNow, useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import useCommit from '../../hooks/useCommit';
import useExclusiveTask from '../../hooks/useExclusiveTask';
import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors';
import {
  doseEntryDeleted,
  doseEntrySaved,
} from '../../store/slices/doseEntriesSlice';

const KEYS = {
  today: {
    title: 'home.todayDose',
    mark: 'home.markTodayAsTaken',
    log: 'home.logToday',
  },
  yesterday: {
    title: 'home.yesterdayDose',
    mark: 'home.markYesterdayAsTaken',
    log: 'home.logYesterday',
  },
};

/** A missed or skipped day shows no amount, so that none can be read as due. */
function DoseAmount({ doseDay: { status, entry, plannedMg } }) {
  const { t, formatNumber } = useLocale();
  const hasPlannedMg = plannedMg !== null;

  if (status === 'taken') {
    return (
      <Quantity
        value={formatNumber(entry.takenMg)}
        unit={t('common.mg')}
        caption={
          hasPlannedMg &&
          t('home.ofPlanned', { amount: formatNumber(plannedMg) })
        }
      />
    );
  }
  if (status === 'notLogged' && hasPlannedMg) {
    return (
      <Quantity
        value={formatNumber(plannedMg)}
        unit={t('common.mg')}
        caption={t('home.planned')}
      />
    );
  }
  return <AppText variant="subtitle">{t(`doseStatus.${status}`)}</AppText>;
}

/**
 * @param {Object} props
 * @param {Object} props.doseDay Today's or yesterday's element of `listDoseDays`.
 * @param {boolean} props.isOneOfTwo Both days are shown, so a button must name its day.
 */
export default function DoseDayRow({ doseDay, isOneOfTwo }) {
  const navigation = useNavigation();
  const { t, formatNumber, formatWeekdayDate } = useLocale();
  const today = useToday();
  const commit = useCommit();
  const [runTask] = useExclusiveTask();
  const medication = useSelector(state => selectProfile(state).medicationName);
  const { date, entry, status, plannedMg } = doseDay;
  const keys = date === today ? KEYS.today : KEYS.yesterday;

  function markAsTaken() {
    const record = {
      id: createId(),
      date,
      status: 'taken',
      plannedMg,
      takenMg: plannedMg,
      note: null,
      updatedAt: getInstant(),
    };
    return commit(doseEntrySaved({ record, now: getNow() }), {
      message: t('home.markedAsTaken', {
        amount: formatNumber(plannedMg),
        date: formatWeekdayDate(date),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => commit(doseEntryDeleted(record)),
      },
    });
  }

  const canMarkAsTaken = status === 'notLogged' && plannedMg !== null;
  const needsForm = status === 'notLogged' && plannedMg === null;

  return (
    <Row justify="space-between">
      <View
        accessible
        style={isOneOfTwo ? styles.stackedAmount : styles.amount}
      >
        <AppText variant="label" color="textSecondary">
          {t(keys.title, { medication })}
        </AppText>
        <DoseAmount doseDay={doseDay} />
      </View>
      {entry && (
        <View style={styles.outcome}>
          {status === 'taken' ? (
            <Badge
              label={t('doseStatus.taken')}
              {...DOSE_STATUS_APPEARANCE.taken}
            />
          ) : (
            <IconCircle {...DOSE_STATUS_APPEARANCE[status]} />
          )}
        </View>
      )}
      {canMarkAsTaken && (
        <Button
          label={t(isOneOfTwo ? keys.mark : 'home.markAsTaken')}
          variant="tonal"
          isCompact
          onPress={() => runTask(markAsTaken)}
          style={styles.button}
        />
      )}
      {needsForm && (
        <Button
          label={t(keys.log)}
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate(ROUTES.doseForm, { date })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Takes the spare width while the button shares its line.
  amount: { flexGrow: 1000, maxWidth: '100%' },
  // With two days, an outcome takes exactly the button's space, so that logging yesterday does
  // not move today's button under the finger.
  stackedAmount: { width: '100%' },
  outcome: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  button: { flexGrow: 1 },
});
