import { sort } from 'd3-array';
import { useSelector } from 'react-redux';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ListGroup from '../../components/common/ListGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useNow } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { MAX_REMINDER_COUNT } from '../../domain/limits';
import { REMINDER_TYPES } from '../../domain/reminderSchedule';
import { ROUTES } from '../../navigation/routes';
import { selectReminderStates } from '../../store/selectors';
import DeliveryBanner from './DeliveryBanner';
import ReminderRow from './ReminderRow';

function ReminderGroup({ type, reminderStates }) {
  const { t } = useLocale();
  const states = sort(
    reminderStates.filter(({ reminder }) => reminder.type === type),
    ({ reminder }) => reminder.time,
  );

  return (
    states.length > 0 && (
      <ListGroup title={t(`reminders.group.${type}`)}>
        {states.map(state => (
          <ReminderRow key={state.reminder.id} reminderState={state} />
        ))}
      </ListGroup>
    )
  );
}

export default function RemindersScreen({ navigation }) {
  const { t } = useLocale();
  const now = useNow();
  const reminderStates = useSelector(state => selectReminderStates(state, now));
  const isAtLimit = reminderStates.length >= MAX_REMINDER_COUNT;

  return (
    <Screen
      header={<ScreenHeader title={t('tabs.reminders')} />}
      footer={
        <Button
          label={t('reminders.add')}
          icon="plus"
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate(ROUTES.reminderForm)}
        />
      }
    >
      {reminderStates.length === 0 ? (
        <EmptyState
          icon="bell-outline"
          title={t('reminders.emptyTitle')}
          message={t('reminders.emptyMessage')}
        />
      ) : (
        <DeliveryBanner />
      )}
      {isAtLimit && (
        <Banner
          tone="neutral"
          icon="information-outline"
          title={t('reminders.limitTitle', { max: MAX_REMINDER_COUNT })}
          message={t('reminders.limitMessage')}
        />
      )}
      {REMINDER_TYPES.map(type => (
        <ReminderGroup key={type} type={type} reminderStates={reminderStates} />
      ))}
    </Screen>
  );
}
