import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/common/AppText';
import IconText from '../../components/common/IconText';
import StatTile from '../../components/common/StatTile';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useNotifications } from '../../context/NotificationContext';
import { joinSpoken } from '../../i18n/createFormatters';
import { describeDay, describeReminderTitle } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';

/** @param {{reminderState: Object}} props From `findMostUrgentReminder`. */
export default function ReminderTile({ reminderState }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatShortDate, formatTime } = locale;
  const today = useToday();
  const { areNotificationsAllowed } = useNotifications();
  const { reminder, status, dueDate, nextTrigger } = reminderState;

  const isOverdue = status === 'overdue';
  const figure = isOverdue ? t('reminders.overdue') : formatTime(reminder.time);
  const title = describeReminderTitle(reminder, locale);
  const day = isOverdue
    ? t('home.dueOn', { date: formatShortDate(dueDate, today) })
    : describeDay(nextTrigger.date, today, locale);
  const warning = !areNotificationsAllowed && t('reminders.deniedTitle');

  return (
    <StatTile
      label={t('home.nextReminder')}
      spokenLabel={joinSpoken(
        t('home.nextReminder'),
        figure,
        title,
        day,
        warning,
      )}
      onPress={() => navigation.navigate(ROUTES.reminders)}
    >
      <AppText variant="title" color={isOverdue ? 'low' : 'text'}>
        {figure}
      </AppText>
      <IconText
        icon={warning ? 'bell-off-outline' : 'bell-outline'}
        iconSize={16}
        color="text"
      >
        {title}
      </IconText>
      <AppText variant="caption" color="textSecondary">
        {day}
      </AppText>
      {warning && (
        <AppText variant="label" color="low">
          {warning}
        </AppText>
      )}
    </StatTile>
  );
}
