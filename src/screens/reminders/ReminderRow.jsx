import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import IconCircle from '../../components/common/IconCircle';
import IconText from '../../components/common/IconText';
import Row from '../../components/common/Row';
import SwitchIndicator from '../../components/common/SwitchIndicator';
import Touchable from '../../components/common/Touchable';
import { REMINDER_TYPE_ICONS } from '../../config/icons';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { getRecurrence } from '../../domain/reminderSchedule';
import useCommit from '../../hooks/useCommit';
import { joinDetails, joinSpoken } from '../../i18n/createFormatters';
import { describeReminderTitle } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';
import { reminderToggled } from '../../store/slices/remindersSlice';

const DESCRIBE_BY_RECURRENCE = {
  daily: (state, today, { t }) => t('reminders.recurrence.daily'),
  weekdays: ({ reminder }, today, { formatWeekday }) =>
    reminder.weekdays.map(weekday => formatWeekday(weekday)).join(', '),
  once: ({ dueDate }, today, { t, formatDay }) =>
    joinDetails(t('reminders.recurrence.once'), formatDay(dueDate, today)),
  interval: ({ reminder, status, dueDate }, today, { t, formatDay }) =>
    joinDetails(
      t('reminders.everyDays', { count: reminder.intervalDays }),
      status === 'upcoming' &&
        t('reminders.next', { date: formatDay(dueDate, today) }),
    ),
};

/** @param {{reminderState: Object}} props From `getReminderState`. */
export default function ReminderRow({ reminderState }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatShortDate, formatTime } = locale;
  const today = useToday();
  const commit = useCommit();
  const { reminder, status, dueDate } = reminderState;
  const { id, enabled, type } = reminder;

  const time = formatTime(reminder.time);
  const title = describeReminderTitle(reminder, locale);
  const describeSchedule = DESCRIBE_BY_RECURRENCE[getRecurrence(reminder)];
  const schedule = describeSchedule(reminderState, today, locale);
  const isPast = status === 'past';
  const isActive = enabled && !isPast;
  const overdueText =
    status === 'overdue' &&
    t('reminders.overdueSince', { date: formatShortDate(dueDate, today) });

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinSpoken(
          title,
          time,
          schedule,
          overdueText,
          isPast && t('reminders.past'),
        )}
        onPress={() => navigation.navigate(ROUTES.reminderForm, { reminder })}
        style={styles.details}
      >
        <IconCircle
          icon={REMINDER_TYPE_ICONS[type]}
          tone={isActive ? 'inRange' : 'neutral'}
        />
        <View style={styles.text}>
          <Row>
            <AppText
              variant="value"
              color={isActive ? 'text' : 'textSecondary'}
            >
              {time}
            </AppText>
            {isPast && (
              <Badge
                label={t('reminders.past')}
                icon="history"
                tone="neutral"
              />
            )}
          </Row>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {schedule}
          </AppText>
          {overdueText && (
            <IconText
              icon="alert-circle-outline"
              iconSize={16}
              variant="label"
              color="low"
            >
              {overdueText}
            </IconText>
          )}
        </View>
      </Touchable>
      {!isPast && (
        <Touchable
          role="switch"
          aria-label={joinSpoken(title, time)}
          aria-checked={enabled}
          onPress={() => commit(reminderToggled({ id, enabled: !enabled }))}
          style={styles.switch}
        >
          <SwitchIndicator isOn={enabled} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flexGrow: 1, flexBasis: 170, maxWidth: '100%' },
  switch: {
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
